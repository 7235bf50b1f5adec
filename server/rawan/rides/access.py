"""Authorization for a ride. A user who is not a member gets `NotFoundError`."""

from uuid import UUID

from rawan.accounts.models import User
from rawan.core.errors import ForbiddenError, NotFoundError
from rawan.rides.models import Ride
from rawan.runtime.rows import lock_row
from rawan.runtime.transaction import Transaction


async def is_ride_member(transaction: Transaction, user: User, ride_id: UUID) -> bool:
    ride = await transaction.session.get(Ride, ride_id)
    return ride is not None and user.id in list_member_ids(ride)


def list_member_ids(ride: Ride) -> list[UUID]:
    return [user_id for user_id in (ride.customer_id, ride.driver_id) if user_id is not None]


async def get_member_ride(transaction: Transaction, user: User, ride_id: UUID) -> Ride:
    return _require_member(await transaction.session.get(Ride, ride_id), ride_id, user)


async def lock_ride(transaction: Transaction, ride_id: UUID) -> Ride:
    return await lock_row(transaction, Ride, ride_id)


async def lock_customer_ride(transaction: Transaction, user: User, ride_id: UUID) -> Ride:
    ride = _require_member(await lock_ride(transaction, ride_id), ride_id, user)
    if ride.customer_id != user.id:
        raise ForbiddenError(f"user {user.id} is not the customer of ride {ride_id}")
    return ride


async def lock_driver_ride(transaction: Transaction, user: User, ride_id: UUID) -> Ride:
    ride = _require_member(await lock_ride(transaction, ride_id), ride_id, user)
    if ride.driver_id != user.id:
        raise ForbiddenError(f"user {user.id} is not the driver of ride {ride_id}")
    return ride


def _require_member(ride: Ride | None, ride_id: UUID, user: User) -> Ride:
    if ride is None or user.id not in list_member_ids(ride):
        raise NotFoundError(f"user {user.id} is not a member of ride {ride_id}")
    return ride
