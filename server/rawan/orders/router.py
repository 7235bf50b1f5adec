from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from rawan.accounts.dependencies import CurrentUser
from rawan.core.pagination import Page
from rawan.orders import cancellation, checkout, dashboard, delivery, preparation, quotes
from rawan.orders.schemas import (
    DailySalesPublic,
    OrderAcceptanceCreate,
    OrderCancellationCreate,
    OrderCreate,
    OrderPublic,
    OrderQuoteCreate,
    OrderQuotePublic,
    OrderRejectionCreate,
    OrderSummaryPublic,
)
from rawan.orders.views import load_order_public
from rawan.runtime.dependencies import LocaleDep, PageQueryDep, TransactionDep

router = APIRouter(prefix="/orders", tags=["orders"])


@router.post("/quote")
async def quote_order(
    body: OrderQuoteCreate, transaction: TransactionDep, user: CurrentUser, locale: LocaleDep
) -> OrderQuotePublic:
    return await quotes.load_quote_public(transaction, user, body, locale)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_order(
    body: OrderCreate, transaction: TransactionDep, user: CurrentUser
) -> OrderPublic:
    order = await checkout.create_order(transaction, user, body)
    return await load_order_public(transaction, user, order.id)


@router.get("/board")
async def get_order_board(transaction: TransactionDep, user: CurrentUser) -> Page[OrderPublic]:
    """List the unfinished orders of the caller's restaurant, oldest first."""
    return Page(items=await dashboard.list_live_orders(transaction, user))


@router.get("/sales")
async def get_daily_sales(transaction: TransactionDep, user: CurrentUser) -> DailySalesPublic:
    """Sum the orders of the caller's restaurant that were delivered today."""
    return await dashboard.sum_daily_sales(transaction, user)


@router.get("/history")
async def list_restaurant_orders(
    query: PageQueryDep, transaction: TransactionDep, user: CurrentUser
) -> Page[OrderSummaryPublic]:
    """List the finished orders of the caller's restaurant, newest first."""
    return await dashboard.list_order_history(transaction, user, query)


@router.get("/{order_id}")
async def get_order(order_id: UUID, transaction: TransactionDep, user: CurrentUser) -> OrderPublic:
    return await load_order_public(transaction, user, order_id)


@router.post("/{order_id}/cancel")
async def cancel_order(
    order_id: UUID,
    transaction: TransactionDep,
    user: CurrentUser,
    body: OrderCancellationCreate | None = None,
) -> OrderPublic:
    await cancellation.cancel_order(transaction, user, order_id, body.reason if body else None)
    return await load_order_public(transaction, user, order_id)


@router.post("/{order_id}/accept")
async def accept_order(
    order_id: UUID,
    transaction: TransactionDep,
    user: CurrentUser,
    body: OrderAcceptanceCreate | None = None,
) -> OrderPublic:
    acceptance = body or OrderAcceptanceCreate()
    await preparation.accept_order(transaction, user, order_id, acceptance.preparation_min)
    return await load_order_public(transaction, user, order_id)


@router.post("/{order_id}/reject")
async def reject_order(
    order_id: UUID, body: OrderRejectionCreate, transaction: TransactionDep, user: CurrentUser
) -> OrderPublic:
    await preparation.reject_order(transaction, user, order_id, body.reason)
    return await load_order_public(transaction, user, order_id)


@router.post("/{order_id}/start-preparing")
async def start_preparing_order(
    order_id: UUID, transaction: TransactionDep, user: CurrentUser
) -> OrderPublic:
    await preparation.start_preparing(transaction, user, order_id)
    return await load_order_public(transaction, user, order_id)


@router.post("/{order_id}/ready")
async def mark_order_ready(
    order_id: UUID, transaction: TransactionDep, user: CurrentUser
) -> OrderPublic:
    await preparation.mark_order_ready(transaction, user, order_id)
    return await load_order_public(transaction, user, order_id)


@router.post("/{order_id}/self-deliver")
async def self_deliver_order(
    order_id: UUID, transaction: TransactionDep, user: CurrentUser
) -> OrderPublic:
    """End the courier search. The vendor then calls `pick-up` and `deliver`."""
    await preparation.assign_delivery_to_vendor(transaction, user, order_id)
    return await load_order_public(transaction, user, order_id)


@router.post("/{order_id}/accept-delivery")
async def accept_delivery(
    order_id: UUID, transaction: TransactionDep, user: CurrentUser
) -> OrderPublic:
    await delivery.accept_delivery(transaction, user, order_id)
    return await load_order_public(transaction, user, order_id)


@router.post("/{order_id}/decline-delivery", status_code=HTTPStatus.NO_CONTENT)
async def decline_delivery(order_id: UUID, transaction: TransactionDep, user: CurrentUser) -> None:
    await delivery.decline_delivery(transaction, user, order_id)


@router.post("/{order_id}/withdraw", status_code=HTTPStatus.NO_CONTENT)
async def withdraw_from_delivery(
    order_id: UUID, transaction: TransactionDep, user: CurrentUser
) -> None:
    await delivery.withdraw_from_delivery(transaction, user, order_id)


@router.post("/{order_id}/pick-up")
async def pick_up_order(
    order_id: UUID, transaction: TransactionDep, user: CurrentUser
) -> OrderPublic:
    await delivery.pick_up_order(transaction, user, order_id)
    return await load_order_public(transaction, user, order_id)


@router.post("/{order_id}/deliver")
async def deliver_order(
    order_id: UUID, transaction: TransactionDep, user: CurrentUser
) -> OrderPublic:
    await delivery.deliver_order(transaction, user, order_id)
    return await load_order_public(transaction, user, order_id)
