"""Who may cancel an order, and when."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from rawan.accounts.models import User
from rawan.core.errors import InvalidTransitionError
from rawan.dispatch.deadlines import check_overdue
from rawan.orders.access import lock_order
from rawan.orders.deadlines import lock_unexpired_order
from rawan.orders.errors import OrderAcceptedError, OrderReasonRequiredError
from rawan.orders.lifecycle import AWAITING_PICKUP_STATUSES, abort_order
from rawan.orders.models import IS_ORDER_ACTIVE, Order
from rawan.orders.schemas import OrderEndCause, OrderStatus
from rawan.runtime.transaction import Transaction


async def cancel_order(
    transaction: Transaction, user: User, order_id: UUID, reason: str | None
) -> None:
    order = await lock_unexpired_order(transaction, user, order_id)
    if user.id == order.customer_id:
        cause = await _get_customer_cause(transaction, order)
    else:
        cause = _get_vendor_or_courier_cause(order, user)
        if reason is None:
            raise OrderReasonRequiredError(f"order {order.id}: cause {cause} needs a reason")
    await abort_order(transaction, order, cause, actor_id=user.id, reason=reason)


async def cancel_order_as_admin(transaction: Transaction, order_id: UUID, reason: str) -> Order:
    order = await lock_order(transaction, order_id)
    await abort_order(transaction, order, OrderEndCause.CANCELLED_BY_ADMIN, reason=reason)
    return order


async def lock_orders_before_pickup(transaction: Transaction, vendor_id: UUID) -> Sequence[Order]:
    result = await transaction.session.exec(
        select(Order)
        .where(Order.vendor_id == vendor_id, IS_ORDER_ACTIVE, col(Order.picked_up_at).is_(None))
        .order_by(col(Order.id))
        .with_for_update(key_share=True)
    )
    return result.all()


async def _get_customer_cause(transaction: Transaction, order: Order) -> OrderEndCause:
    # overdue_at is set from acceptance until the order ends.
    if order.overdue_at is None:
        return OrderEndCause.CANCELLED_BY_CUSTOMER
    if transaction.now < order.overdue_at:
        raise OrderAcceptedError(f"order {order.id} is {order.status} and not overdue")
    await check_overdue(transaction, order.overdue_at)
    return OrderEndCause.OVERDUE


def _get_vendor_or_courier_cause(order: Order, user: User) -> OrderEndCause:
    is_delivering = order.status == OrderStatus.ON_THE_WAY and user.id == order.deliverer_id
    if user.id == order.vendor_id and (is_delivering or order.status in AWAITING_PICKUP_STATUSES):
        return OrderEndCause.CANCELLED_BY_VENDOR
    if is_delivering:
        return OrderEndCause.CANCELLED_BY_COURIER
    raise InvalidTransitionError(f"user {user.id} cannot cancel {order.status} order {order.id}")
