"""The deadlines of an order. Both the periodic task and each write apply them."""

from datetime import datetime, timedelta
from uuid import UUID

from rawan.accounts.models import User
from rawan.dispatch.deadlines import OUTAGE_GRACE_PERIOD, calculate_overdue_time
from rawan.notifications.models import NotificationTarget
from rawan.notifications.service import notify_user
from rawan.orders.access import check_order_member, lock_order
from rawan.orders.errors import OrderExpiredError
from rawan.orders.lifecycle import abort_order
from rawan.orders.models import Order
from rawan.orders.schemas import OrderEndCause, OrderStatus
from rawan.restaurants.service import close_restaurant, get_own_restaurant
from rawan.runtime.transaction import Transaction
from rawan.runtime.uptime import get_uptime_start

ACCEPT_TIMEOUT = timedelta(minutes=5)
NO_COURIER_TIMEOUT = timedelta(minutes=30)
MIN_RESTARTED_SEARCH_DURATION = timedelta(minutes=5)
PICKUP_DURATION = timedelta(minutes=5)
MAX_CONSECUTIVE_MISSED_ORDERS = 2


def update_arrival_estimate(order: Order, pickup_at: datetime) -> None:
    order.estimated_arrival_at = pickup_at + timedelta(minutes=order.trip.duration_min)
    order.overdue_at = calculate_overdue_time(pickup_at, order.trip.duration_min)


def update_ready_deadlines(order: Order, ready_at: datetime, now: datetime) -> None:
    """Set the deadlines of an order that became ready, or that lost its courier while ready."""
    update_arrival_estimate(order, now + PICKUP_DURATION)
    if order.deliverer_id is None:
        order.expires_at = max(ready_at + NO_COURIER_TIMEOUT, now + MIN_RESTARTED_SEARCH_DURATION)


async def lock_unexpired_order(transaction: Transaction, user: User, order_id: UUID) -> Order:
    """Lock an order that `user` is a party of, for a write."""
    order = await lock_order(transaction, order_id)
    check_order_member(order, user)
    if await is_order_expired(transaction, order):
        await expire_order(transaction, order)
        # The error rolls the transaction back, and the expiry must persist.
        await transaction.commit()
        raise OrderExpiredError(f"order {order.id} ended with cause {order.end_cause}")
    return order


async def is_order_expired(transaction: Transaction, order: Order) -> bool:
    if order.expires_at is None or transaction.now < order.expires_at:
        return False
    if order.status == OrderStatus.PLACED:
        return True
    # No courier could accept during an outage, and a cancellation wastes the vendor's food.
    return transaction.now >= await get_uptime_start(transaction) + OUTAGE_GRACE_PERIOD


async def expire_order(transaction: Transaction, order: Order) -> None:
    if order.status != OrderStatus.PLACED:
        await abort_order(transaction, order, OrderEndCause.NO_COURIER)
        return
    await abort_order(transaction, order, OrderEndCause.NOT_ANSWERED)
    if await get_uptime_start(transaction) <= order.created_at:
        await _count_missed_order(transaction, order.vendor_id)


async def _count_missed_order(transaction: Transaction, vendor_id: UUID) -> None:
    restaurant = await get_own_restaurant(transaction, vendor_id, lock=True)
    restaurant.missed_order_count += 1
    if restaurant.is_open and restaurant.missed_order_count >= MAX_CONSECUTIVE_MISSED_ORDERS:
        await close_restaurant(transaction, vendor_id)
        await notify_user(
            transaction,
            vendor_id,
            "restaurant_closed",
            target=NotificationTarget.VENDOR_ORDERS,
            parameters={"count": MAX_CONSECUTIVE_MISSED_ORDERS},
        )
