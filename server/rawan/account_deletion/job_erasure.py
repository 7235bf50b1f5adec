"""Erasure of a user's data from ended rides and orders. Amounts stay, for others' receipts."""

from uuid import UUID

from sqlalchemy import CompoundSelect
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import col, delete, or_, select, type_coerce, union_all, update

from rawan.account_deletion.jobs import build_order_party_condition, build_ride_party_condition
from rawan.account_deletion.placeholders import ERASED_LABEL, build_erased_place
from rawan.dispatch.models import Earning, Offer
from rawan.orders.models import Order
from rawan.rides.models import FormerRideDriver, Ride, RideSample
from rawan.runtime.transaction import Transaction


def select_job_ids(user_id: UUID) -> CompoundSelect[UUID]:
    """Select every ride and order that the user is or was a party of."""
    return union_all(
        select(Ride.id).where(build_ride_party_condition(user_id)),
        select(FormerRideDriver.ride_id).where(FormerRideDriver.driver_id == user_id),
        select(Order.id).where(build_order_party_condition(user_id)),
    )


async def erase_job_data(transaction: Transaction, user_id: UUID) -> None:
    await _erase_rides(transaction, user_id)
    await _erase_orders(transaction, user_id)
    await _erase_earning_labels(transaction, user_id)
    await transaction.session.exec(
        delete(Offer).where(
            or_(
                Offer.driver_id == user_id,
                col(Offer.job_id).in_(_select_addressed_job_ids(user_id)),
            )
        )
    )


def _select_addressed_job_ids(user_id: UUID) -> CompoundSelect[UUID]:
    """Select the jobs that start or end at one of the user's addresses."""
    return union_all(
        select(Ride.id).where(Ride.customer_id == user_id),
        select(Order.id).where(or_(Order.customer_id == user_id, Order.vendor_id == user_id)),
    )


async def _erase_rides(transaction: Transaction, user_id: UUID) -> None:
    session, place = transaction.session, build_erased_place(transaction)
    is_party = build_ride_party_condition(user_id)
    await session.exec(update(Ride).where(is_party).values(cancel_reason=None))
    await session.exec(
        update(Ride)
        .where(col(Ride.customer_id) == user_id)
        .values(pickup=place, dropoff=place, polyline="")
    )
    ride_ids = select(Ride.id).where(is_party)
    await session.exec(delete(RideSample).where(col(RideSample.ride_id).in_(ride_ids)))


async def _erase_orders(transaction: Transaction, user_id: UUID) -> None:
    session, place = transaction.session, build_erased_place(transaction)
    trip = type_coerce(Order.trip, JSONB).concat({"polyline": ""})
    await session.exec(
        update(Order).where(build_order_party_condition(user_id)).values(end_reason=None)
    )
    await session.exec(
        update(Order)
        .where(col(Order.customer_id) == user_id)
        .values(address=place, note="", trip=trip)
    )
    await session.exec(
        update(Order).where(col(Order.vendor_id) == user_id).values(pickup=place, trip=trip)
    )


async def _erase_earning_labels(transaction: Transaction, user_id: UUID) -> None:
    """A label is a ride's drop-off or an order's restaurant, and so also a driver's trace."""
    job_ids = union_all(
        select(Ride.id).where(Ride.customer_id == user_id),
        select(Order.id).where(Order.vendor_id == user_id),
        select(Earning.job_id).where(Earning.driver_id == user_id).correlate(None),
    )
    await transaction.session.exec(
        update(Earning).where(col(Earning.job_id).in_(job_ids)).values(label=ERASED_LABEL)
    )
