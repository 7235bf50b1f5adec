"""Listings, rides and orders in the one shape that chat needs."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Select,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    literal,
    null,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import col, func, type_coerce

from rawan.accounts.models import User
from rawan.chat.models import SubjectType
from rawan.chat.schemas import SubjectPublic, SubjectReference
from rawan.core.database import AnyRow
from rawan.core.errors import NotFoundError
from rawan.listings.models import Listing, ListingStatus
from rawan.listings.visibility import IS_SELLER_VISIBLE
from rawan.orders.models import Order
from rawan.photos.urls import build_photo_url
from rawan.restaurants.models import Restaurant
from rawan.rides.models import Ride
from rawan.runtime.transaction import Transaction

ANY_SUBJECT_ID = any_(bindparam("subject_ids", type_=ARRAY(Uuid)))

SELECT_LISTINGS: Select[*tuple[Any, ...]] = (
    select(
        literal(SubjectType.LISTING.value).label("type"),
        col(Listing.id),
        col(Listing.title),
        col(Listing.price),
        cast(null(), Uuid).label("customer_id"),
        col(Listing.seller_id).label("provider_id"),
        literal(False).label("has_ended"),
        col(Listing.photo_ids)[1].label("photo_id"),
        col(Listing.type).label("listing_type"),
        case((IS_SELLER_VISIBLE, col(Listing.status)), else_=ListingStatus.REMOVED.value).label(
            "listing_status"
        ),
    )
    .join_from(Listing, User)
    .where(col(Listing.id) == ANY_SUBJECT_ID)
)
SELECT_RIDES: Select[*tuple[Any, ...]] = select(
    literal(SubjectType.RIDE.value).label("type"),
    col(Ride.id),
    type_coerce(Ride.dropoff, JSONB)["label"].astext.label("title"),
    func.coalesce(Ride.final_fare, Ride.fare_estimate).label("price"),
    col(Ride.customer_id),
    col(Ride.driver_id).label("provider_id"),
    col(Ride.ended_at).is_not(None).label("has_ended"),
    null().label("photo_id"),
    null().label("listing_type"),
    null().label("listing_status"),
).where(col(Ride.id) == ANY_SUBJECT_ID)
DELIVERER_ID = case((col(Order.is_vendor_delivery), col(Order.vendor_id)), else_=Order.courier_id)
SELECT_ORDERS: Select[*tuple[Any, ...]] = (
    select(
        literal(SubjectType.ORDER.value).label("type"),
        col(Order.id),
        col(Restaurant.name).label("title"),
        col(Order.total).label("price"),
        col(Order.customer_id),
        DELIVERER_ID.label("provider_id"),
        col(Order.ended_at).is_not(None).label("has_ended"),
        col(Restaurant.photo_id),
        null().label("listing_type"),
        null().label("listing_status"),
    )
    .join_from(Order, Restaurant)
    .where(col(Order.id) == ANY_SUBJECT_ID)
)
SELECT_SUBJECTS = union_all(SELECT_LISTINGS, SELECT_RIDES, SELECT_ORDERS)


@dataclass(frozen=True)
class Subject:
    """`customer_id` is None for a listing. `provider_id` is None for a job without a driver."""

    summary: SubjectPublic
    customer_id: UUID | None
    provider_id: UUID | None
    has_ended: bool


async def load_subjects(
    transaction: Transaction, subject_ids: Iterable[UUID]
) -> dict[UUID, Subject]:
    rows = await transaction.fetch_rows(SELECT_SUBJECTS, subject_ids=list(subject_ids))
    return {row.id: _build_subject(row) for row in rows}


async def load_subject(transaction: Transaction, reference: SubjectReference) -> Subject:
    subject = (await load_subjects(transaction, [reference.id])).get(reference.id)
    if subject is None or subject.summary.type != reference.type:
        raise NotFoundError(f"{reference.type} {reference.id} does not exist")
    return subject


def _build_subject(row: AnyRow) -> Subject:
    is_removed = row.listing_status == ListingStatus.REMOVED
    summary = SubjectPublic(
        type=row.type,
        id=row.id,
        title=row.title,
        price=None if is_removed else row.price,
        thumbnail_url=None if is_removed else build_photo_url(row.photo_id),
        listing_type=row.listing_type,
        listing_status=row.listing_status,
    )
    return Subject(summary, row.customer_id, row.provider_id, row.has_ended)
