"""The search for a ride's driver."""

from datetime import timedelta
from uuid import UUID

from rawan.accounts.models import User
from rawan.dispatch.assignments import release_driver, withdraw_job
from rawan.dispatch.candidates import DriverSearch
from rawan.dispatch.deadlines import calculate_overdue_time
from rawan.dispatch.errors import OfferClosedError
from rawan.dispatch.offers import (
    accept_offer,
    decline_offer,
    expire_due_offer,
    offer_to_next_candidate,
)
from rawan.dispatch.schemas import JobSummary, JobType, Leg
from rawan.rides.access import lock_ride
from rawan.rides.models import FormerRideDriver, Ride, RideStatus
from rawan.rides.status import change_status, notify_driver, publish_status_change
from rawan.runtime.transaction import Transaction

SEARCH_TIMEOUT = timedelta(seconds=180)
MAX_DECLINES = 3


async def continue_search(transaction: Transaction, ride: Ride) -> None:
    """Offer a requested ride to the next driver, or end the search if it has reached a limit."""
    if ride.decline_count < MAX_DECLINES and not _has_search_expired(transaction, ride):
        await offer_to_next_candidate(transaction, _build_search(ride))
        return
    change_status(transaction, ride, RideStatus.NO_DRIVER)
    await expire_due_offer(transaction, ride.id)
    await withdraw_job(transaction, ride.id)
    await publish_status_change(transaction, ride, "ride_no_driver")


async def accept_ride(transaction: Transaction, user: User, ride_id: UUID) -> Ride:
    ride = await lock_ride(transaction, ride_id)
    # A retry after a lost response must not tell the driver that the ride went to someone else.
    if ride.driver_id == user.id and ride.ended_at is None:
        return ride
    offer = await accept_offer(transaction, ride.id, user.id)
    if _has_search_expired(transaction, ride):
        raise OfferClosedError(f"search of ride {ride.id} expired at {ride.search_expires_at}")

    change_status(transaction, ride, RideStatus.ACCEPTED)
    ride.driver_id = user.id
    ride.overdue_at = calculate_overdue_time(transaction.now, offer.eta_min + ride.duration_min)
    parameters: dict[str, str | int] = {"name": user.name, "minutes": offer.eta_min}
    await publish_status_change(transaction, ride, "ride_accepted", parameters)
    return ride


async def decline_ride(transaction: Transaction, user: User, ride_id: UUID) -> None:
    ride = await lock_ride(transaction, ride_id)
    await decline_offer(transaction, ride.id, user.id)
    ride.decline_count += 1
    await continue_search(transaction, ride)


async def restart_search(transaction: Transaction, ride: Ride) -> None:
    """Release the ride's driver and start a full search without them."""
    change_status(transaction, ride, RideStatus.REQUESTED)
    assignment = await release_driver(transaction, ride.id)
    await transaction.session.merge(
        FormerRideDriver(driver_id=assignment.driver_id, ride_id=ride.id)
    )
    ride.driver_id = None
    ride.decline_count = 0
    ride.search_expires_at = transaction.now + SEARCH_TIMEOUT
    await continue_search(transaction, ride)


async def replace_stale_driver(transaction: Transaction, ride: Ride) -> None:
    await notify_driver(transaction, ride.driver_id, "ride_reassigned")
    await restart_search(transaction, ride)
    await publish_status_change(transaction, ride, "ride_driver_unreachable")


def _has_search_expired(transaction: Transaction, ride: Ride) -> bool:
    return ride.search_expires_at is None or transaction.now >= ride.search_expires_at


def _build_search(ride: Ride) -> DriverSearch:
    summary = JobSummary(
        pickup=ride.pickup,
        dropoff=ride.dropoff,
        trip=Leg.model_validate(ride),
        earning=ride.fare_estimate,
        cash_to_collect=ride.fare_estimate,
        cash_to_pay=0,
        restaurant_name=None,
    )
    return DriverSearch(JobType.RIDE, ride.id, ride.customer_id, [ride.vehicle_type], summary)
