"""What each party may see of a ride."""

from uuid import UUID

from rawan.accounts.models import User
from rawan.dispatch.offers import find_job_offer
from rawan.dispatch.tracking import load_driver_location
from rawan.drivers.service import load_driver_card
from rawan.fares.calculation import calculate_fare
from rawan.geo.schemas import Place
from rawan.photos.urls import build_photo_url
from rawan.rides.access import list_member_ids
from rawan.rides.models import Ride, RideStatus
from rawan.rides.schemas import RideCustomerPublic, RidePublic
from rawan.runtime.transaction import Transaction

# Two decimals of a degree are about 1 km.
COARSE_COORDINATE_DECIMALS = 2


async def load_ride_view(transaction: Transaction, ride: Ride, viewer: User) -> RidePublic:
    return _restrict_view(await _load_full_view(transaction, ride), viewer.id)


async def emit_ride_update(transaction: Transaction, ride: Ride) -> None:
    view = await _load_full_view(transaction, ride)
    for user_id in list_member_ids(ride):
        transaction.events.emit_to_user(user_id, "ride:update", _restrict_view(view, user_id))


async def _load_full_view(transaction: Transaction, ride: Ride) -> RidePublic:
    is_active = ride.ended_at is None
    is_tracked = is_active and ride.driver_id is not None
    customer = await transaction.session.get_one(User, ride.customer_id)
    return RidePublic(
        **ride.model_dump(),
        customer=RideCustomerPublic(
            id=customer.id,
            name=customer.name,
            photo_url=build_photo_url(customer.photo_id),
            phone=customer.phone if is_active and ride.driver_may_call else None,
        ),
        driver=await load_driver_card(transaction, ride.driver_id, is_job_active=is_active),
        driver_location=await load_driver_location(transaction, ride.id) if is_tracked else None,
        approach_polyline=await _find_approach_polyline(transaction, ride),
        fare_breakdown=calculate_fare(ride.fare_rule, ride.distance_km, ride.duration_min),
    )


async def _find_approach_polyline(transaction: Transaction, ride: Ride) -> str | None:
    if ride.status not in (RideStatus.ACCEPTED, RideStatus.ARRIVING):
        return None
    assignment = await find_job_offer(transaction, ride.id)
    return None if assignment is None else assignment.approach.polyline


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
