"""What each party may see of a ride."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import aliased
from sqlmodel import and_, col
from sqlmodel.sql.expression import Select

from rawan.accounts.models import User
from rawan.dispatch.models import IS_OFFER_ACTIVE, Offer
from rawan.dispatch.tracking import build_location_public
from rawan.drivers.models import DriverLocation, DriverProfile
from rawan.drivers.service import build_driver_card
from rawan.fares.calculation import calculate_fare
from rawan.geo.schemas import Place
from rawan.photos.urls import build_photo_url
from rawan.rides.access import list_member_ids
from rawan.rides.models import Ride
from rawan.rides.schemas import RideCustomerPublic, RidePublic
from rawan.runtime.transaction import Transaction

# Two decimals of a degree are about 1 km.
COARSE_COORDINATE_DECIMALS = 2

Driver = aliased(User)
IS_ASSIGNMENT = and_(
    col(Offer.job_id) == bindparam("ride_id"), col(Offer.driver_id) == Driver.id, IS_OFFER_ACTIVE
)
PARTIES_QUERY = (
    Select[*tuple[Any, ...]](User, Driver, DriverProfile, Offer, DriverLocation)
    .outerjoin_from(User, Driver, col(Driver.id) == bindparam("driver_id"))
    .outerjoin(DriverProfile, col(DriverProfile.user_id) == Driver.id)
    .outerjoin(Offer, IS_ASSIGNMENT)
    .outerjoin(DriverLocation, col(DriverLocation.driver_id) == Offer.driver_id)
    .where(col(User.id) == bindparam("customer_id"))
)


async def load_ride_view(transaction: Transaction, ride: Ride, viewer: User) -> RidePublic:
    return _restrict_view(await _load_full_view(transaction, ride), viewer.id)


async def emit_ride_update(transaction: Transaction, ride: Ride) -> None:
    view = await _load_full_view(transaction, ride)
    for user_id in list_member_ids(ride):
        transaction.events.emit_to_user(user_id, "ride:update", _restrict_view(view, user_id))


async def _load_full_view(transaction: Transaction, ride: Ride) -> RidePublic:
    parameters = {"ride_id": ride.id, "customer_id": ride.customer_id, "driver_id": ride.driver_id}
    result = await transaction.session.exec(PARTIES_QUERY, params=parameters)
    customer, driver, driver_profile, assignment, location = result.one()
    is_active = ride.ended_at is None
    view = RidePublic(
        **dict(ride),
        customer=RideCustomerPublic(
            id=customer.id,
            name=customer.name,
            photo_url=build_photo_url(customer.photo_id),
            phone=customer.phone if is_active and ride.driver_may_call else None,
        ),
        fare_breakdown=calculate_fare(ride.fare_rule, ride.distance_km, ride.duration_min),
        driver=None,
        driver_location=None,
        approach_polyline=None,
    )
    if driver_profile is not None:
        view.driver = build_driver_card(driver_profile, driver, is_job_active=is_active)
    if assignment is not None and ride.started_at is None:
        view.approach_polyline = assignment.approach.polyline
    if location is not None:
        view.driver_location = build_location_public(assignment, location)
    return view


def _restrict_view(view: RidePublic, viewer_id: UUID) -> RidePublic:
    """After the ride, hide the customer's exact addresses and rating from the driver."""
    if viewer_id == view.customer_id or view.ended_at is None:
        return view
    return view.model_copy(
        update={
            "pickup": _coarsen_place(view.pickup),
            "dropoff": _coarsen_place(view.dropoff),
            "polyline": "",
            "rating": None,
        }
    )


def _coarsen_place(place: Place) -> Place:
    return Place(
        label=place.label,
        lat=round(place.lat, COARSE_COORDINATE_DECIMALS),
        lng=round(place.lng, COARSE_COORDINATE_DECIMALS),
    )
