"""An accepted ride, from the driver's arrival to the rating."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select

from rawan.accounts.models import User
from rawan.core.errors import InvalidTransitionError
from rawan.dispatch.assignments import complete_assignment, record_pickup
from rawan.dispatch.deadlines import calculate_overdue_time
from rawan.dispatch.transitions import increment_version
from rawan.drivers.models import DriverLocation, DriverProfile
from rawan.drivers.service import add_driver_rating
from rawan.fares.calculation import calculate_fare, calculate_final_fare, recalculate_fare
from rawan.fares.schemas import FareBreakdown
from rawan.geo.distance import Position
from rawan.rides.access import lock_customer_ride, lock_driver_ride
from rawan.rides.errors import RideAlreadyRatedError
from rawan.rides.models import NO_SHOW_DELAY, Ride, RideSample, RideStatus
from rawan.rides.status import change_status, publish_status_change
from rawan.rides.trace import TracePoint, is_at_pickup, measure_trace_km
from rawan.rides.views import emit_ride_update
from rawan.runtime.transaction import Transaction

# About 14 hours at one sample every 5 s.
MAX_TRACE_SAMPLES = 10_000


async def arrive_at_pickup(transaction: Transaction, user: User, ride_id: UUID) -> Ride:
    """Handle the driver's button, which can race with the automatic arrival."""
    ride = await lock_driver_ride(transaction, user, ride_id)
    if ride.ended_at is not None:
        raise InvalidTransitionError(f"ride {ride.id} is {ride.status}, so no driver can arrive")
    location = await transaction.session.get_one(DriverLocation, user.id)
    await record_arrival(transaction, ride, location)
    return ride


async def record_arrival(transaction: Transaction, ride: Ride, driver_position: Position) -> None:
    """Set `arriving`. The no-show delay starts only once the driver is at the pickup."""
    is_waiting = is_at_pickup(driver_position, ride.pickup)
    no_show_at = transaction.now + NO_SHOW_DELAY if is_waiting else None
    if ride.status != RideStatus.ARRIVING:
        change_status(transaction, ride, RideStatus.ARRIVING)
        ride.no_show_at = no_show_at
        ride.overdue_at = calculate_overdue_time(transaction.now, ride.duration_min)
        driver = await transaction.session.get_one(DriverProfile, ride.driver_id)
        await publish_status_change(transaction, ride, "ride_arriving", {"plate": driver.plate})
    elif is_waiting and ride.no_show_at is None:
        ride.no_show_at = no_show_at
        increment_version(transaction, ride)
        await emit_ride_update(transaction, ride)


async def start_ride(transaction: Transaction, user: User, ride_id: UUID) -> Ride:
    ride = await lock_driver_ride(transaction, user, ride_id)
    change_status(transaction, ride, RideStatus.IN_PROGRESS)
    ride.started_at = transaction.now
    ride.overdue_at = calculate_overdue_time(transaction.now, ride.duration_min)
    await record_pickup(transaction, ride.id)
    await publish_status_change(transaction, ride, "ride_started", {"minutes": ride.duration_min})
    return ride


async def complete_ride(transaction: Transaction, user: User, ride_id: UUID) -> Ride:
    ride = await lock_driver_ride(transaction, user, ride_id)
    change_status(transaction, ride, RideStatus.COMPLETED)
    estimate = calculate_fare(ride.fare_rule, ride.distance_km, ride.duration_min)
    ride.fare_recalculation = await _price_trace(transaction, ride, estimate)
    ride.final_fare = calculate_final_fare(estimate, ride.fare_recalculation)

    distance_km = (ride.fare_recalculation or estimate).distance_km
    await complete_assignment(transaction, ride.id, amount=ride.final_fare, distance_km=distance_km)
    template = "ride_completed" if ride.final_fare == estimate.total else "ride_fare_recalculated"
    parameters = {"fare": ride.final_fare, "distance_km": distance_km}
    await publish_status_change(transaction, ride, template, parameters)
    return ride


async def rate_ride(transaction: Transaction, user: User, ride_id: UUID, rating: int) -> Ride:
    ride = await lock_customer_ride(transaction, user, ride_id)
    if ride.status != RideStatus.COMPLETED or ride.driver_id is None:
        raise InvalidTransitionError(f"ride {ride.id} is {ride.status}, so it cannot be rated")
    if ride.rating is not None:
        raise RideAlreadyRatedError(f"ride {ride.id} already has a rating")
    ride.rating = rating
    increment_version(transaction, ride)
    await add_driver_rating(transaction, ride.driver_id, rating)
    return ride


async def _price_trace(
    transaction: Transaction, ride: Ride, estimate: FareBreakdown
) -> FareBreakdown | None:
    assert ride.started_at is not None
    rows = await transaction.session.exec(
        select(RideSample.lat, RideSample.lng, RideSample.accuracy_m, RideSample.sampled_at)
        .where(RideSample.ride_id == ride.id)
        .order_by(col(RideSample.sampled_at), col(RideSample.recorded_at))
        .limit(MAX_TRACE_SAMPLES)
    )
    start = TracePoint(ride.pickup.lat, ride.pickup.lng, accuracy_m=0, sampled_at=ride.started_at)
    travelled_km = measure_trace_km(start, [TracePoint(*row) for row in rows], ride.dropoff)
    elapsed_min = (transaction.now - ride.started_at) / timedelta(minutes=1)
    return recalculate_fare(ride.fare_rule, estimate, travelled_km, elapsed_min)
