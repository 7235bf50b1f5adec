"""Accepted offers, from pickup to the end of the job. The caller holds the lock of the job."""

from uuid import UUID

from rawan.core.errors import InvalidTransitionError
from rawan.dispatch.models import Earning, Offer
from rawan.dispatch.offers import close_offer, lock_job_offer
from rawan.dispatch.schemas import OfferStatus
from rawan.runtime.transaction import Transaction


async def record_pickup(transaction: Transaction, job_id: UUID) -> Offer:
    """Make the drop-off the destination that the arrival time refers to."""
    assignment = await _lock_assignment(transaction, job_id)
    assignment.picked_up_at = transaction.now
    assignment.eta_min = assignment.summary.trip.duration_min
    assignment.eta_calculated_at = transaction.now
    return assignment


async def release_driver(transaction: Transaction, job_id: UUID) -> Offer:
    """Free the driver of a job that continues. No later round offers it to that driver."""
    assignment = await _lock_assignment(transaction, job_id)
    close_offer(transaction, assignment, OfferStatus.RELEASED)
    return assignment


async def withdraw_job(transaction: Transaction, job_id: UUID) -> None:
    """Close the job's open offer or assignment, if it has one, without an earning."""
    offer = await lock_job_offer(transaction, job_id)
    if offer is not None:
        is_open = offer.status == OfferStatus.OPEN
        close_offer(transaction, offer, OfferStatus.WITHDRAWN if is_open else OfferStatus.FINISHED)


async def complete_assignment(
    transaction: Transaction, job_id: UUID, *, amount: int, distance_km: float | None = None
) -> None:
    """Free the driver and record the earning. `distance_km` defaults to that of the offer."""
    assignment = await _lock_assignment(transaction, job_id)
    close_offer(transaction, assignment, OfferStatus.FINISHED)
    summary = assignment.summary
    transaction.session.add(
        Earning(
            driver_id=assignment.driver_id,
            job_type=assignment.job_type,
            job_id=job_id,
            amount=amount,
            label=summary.restaurant_name or summary.dropoff.label,
            distance_km=summary.trip.distance_km if distance_km is None else distance_km,
            at=transaction.now,
        )
    )


async def _lock_assignment(transaction: Transaction, job_id: UUID) -> Offer:
    offer = await lock_job_offer(transaction, job_id)
    if offer is None or offer.status != OfferStatus.ACCEPTED:
        raise InvalidTransitionError(f"job {job_id} has no assigned driver")
    return offer
