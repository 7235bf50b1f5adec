"""Whether a driver is online, and what they are working on."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import and_, col, select

from rawan.accounts.models import User
from rawan.accounts.service import check_no_deletion_pending, lock_user
from rawan.dispatch.errors import DriverOnJobError
from rawan.dispatch.models import IS_OFFER_ACTIVE, Offer
from rawan.dispatch.offers import build_offer_public, close_offer, find_driver_offer
from rawan.dispatch.schemas import DriverAssignmentPublic, JobReference, OfferStatus
from rawan.drivers.errors import DriverNotApprovedError
from rawan.drivers.models import DriverProfile, DriverStatus
from rawan.drivers.service import check_not_suspended, lock_driver, lock_driver_if_exists
from rawan.runtime.transaction import Transaction

DRIVER_STATE_QUERY = (
    select(col(DriverProfile.online), Offer)
    .outerjoin_from(
        DriverProfile, Offer, and_(Offer.driver_id == DriverProfile.user_id, IS_OFFER_ACTIVE)
    )
    .where(col(DriverProfile.user_id) == bindparam("user_id"))
)


async def update_availability(
    transaction: Transaction, user: User, *, online: bool
) -> DriverProfile:
    """Apply a driver's own choice."""
    user = await lock_user(transaction, user.id)
    driver = await lock_driver(transaction, user.id)
    if online:
        _check_can_drive(transaction, user, driver)
        driver.online = True
        driver.consecutive_timeout_count = 0
        return driver

    offer = await find_driver_offer(transaction, user.id)
    if offer is not None and offer.status == OfferStatus.ACCEPTED:
        raise DriverOnJobError(f"driver {user.id} is assigned to job {offer.job_id}")
    await set_driver_offline(transaction, user.id)
    return driver


async def set_driver_offline(transaction: Transaction, user_id: UUID) -> None:
    """Set a user offline, if they are a driver, and withdraw their open offer.

    The deadline tasks then find another driver for a job that has not been picked up.
    """
    driver = await lock_driver_if_exists(transaction, user_id)
    if driver is None:
        return
    driver.online = False
    offer = await find_driver_offer(transaction, user_id)
    if offer is not None and offer.status == OfferStatus.OPEN:
        close_offer(transaction, offer, OfferStatus.WITHDRAWN)


async def load_driver_state(transaction: Transaction, user_id: UUID) -> tuple[bool, Offer | None]:
    """Return whether the driver is online, and their open offer or assignment."""
    result = await transaction.session.exec(DRIVER_STATE_QUERY, params={"user_id": user_id})
    state = result.first()
    if state is None:
        raise DriverNotApprovedError(f"user {user_id} has no driver profile")
    return state


async def load_assignment(transaction: Transaction, user: User) -> DriverAssignmentPublic:
    online, offer = await load_driver_state(transaction, user.id)
    if offer is None:
        return DriverAssignmentPublic(online=online, offer=None, job=None)
    if offer.status == OfferStatus.ACCEPTED:
        job = JobReference(type=offer.job_type, id=offer.job_id)
        return DriverAssignmentPublic(online=online, offer=None, job=job)
    open_offer = build_offer_public(offer) if transaction.now < offer.expires_at else None
    return DriverAssignmentPublic(online=online, offer=open_offer, job=None)


def _check_can_drive(transaction: Transaction, user: User, driver: DriverProfile) -> None:
    check_no_deletion_pending(user)
    check_not_suspended(transaction, driver)
    if driver.status != DriverStatus.APPROVED:
        raise DriverNotApprovedError(f"driver {user.id} is {driver.status}")
