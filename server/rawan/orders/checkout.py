"""Creation of an order from a cart."""

from sqlmodel import select

from rawan.accounts.models import User
from rawan.accounts.service import check_no_deletion_pending, lock_user
from rawan.dispatch.legs import estimate_leg
from rawan.geo.schemas import VehicleType
from rawan.orders.deadlines import ACCEPT_TIMEOUT
from rawan.orders.errors import ItemsUnavailableError, TotalChangedError
from rawan.orders.models import Order
from rawan.orders.quotes import Quote, calculate_quote, find_blocking_error
from rawan.orders.schemas import OrderCreate
from rawan.orders.updates import publish_status_change
from rawan.runtime.transaction import Transaction


async def create_order(transaction: Transaction, customer: User, values: OrderCreate) -> Order:
    customer = await lock_user(transaction, customer.id)
    result = await transaction.session.exec(
        select(Order).where(Order.customer_id == customer.id, Order.client_id == values.client_id)
    )
    if (existing_order := result.first()) is not None:
        return existing_order

    check_no_deletion_pending(customer)
    quote = await calculate_quote(transaction, values)
    await _check_quote(transaction, customer, quote, values)
    if values.driver_may_call is not None:
        customer.driver_may_call = values.driver_may_call

    order = build_order(transaction, customer, quote, values)
    transaction.session.add(order)
    await publish_status_change(transaction, order, customer.id)
    return order


def build_order(
    transaction: Transaction, customer: User, quote: Quote, values: OrderCreate
) -> Order:
    restaurant = quote.restaurant
    region = transaction.runtime.region
    return Order(
        client_id=values.client_id,
        customer_id=customer.id,
        restaurant_id=restaurant.id,
        vendor_id=restaurant.owner_id,
        lines=list(quote.lines),
        subtotal=quote.subtotal,
        delivery_fee=restaurant.delivery_fee,
        total=quote.total,
        note=values.note,
        pickup=restaurant.location,
        address=values.address,
        trip=estimate_leg(region, restaurant.location, values.address, VehicleType.BIKE),
        driver_may_call=customer.driver_may_call,
        # A courier earns only the delivery fee.
        is_vendor_delivery=restaurant.delivery_fee == 0,
        expires_at=transaction.now + ACCEPT_TIMEOUT,
        created_at=transaction.now,
        updated_at=transaction.now,
    )


async def _check_quote(
    transaction: Transaction, customer: User, quote: Quote, values: OrderCreate
) -> None:
    if quote.unavailable_item_ids:
        raise ItemsUnavailableError(f"items {quote.unavailable_item_ids} are unavailable")
    if error := await find_blocking_error(transaction, customer, quote, values.address):
        raise error
    if values.expected_total != quote.total:
        raise TotalChangedError(f"expected_total differs from {quote.total}", total=quote.total)
