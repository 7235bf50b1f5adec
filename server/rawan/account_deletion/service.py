"""A deletion request, its withdrawal and its completion."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import exists, select

from rawan.account_deletion.erasure import erase_user_data
from rawan.account_deletion.errors import DeletionActiveJobError, DeletionNotRequestedError
from rawan.account_deletion.jobs import build_order_party_condition, build_ride_party_condition
from rawan.account_deletion.schemas import DeletionRequestPublic, DeletionStatusPublic
from rawan.accounts.codes import delete_codes
from rawan.accounts.models import User
from rawan.accounts.service import lock_user
from rawan.core.errors import NotFoundError
from rawan.dispatch.availability import set_driver_offline
from rawan.orders.models import IS_ORDER_ACTIVE
from rawan.restaurants.service import close_restaurant
from rawan.rides.models import IS_RIDE_ACTIVE
from rawan.runtime.transaction import Transaction

COMPLETION_PERIOD = timedelta(days=30)


async def request_deletion(transaction: Transaction, user_id: UUID) -> User:
    """Mark the user. A repeated request keeps the first due date."""
    # A job starts under the lock of its customer, restaurant or driver. With all three held, the
    # check sees every earlier job and no later one can start.
    user = await lock_user(transaction, user_id)
    await close_restaurant(transaction, user_id)
    await set_driver_offline(transaction, user_id)
    await _check_no_active_job(transaction, user_id)
    user.deletion_requested_at = user.deletion_requested_at or transaction.now
    return user


async def withdraw_deletion(transaction: Transaction, user_id: UUID) -> User:
    user = await lock_user(transaction, user_id)
    user.deletion_requested_at = user.deletion_reminded_at = None
    return user


async def complete_deletion(transaction: Transaction, user_id: UUID) -> str:
    """Erase the data of a user with a pending request, and return their former phone number."""
    phone = (await transaction.session.exec(select(User.phone).where(User.id == user_id))).first()
    if phone is None:
        raise NotFoundError(f"user {user_id} does not exist")
    # Sign-in locks the phone before the user, so this does too.
    await delete_codes(transaction, phone)
    user = await lock_user(transaction, user_id)
    if user.deletion_requested_at is None:
        raise DeletionNotRequestedError(f"user {user_id} has no deletion request")
    await erase_user_data(transaction, user)
    return phone


def build_deletion_request(requested_at: datetime) -> DeletionRequestPublic:
    return DeletionRequestPublic(requested_at=requested_at, due_at=requested_at + COMPLETION_PERIOD)


def build_deletion_status(user: User) -> DeletionStatusPublic:
    requested_at = user.deletion_requested_at
    return DeletionStatusPublic(
        request=None if requested_at is None else build_deletion_request(requested_at),
        completion_period_days=COMPLETION_PERIOD.days,
    )


async def _check_no_active_job(transaction: Transaction, user_id: UUID) -> None:
    has_ride = exists().where(build_ride_party_condition(user_id), IS_RIDE_ACTIVE)
    has_order = exists().where(build_order_party_condition(user_id), IS_ORDER_ACTIVE)
    if await transaction.session.scalar(select(has_ride | has_order)):
        raise DeletionActiveJobError(f"user {user_id} has an active ride or order")
