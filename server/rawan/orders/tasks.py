from sqlmodel import col, select

from rawan.dispatch.deadlines import build_needs_offer_condition, build_stale_driver_condition
from rawan.notifications.models import NotificationTarget
from rawan.notifications.service import notify_user
from rawan.orders.courier_search import advance_courier_search
from rawan.orders.deadlines import expire_order, is_order_expired
from rawan.orders.delivery import replace_courier
from rawan.orders.models import IS_ORDER_ACTIVE, Order
from rawan.orders.schemas import OrderRole
from rawan.runtime.context import Runtime
from rawan.runtime.periodic import DEADLINE_INTERVAL, PeriodicTask, TaskQueue, process_due_rows
from rawan.runtime.transaction import Transaction

ACTIVE_ORDERS = select(Order).where(IS_ORDER_ACTIVE)


async def expire_due_orders(runtime: Runtime) -> None:
    statement = ACTIVE_ORDERS.where(col(Order.expires_at) <= runtime.get_time())
    await process_due_rows(runtime, statement, col(Order.id), _expire_order_if_due)


async def replace_stale_couriers(runtime: Runtime) -> None:
    statement = ACTIVE_ORDERS.where(await build_stale_driver_condition(runtime, col(Order.id)))
    await process_due_rows(runtime, statement, col(Order.id), _replace_stale_courier)


async def advance_courier_searches(runtime: Runtime) -> None:
    now = runtime.get_time()
    statement = ACTIVE_ORDERS.where(
        col(Order.courier_search_at) <= now, build_needs_offer_condition(col(Order.id), now)
    ).order_by(col(Order.courier_search_at))
    await process_due_rows(runtime, statement, col(Order.id), advance_courier_search)


async def _expire_order_if_due(transaction: Transaction, order: Order) -> None:
    if await is_order_expired(transaction, order):
        await expire_order(transaction, order)


async def _replace_stale_courier(transaction: Transaction, order: Order) -> None:
    await notify_user(
        transaction,
        order.party_ids[OrderRole.COURIER],
        "delivery_reassigned",
        target=NotificationTarget.DRIVER_HOME,
        parameters={"number": order.number},
    )
    await replace_courier(transaction, order)


PERIODIC_TASKS = [
    PeriodicTask(function, DEADLINE_INTERVAL, TaskQueue.DEADLINES)
    for function in (expire_due_orders, replace_stale_couriers, advance_courier_searches)
]
