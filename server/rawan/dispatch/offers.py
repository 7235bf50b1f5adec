"""Offers, from creation to the driver's answer.

The caller holds the lock of the job. Locks are taken in the order job, driver, offer.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from rawan.core.errors import NotFoundError
from rawan.dispatch.candidates import DriverSearch, lock_nearest_candidate
from rawan.dispatch.errors import OfferClosedError
from rawan.dispatch.legs import estimate_leg
from rawan.dispatch.models import IS_OFFER_ACTIVE, Offer
from rawan.dispatch.schemas import OfferPublic, OfferStatus
from rawan.drivers.models import DriverLocation
from rawan.drivers.service import lock_driver, lock_driver_if_exists
from rawan.geo.schemas import VehicleType
from rawan.notifications.models import NotificationTarget
from rawan.notifications.service import notify_user
from rawan.runtime.transaction import Transaction
from rawan.runtime.uptime import get_uptime_start

OFFER_TIMEOUT = timedelta(seconds=20)
MAX_CONSECUTIVE_TIMEOUTS = 3

ACTIVE_OFFERS = select(Offer).where(IS_OFFER_ACTIVE)
DRIVER_OFFER_QUERY = ACTIVE_OFFERS.where(col(Offer.driver_id) == bindparam("driver_id"))
JOB_OFFER_QUERY = ACTIVE_OFFERS.where(col(Offer.job_id) == bindparam("job_id"))
LAST_OFFER_QUERY = (
    select(Offer)
    .where(col(Offer.job_id) == bindparam("job_id"), col(Offer.driver_id) == bindparam("driver_id"))
    .order_by(col(Offer.search_round).desc())
    .limit(1)
)


async def offer_to_next_candidate(transaction: Transaction, search: DriverSearch) -> Offer | None:
    """Expire the job's offer if it is due, then offer the job unless it has an active offer.

    Return the job's active offer, or `None` if this round has no candidate at the moment.
    """
    await expire_due_offer(transaction, search.job_id)
    if (offer := await find_job_offer(transaction, search.job_id)) is not None:
        return offer
    while (candidate := await lock_nearest_candidate(transaction, search)) is not None:
        location, vehicle_type = candidate
        # Another job's offer can commit between the snapshot of that query and its lock.
        if await find_driver_offer(transaction, location.driver_id) is None:
            return await _create_offer(transaction, search, location, vehicle_type)
    return None


async def accept_offer(transaction: Transaction, job_id: UUID, driver_id: UUID) -> Offer:
    offer = await _answer_offer(transaction, job_id, driver_id)
    offer.status = OfferStatus.ACCEPTED
    offer.accepted_at = transaction.now
    _emit_offer(transaction, offer)
    return offer


async def decline_offer(transaction: Transaction, job_id: UUID, driver_id: UUID) -> None:
    offer = await _answer_offer(transaction, job_id, driver_id)
    close_offer(transaction, offer, OfferStatus.DECLINED)


async def expire_due_offer(transaction: Transaction, job_id: UUID) -> None:
    offer = await lock_job_offer(transaction, job_id)
    if offer is None or offer.status != OfferStatus.OPEN or transaction.now < offer.expires_at:
        return
    close_offer(transaction, offer, OfferStatus.EXPIRED)
    if await get_uptime_start(transaction) <= offer.created_at:
        await _count_timeout(transaction, offer.driver_id)


async def find_driver_offer(transaction: Transaction, driver_id: UUID) -> Offer | None:
    """Return the driver's open offer or assignment."""
    return await transaction.session.scalar(DRIVER_OFFER_QUERY, {"driver_id": driver_id})


async def find_job_offer(transaction: Transaction, job_id: UUID) -> Offer | None:
    """Return the job's open offer or assignment."""
    return await transaction.session.scalar(JOB_OFFER_QUERY, {"job_id": job_id})


async def lock_job_offer(transaction: Transaction, job_id: UUID) -> Offer | None:
    """Return the job's active offer with its driver locked, which guards the offer's status."""
    offer = await find_job_offer(transaction, job_id)
    if offer is None:
        return None
    await lock_driver_if_exists(transaction, offer.driver_id)
    # A driver who goes offline closes the offer without the lock of the job.
    return await find_job_offer(transaction, job_id)


def close_offer(transaction: Transaction, offer: Offer, status: OfferStatus) -> None:
    offer.status = status
    offer.closed_at = transaction.now
    _emit_offer(transaction, offer)


def build_offer_public(offer: Offer) -> OfferPublic:
    # A landmark note can identify a house, so only the accepted job shows it.
    summary = offer.summary.model_dump(exclude={"pickup": {"note"}, "dropoff": {"note"}})
    return OfferPublic(**offer.model_dump(exclude={"summary"}), **summary)


async def _create_offer(
    transaction: Transaction,
    search: DriverSearch,
    location: DriverLocation,
    vehicle_type: VehicleType,
) -> Offer:
    summary = search.summary
    approach = estimate_leg(transaction.runtime.region, location, summary.pickup, vehicle_type)
    offer = Offer(
        job_type=search.job_type,
        job_id=search.job_id,
        search_round=search.search_round,
        customer_id=search.customer_id,
        driver_id=location.driver_id,
        vehicle_type=vehicle_type,
        summary=summary,
        approach=approach,
        eta_min=approach.duration_min,
        eta_calculated_at=transaction.now,
        created_at=transaction.now,
        expires_at=transaction.now + OFFER_TIMEOUT,
    )
    transaction.session.add(offer)
    _emit_offer(transaction, offer)
    await notify_user(
        transaction,
        offer.driver_id,
        f"{search.job_type}_offer",
        target=NotificationTarget.DRIVER_OFFER,
        target_id=search.job_id,
        parameters={"amount": summary.earning, "distance_km": approach.distance_km},
    )
    return offer


async def _answer_offer(transaction: Transaction, job_id: UUID, driver_id: UUID) -> Offer:
    """Return the open offer of the job to the driver, and reset the driver's timeout count."""
    driver = await lock_driver_if_exists(transaction, driver_id)
    offer = await transaction.session.scalar(
        LAST_OFFER_QUERY, {"job_id": job_id, "driver_id": driver_id}
    )
    if driver is None or offer is None:
        raise NotFoundError(f"job {job_id} was not offered to user {driver_id}")
    if offer.status != OfferStatus.OPEN or transaction.now >= offer.expires_at:
        raise OfferClosedError(f"offer {offer.id} is {offer.status}, due at {offer.expires_at}")
    driver.consecutive_timeout_count = 0
    return offer


async def _count_timeout(transaction: Transaction, driver_id: UUID) -> None:
    driver = await lock_driver(transaction, driver_id)
    driver.consecutive_timeout_count += 1
    if driver.consecutive_timeout_count >= MAX_CONSECUTIVE_TIMEOUTS:
        driver.online = False
        await notify_user(
            transaction,
            driver_id,
            "driver_set_offline",
            target=NotificationTarget.DRIVER_HOME,
            parameters={"count": MAX_CONSECUTIVE_TIMEOUTS},
        )


def _emit_offer(transaction: Transaction, offer: Offer) -> None:
    transaction.events.emit_to_user(offer.driver_id, "ride:offer", build_offer_public(offer))
