"""Estimates and bookings."""

from contextlib import suppress

from sqlmodel import select

from rawan.accounts.models import User
from rawan.accounts.service import check_no_deletion_pending, lock_user
from rawan.dispatch.candidates import list_nearby_positions
from rawan.dispatch.legs import estimate_leg, find_leg
from rawan.dispatch.schemas import Leg
from rawan.fares.calculation import calculate_fare
from rawan.fares.schemas import FareRulePublic
from rawan.fares.service import get_fare_rule, list_fare_rules
from rawan.geo.distance import Position, calculate_distance_m
from rawan.geo.errors import RouteNotFoundError
from rawan.geo.region import Region
from rawan.geo.schemas import VehicleType
from rawan.rides.errors import ActiveRideExistsError, FareChangedError, TripTooShortError
from rawan.rides.models import IS_RIDE_ACTIVE, Ride
from rawan.rides.schemas import RideCreate, RideEstimateCreate, RideEstimatePublic, RideOptionPublic
from rawan.rides.search import SEARCH_TIMEOUT, continue_search
from rawan.rides.views import emit_ride_update
from rawan.runtime.transaction import Transaction

MIN_TRIP_DISTANCE_M = 100


async def estimate_ride(
    transaction: Transaction, user: User, request: RideEstimateCreate
) -> RideEstimatePublic:
    """Omit a vehicle type that has no route, as a bike has none where only a motorway leads."""
    options = []
    for rule in await list_fare_rules(transaction):
        with suppress(RouteNotFoundError):
            options.append(await _build_option(transaction, user, request, rule))
    if not options:
        raise RouteNotFoundError("no vehicle type has a route from pickup to dropoff")
    return RideEstimatePublic(options=options)


async def create_ride(transaction: Transaction, user: User, booking: RideCreate) -> Ride:
    user = await lock_user(transaction, user.id)
    own_rides = select(Ride).where(Ride.customer_id == user.id)
    session = transaction.session
    if existing_ride := await session.scalar(own_rides.where(Ride.client_id == booking.client_id)):
        return existing_ride
    check_no_deletion_pending(user)
    if active_ride := await session.scalar(own_rides.where(IS_RIDE_ACTIVE)):
        raise ActiveRideExistsError(f"user {user.id} has active ride {active_ride.id}")

    if booking.driver_may_call is not None:
        user.driver_may_call = booking.driver_may_call
    ride = await build_ride(transaction, user, booking)
    if ride.fare_estimate != booking.expected_fare:
        raise FareChangedError(
            f"fare is {ride.fare_estimate}, expected_fare is {booking.expected_fare}",
            fare=ride.fare_estimate,
        )
    session.add(ride)
    await emit_ride_update(transaction, ride)
    await continue_search(transaction, ride)
    return ride


async def build_ride(transaction: Transaction, user: User, booking: RideCreate) -> Ride:
    """Route and price `booking`, without storing the ride."""
    rule = await get_fare_rule(transaction, booking.vehicle_type)
    region = transaction.runtime.region
    trip = _find_trip(region, booking.pickup, booking.dropoff, booking.vehicle_type)
    return Ride(
        client_id=booking.client_id,
        customer_id=user.id,
        driver_may_call=user.driver_may_call,
        vehicle_type=booking.vehicle_type,
        pickup=booking.pickup,
        dropoff=booking.dropoff,
        distance_km=trip.distance_km,
        duration_min=trip.duration_min,
        polyline=trip.polyline,
        fare_rule=rule,
        fare_estimate=calculate_fare(rule, trip.distance_km, trip.duration_min).total,
        search_expires_at=transaction.now + SEARCH_TIMEOUT,
        created_at=transaction.now,
        updated_at=transaction.now,
    )


async def _build_option(
    transaction: Transaction, user: User, request: RideEstimateCreate, rule: FareRulePublic
) -> RideOptionPublic:
    region, vehicle_type = transaction.runtime.region, rule.vehicle_type
    trip = _find_trip(region, request.pickup, request.dropoff, vehicle_type)
    breakdown = calculate_fare(rule, trip.distance_km, trip.duration_min)
    drivers = await list_nearby_positions(transaction, user, request.pickup, vehicle_type)
    approach = estimate_leg(region, drivers[0], request.pickup, vehicle_type) if drivers else None
    return RideOptionPublic(
        **trip.model_dump(),
        vehicle_type=vehicle_type,
        fare_estimate=breakdown.total,
        fare_breakdown=breakdown,
        fare_rule=rule,
        pickup_eta_min=None if approach is None else approach.duration_min,
    )


def _find_trip(
    region: Region, pickup: Position, dropoff: Position, vehicle_type: VehicleType
) -> Leg:
    distance_m = calculate_distance_m(pickup, dropoff)
    if distance_m <= MIN_TRIP_DISTANCE_M:
        raise TripTooShortError(
            f"pickup and dropoff are {distance_m:.0f} m apart", metres=MIN_TRIP_DISTANCE_M
        )
    return find_leg(region, pickup, dropoff, vehicle_type)
