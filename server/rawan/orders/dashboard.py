"""A vendor's live orders, sales and order history."""

from typing import Any

from sqlalchemy import bindparam
from sqlmodel import case, col, func, select
from sqlmodel.sql.expression import Select

from rawan.accounts.models import User
from rawan.core.database import convert_row_to_dict
from rawan.core.pagination import Page, PageQuery
from rawan.orders.models import IS_ORDER_ACTIVE, Order
from rawan.orders.schemas import DailySalesPublic, OrderPublic, OrderStatus, OrderSummaryPublic
from rawan.orders.views import build_order_view, list_live_order_details
from rawan.runtime.paginator import Paginator
from rawan.runtime.transaction import Transaction

VENDOR_AMOUNT = case((col(Order.is_vendor_delivery), Order.total), else_=Order.subtotal)
HISTORY_PAGINATOR = Paginator(
    Select[*tuple[Any, ...]](
        col(Order.id),
        col(Order.number),
        col(Order.status),
        col(Order.lines),
        col(Order.ended_at),
        VENDOR_AMOUNT.label("vendor_amount"),
    ).where(col(Order.vendor_id) == bindparam("vendor_id"), ~IS_ORDER_ACTIVE),
    [col(Order.ended_at), col(Order.id)],
)


async def list_live_orders(transaction: Transaction, vendor: User) -> list[OrderPublic]:
    rows = await list_live_order_details(transaction, vendor.id)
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
    return await HISTORY_PAGINATOR.fetch_page(
        transaction,
        query,
        lambda row: OrderSummaryPublic.model_validate(convert_row_to_dict(row)),
        vendor_id=vendor.id,
    )
