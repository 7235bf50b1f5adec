"""What a courier does with an order. A vendor who delivers shares its pickup and delivery."""

from uuid import UUID

from rawan.accounts.models import User
from rawan.core.errors import ForbiddenError, InvalidTransitionError
from rawan.dispatch.assignments import complete_assignment, record_pickup, release_driver
from rawan.dispatch.errors import OfferClosedError
from rawan.dispatch.offers import accept_offer, decline_offer
from rawan.dispatch.transitions import increment_version
from rawan.orders.access import lock_order
from rawan.orders.courier_search import advance_courier_search
from rawan.orders.deadlines import (
    is_order_expired,
    lock_unexpired_order,
    update_arrival_estimate,
    update_ready_deadlines,
)
from rawan.orders.errors import OrderNotReadyError
from rawan.orders.lifecycle import AWAITING_PICKUP_STATUSES, PREPARATION_STATUSES, change_status
from rawan.orders.models import Order
from rawan.orders.schemas import OrderStatus
from rawan.orders.updates import emit_order_update, publish_status_change
from rawan.runtime.transaction import Transaction


async def accept_delivery(transaction: Transaction, driver: User, order_id: UUID) -> None:
    order = await lock_order(transaction, order_id)
    if order.courier_id == driver.id:
        return
    await accept_offer(transaction, order.id, driver.id)
    if await is_order_expired(transaction, order):
        raise OfferClosedError(f"order {order.id} expired at {order.expires_at}")

    order.courier_id = driver.id
    order.courier_search_at = order.expires_at = None
    increment_version(transaction, order)
    await emit_order_update(transaction, order)


async def decline_delivery(transaction: Transaction, driver: User, order_id: UUID) -> None:
    order = await lock_order(transaction, order_id)
    await decline_offer(transaction, order.id, driver.id)
    await advance_courier_search(transaction, order)


async def withdraw_from_delivery(transaction: Transaction, courier: User, order_id: UUID) -> None:
    order = await lock_unexpired_order(transaction, courier, order_id)
    if courier.id != order.courier_id:
        raise ForbiddenError(f"user {courier.id} is not the courier of order {order.id}")
    if order.status not in AWAITING_PICKUP_STATUSES:
        raise InvalidTransitionError(f"order {order.id}: cannot withdraw while {order.status}")
    await replace_courier(transaction, order)


async def replace_courier(transaction: Transaction, order: Order) -> None:
    """Free the courier of a locked order, and start a new search round."""
    await release_driver(transaction, order.id)
    order.courier_id = None
    order.courier_search_at = order.next_round_at = transaction.now
    if order.ready_at is not None:
        update_ready_deadlines(order, order.ready_at, transaction.now)
    increment_version(transaction, order)
    await advance_courier_search(transaction, order)
    await emit_order_update(transaction, order)


async def pick_up_order(transaction: Transaction, user: User, order_id: UUID) -> None:
    order = await _lock_deliverer_order(transaction, user, order_id)
    if order.status in PREPARATION_STATUSES:
        raise OrderNotReadyError(f"order {order.id} is {order.status}")
    change_status(transaction, order, OrderStatus.ON_THE_WAY)
    order.picked_up_at = transaction.now
    update_arrival_estimate(order, transaction.now)
    if not order.is_vendor_delivery:
        await record_pickup(transaction, order.id)
    await publish_status_change(transaction, order, user.id)


async def deliver_order(transaction: Transaction, user: User, order_id: UUID) -> None:
    order = await _lock_deliverer_order(transaction, user, order_id)
    change_status(transaction, order, OrderStatus.DELIVERED)
    if not order.is_vendor_delivery:
        await complete_assignment(transaction, order.id, amount=order.delivery_fee)
    await publish_status_change(transaction, order, user.id)


async def _lock_deliverer_order(transaction: Transaction, user: User, order_id: UUID) -> Order:
    order = await lock_unexpired_order(transaction, user, order_id)
    if user.id != order.deliverer_id:
        raise ForbiddenError(f"user {user.id} does not deliver order {order.id}")
    return order
