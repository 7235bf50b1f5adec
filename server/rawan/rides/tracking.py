"""Location samples from drivers, whether idle, on a ride or on a delivery."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from rawan.accounts.models import User
from rawan.dispatch.availability import load_driver_state
from rawan.dispatch.models import Offer
from rawan.dispatch.schemas import JobType, OfferStatus
from rawan.dispatch.tracking import publish_location
from rawan.drivers.errors import DriverOfflineError
from rawan.drivers.locations import LocationSample, convert_to_server_time, save_location
from rawan.drivers.schemas import LocationBatchCreate
from rawan.rides.access import lock_ride
from rawan.rides.lifecycle import record_arrival
from rawan.rides.models import RideSample, RideStatus
from rawan.rides.trace import is_at_pickup
from rawan.runtime.transaction import Transaction

_INSERT_SAMPLE = insert(RideSample).on_conflict_do_nothing()


async def process_location_batch(
    transaction: Transaction, user: User, batch: LocationBatchCreate
) -> None:
    online, offer = await load_driver_state(transaction, user.id)
    assignment = offer if offer is not None and offer.status == OfferStatus.ACCEPTED else None
    if not online and assignment is None:
        raise DriverOfflineError(f"driver {user.id} is offline and has no job")
    samples = convert_to_server_time(batch, transaction.now)
    if not samples:
        return

    is_newest = await save_location(transaction, user.id, samples[-1])
    if assignment is None:
        return
    is_ride = assignment.job_type == JobType.RIDE
    if is_ride and assignment.picked_up_at is not None:
        await _append_trace(transaction, assignment.job_id, samples)
    elif is_ride and is_newest:
        await _detect_arrival(transaction, assignment, samples[-1])
    if is_newest:
        publish_location(transaction, assignment, samples[-1])


async def _detect_arrival(
    transaction: Transaction, assignment: Offer, sample: LocationSample
) -> None:
    if not is_at_pickup(sample, assignment.summary.pickup):
        return
    ride = await lock_ride(transaction, assignment.job_id)
    is_approaching = ride.status in (RideStatus.ACCEPTED, RideStatus.ARRIVING)
    if is_approaching and ride.driver_id == assignment.driver_id:
        await record_arrival(transaction, ride, sample)


async def _append_trace(
    transaction: Transaction, ride_id: UUID, samples: list[LocationSample]
) -> None:
    connection = await transaction.session.connection()
    await connection.execute(
        _INSERT_SAMPLE, [{"ride_id": ride_id, **vars(sample)} for sample in samples]
    )
