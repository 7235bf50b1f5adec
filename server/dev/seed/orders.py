"""Delivered orders, for the history screens of the test logins."""

from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from dev.logins import BIKE_DRIVER, CUSTOMER
from dev.seed.accounts import find_or_create_named_user
from rawan.dispatch.models import Earning
from rawan.dispatch.schemas import JobType
from rawan.geo.schemas import Place
from rawan.orders.checkout import build_order
from rawan.orders.models import Order
from rawan.orders.quotes import calculate_quote
from rawan.orders.schemas import DEFAULT_PREPARATION_MIN, OrderCreate, OrderLineCreate, OrderStatus
from rawan.restaurants.menu import list_menu_items
from rawan.restaurants.models import Restaurant
from rawan.runtime.transaction import Transaction

ADDRESS = Place(label="Gulbahar", lat=34.0105, lng=71.5945, note="Green gate behind the mosque")


async def seed_delivered_order(
    transaction: Transaction,
    restaurant: Restaurant,
    age: timedelta,
    quantities_by_item_index: dict[int, int],
) -> None:
    past_transaction = replace(transaction, now=transaction.now - age)
    order = await _build_order(past_transaction, restaurant, quantities_by_item_index)
    courier = await find_or_create_named_user(transaction, BIKE_DRIVER.phone, BIKE_DRIVER.name)
    picked_up_at = order.created_at + timedelta(minutes=DEFAULT_PREPARATION_MIN)
    order.status = OrderStatus.DELIVERED
    order.courier_id = courier.id
    order.expires_at = None
    order.ready_at = order.picked_up_at = picked_up_at
    order.ended_at = order.updated_at = picked_up_at + timedelta(minutes=order.trip.duration_min)
    earning = Earning(
        driver_id=courier.id,
        job_type=JobType.DELIVERY,
        job_id=order.id,
        amount=order.delivery_fee,
        label=restaurant.name,
        distance_km=order.trip.distance_km,
        at=order.ended_at,
    )
    transaction.session.add_all([order, earning])


async def _build_order(
    transaction: Transaction, restaurant: Restaurant, quantities_by_item_index: dict[int, int]
) -> Order:
    customer = await find_or_create_named_user(transaction, CUSTOMER.phone, CUSTOMER.name)
    items = await list_menu_items(transaction, restaurant.id)
    values = OrderCreate(
        client_id=uuid4(),
        restaurant_id=restaurant.id,
        lines=[
            OrderLineCreate(item_id=items[index].id, qty=qty)
            for index, qty in quantities_by_item_index.items()
        ],
        address=ADDRESS,
        expected_total=0,
    )
    return build_order(transaction, customer, await calculate_quote(transaction, values), values)
