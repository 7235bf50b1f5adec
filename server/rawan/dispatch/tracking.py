"""The position and arrival time that the customer of a job sees."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from rawan.dispatch.legs import estimate_leg
from rawan.dispatch.models import IS_OFFER_ACTIVE, Offer
from rawan.dispatch.schemas import DriverLocationPublic, JobType, OfferStatus
from rawan.drivers.locations import LocationSample
from rawan.drivers.models import DriverLocation
from rawan.realtime.events import Room, RoomType
from rawan.runtime.transaction import Transaction

# Routing costs more than the rest of a location update, so most samples reuse the last result.
ETA_REFRESH_INTERVAL = timedelta(seconds=30)
ROOM_TYPES = {JobType.RIDE: RoomType.RIDE, JobType.DELIVERY: RoomType.ORDER}
LOCATION_QUERY = (
    select(Offer, DriverLocation)
    .join(DriverLocation, col(DriverLocation.driver_id) == Offer.driver_id)
    .where(col(Offer.job_id) == bindparam("job_id"))
    .where(IS_OFFER_ACTIVE, Offer.status == OfferStatus.ACCEPTED)
)


def publish_location(transaction: Transaction, assignment: Offer, sample: LocationSample) -> None:
    if transaction.now - assignment.eta_calculated_at >= ETA_REFRESH_INTERVAL:
        region = transaction.runtime.region
        leg = estimate_leg(region, sample, assignment.destination, assignment.vehicle_type)
        assignment.eta_min = leg.duration_min
        assignment.eta_calculated_at = transaction.now
    room = Room(type=ROOM_TYPES[assignment.job_type], id=assignment.job_id)
    payload = build_location_public(assignment, sample)
    transaction.events.emit_to_room_member(room, assignment.customer_id, "driver:location", payload)


async def load_driver_location(
    transaction: Transaction, job_id: UUID
) -> DriverLocationPublic | None:
    """Return the newest position of the job's driver, or `None` if no driver is assigned."""
    result = await transaction.session.exec(LOCATION_QUERY, params={"job_id": job_id})
    row = result.first()
    return None if row is None else build_location_public(*row)


def build_location_public(
    assignment: Offer, location: DriverLocation | LocationSample
) -> DriverLocationPublic:
    return DriverLocationPublic(
        job_type=assignment.job_type,
        job_id=assignment.job_id,
        lat=location.lat,
        lng=location.lng,
        sampled_at=location.sampled_at,
        eta_min=assignment.eta_min,
    )
