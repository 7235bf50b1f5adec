"""Creating, editing, selling and removing a listing."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlmodel import select

from rawan.accounts.models import Role, User
from rawan.accounts.service import check_no_deletion_pending, grant_role, lock_user
from rawan.core.errors import ForbiddenError
from rawan.core.text import build_search_key
from rawan.geo.region import Region
from rawan.geo.schemas import Coordinates
from rawan.listings.errors import ListingLimitError, ListingRemovedError, ServiceNotSellableError
from rawan.listings.grid import project_to_mercator, snap_to_grid
from rawan.listings.models import Listing, ListingStatus, ListingType
from rawan.listings.schemas import ListingCreate, ListingUpdate
from rawan.photos.models import PhotoPurpose
from rawan.photos.service import replace_attached_photos
from rawan.runtime.rows import count_rows, lock_row
from rawan.runtime.transaction import Transaction

MAX_LISTINGS_PER_DAY = 20


async def create_listing(transaction: Transaction, user: User, values: ListingCreate) -> Listing:
    seller = await lock_user(transaction, user.id)
    existing_listing = await transaction.session.scalar(
        select(Listing).where(Listing.seller_id == seller.id, Listing.client_id == values.client_id)
    )
    if existing_listing is not None:
        check_not_removed(existing_listing)
        return existing_listing
    check_no_deletion_pending(seller)
    await _check_daily_limit(transaction, seller)
    transaction.runtime.region.road_network.check_in_service_area(values.location)

    listing = Listing(
        seller_id=seller.id,
        client_id=values.client_id,
        created_at=transaction.now,
        **_build_column_values(transaction.runtime.region, values),
    )
    await _replace_photos(transaction, listing, values.photo_ids)
    _grant_provider_role(seller, listing)
    transaction.session.add(listing)
    return listing


async def update_listing(
    transaction: Transaction, user: User, listing_id: UUID, values: ListingUpdate
) -> Listing:
    seller = await lock_user(transaction, user.id)
    listing = await _lock_own_listing(transaction, seller, listing_id)
    check_not_removed(listing)
    if listing.status == ListingStatus.SOLD and values.type == ListingType.SERVICE:
        raise ServiceNotSellableError(f"sold listing {listing_id} cannot become a service")
    # An edit sends the stored grid point back, which can lie just outside the service area.
    if values.location != Coordinates.model_validate(listing):
        transaction.runtime.region.road_network.check_in_service_area(values.location)

    listing.sqlmodel_update(_build_column_values(transaction.runtime.region, values))
    await _replace_photos(transaction, listing, values.photo_ids)
    _grant_provider_role(seller, listing)
    return listing


async def mark_listing_sold(transaction: Transaction, user: User, listing_id: UUID) -> Listing:
    listing = await _lock_own_listing(transaction, user, listing_id)
    check_not_removed(listing)
    if listing.type == ListingType.SERVICE:
        raise ServiceNotSellableError(f"listing {listing_id} is a service")
    if listing.status == ListingStatus.ACTIVE:
        listing.status = ListingStatus.SOLD
        listing.sold_at = transaction.now
    return listing


async def delete_own_listing(transaction: Transaction, user: User, listing_id: UUID) -> None:
    await remove_listing(transaction, await _lock_own_listing(transaction, user, listing_id))


async def remove_listing(transaction: Transaction, listing: Listing) -> None:
    """Remove a listing returned by `lock_listing`. The caller checks the permission."""
    await _replace_photos(transaction, listing, [])
    listing.status = ListingStatus.REMOVED


async def lock_listing(transaction: Transaction, listing_id: UUID) -> Listing:
    return await lock_row(transaction, Listing, listing_id)


async def _lock_own_listing(transaction: Transaction, user: User, listing_id: UUID) -> Listing:
    listing = await lock_listing(transaction, listing_id)
    if listing.seller_id != user.id:
        raise ForbiddenError(f"user {user.id} does not own listing {listing_id}")
    return listing


def check_not_removed(listing: Listing) -> None:
    if listing.status == ListingStatus.REMOVED:
        raise ListingRemovedError(f"listing {listing.id} is removed")


async def _check_daily_limit(transaction: Transaction, seller: User) -> None:
    is_recent = Listing.created_at > transaction.now - timedelta(days=1)
    listing_count = await count_rows(transaction, Listing.seller_id == seller.id, is_recent)
    if listing_count >= MAX_LISTINGS_PER_DAY:
        raise ListingLimitError(
            f"user {seller.id} has {listing_count} listings in the last day",
            count=MAX_LISTINGS_PER_DAY,
        )


def _build_column_values(region: Region, values: ListingUpdate) -> dict[str, Any]:
    grid_point = snap_to_grid(values.location)
    mercator_x, mercator_y = project_to_mercator(grid_point)
    searchable_text = f"{values.title} {values.description} {values.service_area}"
    return {
        "type": values.type,
        "category": values.category,
        "title": values.title,
        "description": values.description,
        "price": values.price,
        "price_note": values.price_note,
        "service_area": values.service_area,
        # The leading space lets the pattern "% word%" match the first word too.
        "search_key": f" {build_search_key(searchable_text)}",
        "lat": grid_point.lat,
        "lng": grid_point.lng,
        "mercator_x": mercator_x,
        "mercator_y": mercator_y,
        "locality_names": region.gazetteer.find_locality_names(grid_point),
    }


def _grant_provider_role(seller: User, listing: Listing) -> None:
    if listing.type == ListingType.SERVICE:
        grant_role(seller, Role.PROVIDER)


async def _replace_photos(
    transaction: Transaction, listing: Listing, photo_ids: list[UUID]
) -> None:
    await replace_attached_photos(
        transaction,
        listing.seller_id,
        PhotoPurpose.LISTING,
        previous_ids=listing.photo_ids,
        new_ids=photo_ids,
    )
    listing.photo_ids = photo_ids
