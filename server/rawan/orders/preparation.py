"""What a vendor does with an order before its pickup."""

from datetime import timedelta
from uuid import UUID

from rawan.accounts.models import User
from rawan.core.errors import ForbiddenError, InvalidTransitionError
from rawan.dispatch.assignments import withdraw_job
from rawan.dispatch.transitions import increment_version
from rawan.orders.courier_search import advance_courier_search
from rawan.orders.deadlines import (
    PICKUP_DURATION,
    lock_unexpired_order,
    update_arrival_estimate,
    update_ready_deadlines,
)
from rawan.orders.errors import CourierAssignedError
from rawan.orders.lifecycle import AWAITING_PICKUP_STATUSES, abort_order, change_status
from rawan.orders.models import Order
from rawan.orders.schemas import OrderEndCause, OrderStatus
from rawan.orders.updates import emit_order_update, publish_status_change
from rawan.restaurants.service import check_restaurant_approved, get_own_restaurant
from rawan.runtime.transaction import Transaction

COURIER_SEARCH_LEAD_TIME = timedelta(minutes=10)


async def accept_order(
    transaction: Transaction, vendor: User, order_id: UUID, preparation_min: int
) -> None:
    order = await _lock_vendor_order(transaction, vendor, order_id)
    change_status(transaction, order, OrderStatus.ACCEPTED)
    await _record_answer(transaction, vendor)

    order.estimated_ready_at = transaction.now + timedelta(minutes=preparation_min)
    update_arrival_estimate(order, order.estimated_ready_at + PICKUP_DURATION)
    if not order.is_vendor_delivery:
        order.courier_search_at = order.estimated_ready_at - COURIER_SEARCH_LEAD_TIME
        await advance_courier_search(transaction, order)
    await publish_status_change(transaction, order, vendor.id)


async def reject_order(transaction: Transaction, vendor: User, order_id: UUID, reason: str) -> None:
    order = await _lock_vendor_order(transaction, vendor, order_id)
    await _record_answer(transaction, vendor)
    await abort_order(
        transaction, order, OrderEndCause.REJECTED_BY_VENDOR, actor_id=vendor.id, reason=reason
    )


async def start_preparing(transaction: Transaction, vendor: User, order_id: UUID) -> None:
    order = await _lock_vendor_order(transaction, vendor, order_id)
    change_status(transaction, order, OrderStatus.PREPARING)
    await publish_status_change(transaction, order, vendor.id)


async def mark_order_ready(transaction: Transaction, vendor: User, order_id: UUID) -> None:
    order = await _lock_vendor_order(transaction, vendor, order_id)
    change_status(transaction, order, OrderStatus.READY)
    order.ready_at = transaction.now
    update_ready_deadlines(order, order.ready_at, transaction.now)
    if order.courier_search_at is not None:
        order.courier_search_at = min(order.courier_search_at, transaction.now)
        await advance_courier_search(transaction, order)
    await publish_status_change(transaction, order, vendor.id)


async def assign_delivery_to_vendor(transaction: Transaction, vendor: User, order_id: UUID) -> None:
    order = await _lock_vendor_order(transaction, vendor, order_id)
    if order.status not in AWAITING_PICKUP_STATUSES:
        raise InvalidTransitionError(f"order {order.id} is {order.status}, not awaiting pickup")
    if order.courier_id is not None:
        raise CourierAssignedError(f"order {order.id} has courier {order.courier_id}")

    order.is_vendor_delivery = True
    order.courier_search_at = order.expires_at = None
    increment_version(transaction, order)
    await withdraw_job(transaction, order.id)
    await emit_order_update(transaction, order)


async def _lock_vendor_order(transaction: Transaction, user: User, order_id: UUID) -> Order:
    order = await lock_unexpired_order(transaction, user, order_id)
    if user.id != order.vendor_id:
        raise ForbiddenError(f"user {user.id} is not the vendor of order {order.id}")
    return order


async def _record_answer(transaction: Transaction, vendor: User) -> None:
    restaurant = await get_own_restaurant(transaction, vendor.id, lock=True)
    check_restaurant_approved(restaurant)
    restaurant.missed_order_count = 0
