"""Suspension and reinstatement of an account."""

from uuid import UUID

from sqlmodel import col, select

from rawan.account_deletion.jobs import build_order_party_condition, build_ride_party_condition
from rawan.accounts.models import User
from rawan.accounts.service import lock_user
from rawan.accounts.sessions import revoke_user_sessions
from rawan.admin.audit import record_admin_action
from rawan.admin.models import AuditAction
from rawan.admin.sms import commit_and_send_sms
from rawan.admin.users.errors import SelfSuspensionError
from rawan.core.errors import InvalidTransitionError
from rawan.core.translations import translate_message
from rawan.dispatch.availability import set_driver_offline
from rawan.notifications.models import NotificationTarget
from rawan.notifications.service import notify_user
from rawan.orders.cancellation import cancel_order_as_admin
from rawan.orders.delivery import replace_courier
from rawan.orders.lifecycle import abort_order
from rawan.orders.models import IS_ORDER_ACTIVE, Order
from rawan.orders.schemas import OrderEndCause, OrderStatus
from rawan.restaurants.service import close_restaurant
from rawan.rides.cancellation import cancel_ride_as_admin
from rawan.rides.models import IS_RIDE_ACTIVE, Ride
from rawan.rides.search import replace_stale_driver
from rawan.runtime.transaction import Transaction


async def suspend_user(transaction: Transaction, admin: User, user_id: UUID, reason: str) -> None:
    if user_id == admin.id:
        raise SelfSuspensionError(f"user_id {user_id} is the caller's id")
    user = await lock_user(transaction, user_id)
    if user.suspended_at is not None:
        raise InvalidTransitionError(f"user {user_id} is already suspended")
    user.suspended_at = transaction.now

    await _resolve_active_jobs(transaction, user_id)
    await close_restaurant(transaction, user_id)
    await set_driver_offline(transaction, user_id)
    await revoke_user_sessions(transaction, user_id)
    record_admin_action(
        transaction, admin, AuditAction.SUSPEND_USER, affected_user_id=user_id, detail=reason
    )
    await _publish_decision(transaction, user, "account_suspended", reason=reason)


async def reinstate_user(transaction: Transaction, admin: User, user_id: UUID) -> None:
    user = await lock_user(transaction, user_id)
    if user.suspended_at is None:
        raise InvalidTransitionError(f"user {user_id} is not suspended")
    user.suspended_at = None
    record_admin_action(transaction, admin, AuditAction.REINSTATE_USER, affected_user_id=user_id)
    await _publish_decision(transaction, user, "account_reinstated")


async def _publish_decision(
    transaction: Transaction, user: User, template: str, **parameters: str
) -> None:
    assert user.phone is not None
    await notify_user(
        transaction, user.id, template, target=NotificationTarget.SETTINGS, parameters=parameters
    )
    text = translate_message(user.locale, f"sms.{template}", parameters)
    await commit_and_send_sms(transaction, user.phone, text)


async def _resolve_active_jobs(transaction: Transaction, user_id: UUID) -> None:
    """Reassign or cancel each job that cannot finish without the user's app."""
    # Every job is locked before any driver.
    rides = await transaction.session.exec(
        select(Ride)
        .where(build_ride_party_condition(user_id), IS_RIDE_ACTIVE)
        .order_by(col(Ride.id))
        .with_for_update(key_share=True)
    )
    orders = await transaction.session.exec(
        select(Order)
        .where(build_order_party_condition(user_id), IS_ORDER_ACTIVE)
        .order_by(col(Order.id))
        .with_for_update(key_share=True)
    )
    for ride in rides.all():
        await _resolve_ride(transaction, ride, user_id)
    for order in orders.all():
        await _resolve_order(transaction, order, user_id)


async def _resolve_ride(transaction: Transaction, ride: Ride, user_id: UUID) -> None:
    is_picked_up = ride.started_at is not None
    if user_id == ride.customer_id and is_picked_up:
        # The driver can still complete the ride and be paid.
        return
    if user_id == ride.driver_id and not is_picked_up:
        await replace_stale_driver(transaction, ride)
    else:
        await cancel_ride_as_admin(transaction, ride.id, await _build_reason(transaction, ride))


async def _resolve_order(transaction: Transaction, order: Order, user_id: UUID) -> None:
    is_picked_up = order.picked_up_at is not None
    if user_id == order.vendor_id and not is_picked_up:
        await abort_order(transaction, order, OrderEndCause.RESTAURANT_SUSPENDED)
    elif user_id == order.courier_id and not is_picked_up:
        await replace_courier(transaction, order)
    elif user_id == order.deliverer_id or order.status == OrderStatus.PLACED:
        await cancel_order_as_admin(transaction, order.id, await _build_reason(transaction, order))


async def _build_reason(transaction: Transaction, job: Ride | Order) -> str:
    """The other parties read this text, so it does not disclose the suspension."""
    customer = await transaction.session.get_one(User, job.customer_id)
    return translate_message(customer.locale, "cancellation.party_unavailable")
