"""The ways in which a ride ends without a fare."""

from datetime import timedelta
from uuid import UUID

from rawan.accounts.models import User
from rawan.dispatch.assignments import withdraw_job
from rawan.dispatch.deadlines import check_overdue
from rawan.dispatch.transitions import check_transition
from rawan.drivers.models import DriverLocation
from rawan.rides.access import lock_customer_ride, lock_driver_ride, lock_ride
from rawan.rides.errors import NoShowTooEarlyError, RideAlreadyStartedError
from rawan.rides.models import (
    NO_SHOW_DELAY,
    RIDE_TRANSITIONS,
    Ride,
    RideActor,
    RideCancelCause,
    RideStatus,
)
from rawan.rides.search import restart_search
from rawan.rides.status import change_status, notify_driver, publish_status_change
from rawan.rides.trace import is_at_pickup
from rawan.rides.views import emit_ride_update
from rawan.runtime.transaction import Transaction


async def cancel_ride_as_customer(transaction: Transaction, user: User, ride_id: UUID) -> Ride:
    ride = await lock_customer_ride(transaction, user, ride_id)
    if ride.status == RideStatus.IN_PROGRESS:
        raise RideAlreadyStartedError(f"ride {ride.id} is in progress")
    await _cancel_ride(transaction, ride, RideActor.CUSTOMER)
    await emit_ride_update(transaction, ride)
    await notify_driver(transaction, ride.driver_id, "ride_cancelled_by_customer")
    return ride


async def close_overdue_ride(transaction: Transaction, user: User, ride_id: UUID) -> Ride:
    ride = await lock_customer_ride(transaction, user, ride_id)
    _check_cancellable(ride)
    await check_overdue(transaction, ride.overdue_at)
    await _cancel_ride(transaction, ride, RideActor.CUSTOMER, cause=RideCancelCause.OVERDUE)
    await emit_ride_update(transaction, ride)
    await notify_driver(transaction, ride.driver_id, "ride_closed_overdue")
    return ride


async def cancel_ride_as_driver(
    transaction: Transaction, user: User, ride_id: UUID, reason: str
) -> None:
    """Before pickup the search restarts. After pickup the ride ends."""
    ride = await lock_driver_ride(transaction, user, ride_id)
    if ride.status == RideStatus.IN_PROGRESS:
        await _cancel_ride(transaction, ride, RideActor.DRIVER, reason=reason)
        template = "ride_cancelled_by_driver"
    else:
        await restart_search(transaction, ride)
        template = "ride_driver_withdrew"
    await publish_status_change(transaction, ride, template, {"reason": reason})


async def report_no_show(transaction: Transaction, user: User, ride_id: UUID) -> Ride:
    ride = await lock_driver_ride(transaction, user, ride_id)
    _check_cancellable(ride)
    location = await transaction.session.get_one(DriverLocation, user.id)
    is_waiting = is_at_pickup(location, ride.pickup)
    if not is_waiting or ride.no_show_at is None or transaction.now < ride.no_show_at:
        raise NoShowTooEarlyError(
            f"ride {ride.id}: no_show_at is {ride.no_show_at}, is_waiting is {is_waiting}",
            minutes=NO_SHOW_DELAY // timedelta(minutes=1),
        )
    await _cancel_ride(transaction, ride, RideActor.DRIVER, cause=RideCancelCause.NO_SHOW)
    await publish_status_change(transaction, ride, "ride_no_show")
    return ride


async def cancel_ride_as_admin(transaction: Transaction, ride_id: UUID, reason: str) -> Ride:
    ride = await lock_ride(transaction, ride_id)
    await _cancel_ride(transaction, ride, RideActor.ADMIN, reason=reason)
    await publish_status_change(transaction, ride, "ride_cancelled_by_admin")
    await notify_driver(transaction, ride.driver_id, "ride_cancelled_by_admin")
    return ride


def _check_cancellable(ride: Ride) -> None:
    check_transition(RIDE_TRANSITIONS, ride.id, ride.status, RideStatus.CANCELLED)


async def _cancel_ride(
    transaction: Transaction,
    ride: Ride,
    actor: RideActor,
    *,
    cause: RideCancelCause | None = None,
    reason: str | None = None,
) -> None:
    change_status(transaction, ride, RideStatus.CANCELLED)
    ride.cancelled_by = actor
    ride.cancel_cause = cause
    ride.cancel_reason = reason
    await withdraw_job(transaction, ride.id)
