from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rawan.accounts.dependencies import CurrentUser
from rawan.core.pagination import Page
from rawan.geo.schemas import OriginQuery
from rawan.listings import feed, queries, service
from rawan.listings.schemas import (
    FeedQuery,
    ListingCreate,
    ListingPublic,
    ListingSummaryPublic,
    ListingUpdate,
    RemovedListingPublic,
)
from rawan.runtime.dependencies import LocaleDep, PageQueryDep, TransactionDep

router = APIRouter(prefix="/listings", tags=["listings"])


@router.get("")
async def list_listings(
    query: Annotated[FeedQuery, Query()],
    transaction: TransactionDep,
    _user: CurrentUser,
    locale: LocaleDep,
) -> Page[ListingSummaryPublic]:
    """List nearest first. Without `lat` and `lng`, the order starts at the region's centre."""
    return await feed.list_feed(transaction, locale, query)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_listing(
    body: ListingCreate, transaction: TransactionDep, user: CurrentUser, locale: LocaleDep
) -> ListingPublic:
    listing = await service.create_listing(transaction, user, body)
    return await queries.build_listing_public(transaction, listing, locale)


@router.get("/mine")
async def list_my_listings(
    query: PageQueryDep, transaction: TransactionDep, user: CurrentUser, locale: LocaleDep
) -> Page[ListingSummaryPublic]:
    return await queries.list_seller_listings(transaction, user.id, locale, query)


@router.get("/{listing_id}")
async def get_listing(
    listing_id: UUID,
    query: Annotated[OriginQuery, Query()],
    transaction: TransactionDep,
    user: CurrentUser,
    locale: LocaleDep,
) -> ListingPublic | RemovedListingPublic:
    origin = query.get_origin()
    return await queries.load_listing_detail(transaction, user, listing_id, locale, origin)


@router.put("/{listing_id}")
async def update_listing(
    listing_id: UUID,
    body: ListingUpdate,
    transaction: TransactionDep,
    user: CurrentUser,
    locale: LocaleDep,
) -> ListingPublic:
    listing = await service.update_listing(transaction, user, listing_id, body)
    return await queries.build_listing_public(transaction, listing, locale)


@router.post("/{listing_id}/sold")
async def mark_listing_sold(
    listing_id: UUID, transaction: TransactionDep, user: CurrentUser, locale: LocaleDep
) -> ListingPublic:
    listing = await service.mark_listing_sold(transaction, user, listing_id)
    return await queries.build_listing_public(transaction, listing, locale)


@router.delete("/{listing_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_listing(listing_id: UUID, transaction: TransactionDep, user: CurrentUser) -> None:
    await service.delete_own_listing(transaction, user, listing_id)
