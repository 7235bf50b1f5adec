"""Deadline rules that rides and deliveries share."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import and_, col, exists, or_, select

from rawan.dispatch.errors import JobNotOverdueError
from rawan.dispatch.models import IS_OFFER_ACTIVE, Offer
from rawan.dispatch.schemas import OfferStatus
from rawan.drivers.models import DriverLocation, DriverProfile
from rawan.runtime.context import Runtime
from rawan.runtime.transaction import Transaction, open_transaction
from rawan.runtime.uptime import get_uptime_start

STALE_LOCATION_TIMEOUT = timedelta(minutes=5)
OVERDUE_DELAY = timedelta(minutes=30)
OUTAGE_GRACE_PERIOD = timedelta(minutes=5)


def build_needs_offer_condition(job_id_column: Mapped[UUID], now: datetime) -> ColumnElement[bool]:
    """Build an SQL condition for jobs with neither a driver nor an unexpired offer."""
    return ~exists().where(
        col(Offer.job_id) == job_id_column,
        IS_OFFER_ACTIVE,
        or_(Offer.status == OfferStatus.ACCEPTED, Offer.expires_at > now),
    )


async def build_stale_driver_condition(
    runtime: Runtime, job_id_column: Mapped[UUID]
) -> ColumnElement[bool]:
    """Build an SQL condition for jobs, not yet picked up, whose driver must be replaced.

    That driver has a stale location, or was set offline by a suspension.
    """
    async with open_transaction(runtime) as transaction:
        cutoff = transaction.now - STALE_LOCATION_TIMEOUT
        was_server_running = await get_uptime_start(transaction) <= cutoff
    has_stale_location = and_(
        was_server_running, col(Offer.accepted_at) <= cutoff, DriverLocation.sampled_at <= cutoff
    )
    return job_id_column.in_(
        select(Offer.job_id)
        .join(DriverProfile, col(DriverProfile.user_id) == Offer.driver_id)
        .join(DriverLocation)
        .where(IS_OFFER_ACTIVE, Offer.status == OfferStatus.ACCEPTED)
        .where(col(Offer.picked_up_at).is_(None))
        .where(or_(has_stale_location, ~col(DriverProfile.online)))
    )


def calculate_overdue_time(now: datetime, remaining_min: int) -> datetime:
    return now + timedelta(minutes=remaining_min) + OVERDUE_DELAY


async def check_overdue(transaction: Transaction, overdue_at: datetime | None) -> None:
    """Raise unless the customer may close the job.

    A job that became overdue before the end of an outage first gives its driver or restaurant
    time to reconnect and finish it.
    """
    if overdue_at is None or transaction.now < overdue_at:
        raise JobNotOverdueError(f"job is not overdue: overdue_at is {overdue_at}")
    uptime_start = await get_uptime_start(transaction)
    if overdue_at <= uptime_start and transaction.now < uptime_start + OUTAGE_GRACE_PERIOD:
        raise JobNotOverdueError(f"job is in the grace period of the outage until {uptime_start}")
