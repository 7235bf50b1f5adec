"""A vendor's live orders, sales and order history."""

from typing import Any

from sqlmodel import case, col, func, select
from sqlmodel.sql.expression import Select

from rawan.accounts.models import User
from rawan.core.pagination import Page, PageQuery, build_page, limit_newest_first
from rawan.orders.models import IS_ORDER_ACTIVE, Order
from rawan.orders.schemas import DailySalesPublic, OrderPublic, OrderStatus, OrderSummaryPublic
from rawan.orders.views import build_order_view, list_order_details
from rawan.runtime.transaction import Transaction

VENDOR_AMOUNT = case((col(Order.is_vendor_delivery), Order.total), else_=Order.subtotal)


async def list_live_orders(transaction: Transaction, vendor: User) -> list[OrderPublic]:
    rows = await list_order_details(transaction, col(Order.vendor_id) == vendor.id, IS_ORDER_ACTIVE)
    return [build_order_view(details, vendor.id) for details in rows]


async def sum_daily_sales(transaction: Transaction, vendor: User) -> DailySalesPublic:
    day_start = transaction.runtime.region.get_day_start(transaction.now)
    result = await transaction.session.exec(
        select(func.coalesce(func.sum(VENDOR_AMOUNT), 0), func.count()).where(
            Order.vendor_id == vendor.id,
            col(Order.ended_at) >= day_start,
            Order.status == OrderStatus.DELIVERED,
        )
    )
    amount, order_count = result.one()
    return DailySalesPublic(amount=amount, order_count=order_count)


async def list_order_history(
    transaction: Transaction, vendor: User, query: PageQuery
) -> Page[OrderSummaryPublic]:
    statement = Select[*tuple[Any, ...]](
        col(Order.id),
        col(Order.number),
        col(Order.status),
        col(Order.lines),
        col(Order.ended_at),
        VENDOR_AMOUNT.label("vendor_amount"),
    ).where(Order.vendor_id == vendor.id, ~IS_ORDER_ACTIVE)
    connection = await transaction.session.connection()
    rows = await connection.execute(
        limit_newest_first(statement, col(Order.ended_at), col(Order.id), query)
    )
    return build_page(
        rows.all(),
        query,
        build_item=OrderSummaryPublic.model_validate,
        get_key=lambda row: (row.ended_at, row.id),
    )
