"""A listing's detail, and a seller's own listings."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from rawan.accounts.models import User
from rawan.core.errors import NotFoundError
from rawan.core.pagination import Page, PageQuery
from rawan.core.translations import Locale
from rawan.geo.distance import Position
from rawan.listings.models import IS_NOT_REMOVED, Listing, ListingStatus
from rawan.listings.schemas import (
    ListingLocationPublic,
    ListingPublic,
    ListingSummaryPublic,
    RemovedListingPublic,
    SellerPublic,
)
from rawan.listings.summaries import SELECT_SUMMARIES, build_summary
from rawan.listings.visibility import IS_SELLER_VISIBLE, build_listed_condition
from rawan.photos.urls import build_photo_url, build_public_photo
from rawan.runtime.paginator import Paginator
from rawan.runtime.rows import count_rows
from rawan.runtime.transaction import Transaction

SELLER_LISTING_PAGINATOR = Paginator(
    SELECT_SUMMARIES.where(col(Listing.seller_id) == bindparam("seller_id"), IS_NOT_REMOVED),
    [col(Listing.created_at), col(Listing.id)],
)


async def load_listing_detail(
    transaction: Transaction, user: User, listing_id: UUID, locale: Locale, origin: Position | None
) -> ListingPublic | RemovedListingPublic:
    result = await transaction.session.exec(
        select(Listing, IS_SELLER_VISIBLE).join(User).where(Listing.id == listing_id)
    )
    row = result.first()
    if row is None:
        raise NotFoundError(f"listing {listing_id} does not exist")
    listing, is_seller_visible = row
    is_hidden = not is_seller_visible and listing.seller_id != user.id
    if listing.status == ListingStatus.REMOVED or is_hidden:
        return RemovedListingPublic(
            id=listing.id, status=ListingStatus.REMOVED, title=listing.title
        )
    return await build_listing_public(transaction, listing, locale, origin)


async def build_listing_public(
    transaction: Transaction, listing: Listing, locale: Locale, origin: Position | None = None
) -> ListingPublic:
    summary = build_summary(listing, locale, origin)
    photos = [build_public_photo(photo_id) for photo_id in listing.photo_ids]
    return ListingPublic(
        **dict(summary),
        seller_id=listing.seller_id,
        seller=await _load_seller(transaction, listing.seller_id),
        description=listing.description,
        service_area=listing.service_area,
        photo_ids=listing.photo_ids,
        photo_urls=[photo.url for photo in photos],
        thumbnail_urls=[photo.thumbnail_url for photo in photos],
        location=ListingLocationPublic(label=summary.locality, lat=listing.lat, lng=listing.lng),
        created_at=listing.created_at,
        sold_at=listing.sold_at,
    )


async def list_seller_listings(
    transaction: Transaction, seller_id: UUID, locale: Locale, query: PageQuery
) -> Page[ListingSummaryPublic]:
    return await SELLER_LISTING_PAGINATOR.fetch_page(
        transaction, query, lambda row: build_summary(row, locale), seller_id=seller_id
    )


async def _load_seller(transaction: Transaction, seller_id: UUID) -> SellerPublic:
    seller = await transaction.session.get_one(User, seller_id)
    listing_count = await count_rows(
        transaction, Listing.seller_id == seller_id, build_listed_condition(transaction.now)
    )
    return SellerPublic(
        id=seller.id,
        name=seller.name,
        photo_url=build_photo_url(seller.photo_id),
        joined_at=seller.created_at,
        listing_count=listing_count,
    )
