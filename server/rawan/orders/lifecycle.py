"""The status machine of an order, and the steps that end one."""

from uuid import UUID

from rawan.dispatch.assignments import withdraw_job
from rawan.dispatch.transitions import TransitionTable, apply_transition
from rawan.orders.models import Order
from rawan.orders.schemas import OrderEndCause, OrderStatus
from rawan.orders.updates import publish_status_change
from rawan.runtime.transaction import Transaction

ORDER_TRANSITIONS: TransitionTable[OrderStatus] = {
    OrderStatus.PLACED: {OrderStatus.ACCEPTED, OrderStatus.REJECTED, OrderStatus.CANCELLED},
    OrderStatus.ACCEPTED: {OrderStatus.PREPARING, OrderStatus.READY, OrderStatus.CANCELLED},
    OrderStatus.PREPARING: {OrderStatus.READY, OrderStatus.CANCELLED},
    OrderStatus.READY: {OrderStatus.ON_THE_WAY, OrderStatus.CANCELLED},
    OrderStatus.ON_THE_WAY: {OrderStatus.DELIVERED, OrderStatus.CANCELLED},
}
PREPARATION_STATUSES = frozenset({OrderStatus.ACCEPTED, OrderStatus.PREPARING})
AWAITING_PICKUP_STATUSES = PREPARATION_STATUSES | {OrderStatus.READY}
REJECTION_CAUSES = frozenset({OrderEndCause.REJECTED_BY_VENDOR, OrderEndCause.NOT_ANSWERED})


def change_status(transaction: Transaction, order: Order, status: OrderStatus) -> None:
    """Change the status of a locked order, and clear the deadlines of its previous status."""
    apply_transition(transaction, ORDER_TRANSITIONS, order, status)
    order.expires_at = None
    if status not in ORDER_TRANSITIONS:
        order.ended_at = transaction.now
        order.courier_search_at = order.overdue_at = None


async def abort_order(
    transaction: Transaction,
    order: Order,
    cause: OrderEndCause,
    *,
    actor_id: UUID | None = None,
    reason: str | None = None,
) -> None:
    """Reject or cancel a locked order, free its courier and notify its parties."""
    status = OrderStatus.REJECTED if cause in REJECTION_CAUSES else OrderStatus.CANCELLED
    change_status(transaction, order, status)
    order.end_cause = cause
    order.end_reason = reason
    await withdraw_job(transaction, order.id)
    await publish_status_change(transaction, order, actor_id)
