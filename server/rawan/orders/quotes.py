"""The current price of a cart, and what blocks ordering it."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select

from rawan.accounts.blocks import is_pair_blocked
from rawan.accounts.models import User
from rawan.core.errors import AppError, NotFoundError
from rawan.core.translations import Locale
from rawan.geo.distance import calculate_distance_km
from rawan.geo.errors import OutsideServiceAreaError
from rawan.geo.schemas import Place
from rawan.orders.errors import (
    BelowMinimumError,
    OutOfRangeError,
    RestaurantClosedError,
    RestaurantUnavailableError,
)
from rawan.orders.schemas import (
    OrderQuoteCreate,
    OrderQuotePublic,
    QuoteLinePublic,
    QuoteProblemPublic,
)
from rawan.photos.urls import build_photo_url
from rawan.restaurants.models import MenuItem, Restaurant
from rawan.restaurants.service import APPLICATION_STATUSES
from rawan.runtime.transaction import Transaction


@dataclass(frozen=True)
class Quote:
    restaurant: Restaurant
    lines: list[QuoteLinePublic]
    unavailable_item_ids: list[UUID]

    @property
    def subtotal(self) -> int:
        return sum(line.price * line.qty for line in self.lines)

    @property
    def total(self) -> int:
        return self.subtotal + self.restaurant.delivery_fee


async def calculate_quote(transaction: Transaction, cart: OrderQuoteCreate) -> Quote:
    # The shared lock keeps the menu and the open state unchanged until the transaction ends.
    restaurant = await transaction.session.get(
        Restaurant, cart.restaurant_id, with_for_update={"read": True}
    )
    if restaurant is None or restaurant.status in APPLICATION_STATUSES:
        raise NotFoundError(f"restaurant {cart.restaurant_id} was never approved")

    items = await transaction.session.exec(
        select(MenuItem).where(
            col(MenuItem.id).in_([line.item_id for line in cart.lines]),
            MenuItem.restaurant_id == restaurant.id,
            MenuItem.available,
        )
    )
    items_by_id = {item.id: item for item in items}
    lines = [
        _build_line(items_by_id[line.item_id], line.qty)
        for line in cart.lines
        if line.item_id in items_by_id
    ]
    unavailable_ids = [line.item_id for line in cart.lines if line.item_id not in items_by_id]
    return Quote(restaurant, lines, unavailable_ids)


async def find_blocking_error(
    transaction: Transaction, customer: User, quote: Quote, address: Place | None
) -> AppError | None:
    restaurant = quote.restaurant
    owner_id = restaurant.owner_id
    if owner_id == customer.id or await is_pair_blocked(transaction, customer.id, owner_id):
        return RestaurantUnavailableError(f"user {customer.id} cannot order from user {owner_id}")
    if not restaurant.is_open:
        return RestaurantClosedError(f"restaurant {restaurant.id} is closed")
    if address is not None and not _is_deliverable(transaction, restaurant, address):
        radius_km = restaurant.delivery_radius_km
        return OutOfRangeError(f"address is out of range of {restaurant.id}", radius_km=radius_km)
    if quote.subtotal < restaurant.min_order:
        return BelowMinimumError(
            f"subtotal {quote.subtotal} is below min_order {restaurant.min_order}",
            minimum=restaurant.min_order,
            shortfall=restaurant.min_order - quote.subtotal,
        )
    return None


async def load_quote_public(
    transaction: Transaction, customer: User, cart: OrderQuoteCreate, locale: Locale
) -> OrderQuotePublic:
    quote = await calculate_quote(transaction, cart)
    error = await find_blocking_error(transaction, customer, quote, cart.address)
    return OrderQuotePublic(
        restaurant_name=quote.restaurant.name,
        lines=quote.lines,
        unavailable_item_ids=quote.unavailable_item_ids,
        subtotal=quote.subtotal,
        delivery_fee=quote.restaurant.delivery_fee,
        total=quote.total,
        min_order=quote.restaurant.min_order,
        problem=QuoteProblemPublic.model_validate(error.build_body(locale)) if error else None,
    )


def _build_line(item: MenuItem, qty: int) -> QuoteLinePublic:
    photo_url = build_photo_url(item.photo_id)
    return QuoteLinePublic(
        item_id=item.id, name=item.name, price=item.price, qty=qty, photo_url=photo_url
    )


def _is_deliverable(transaction: Transaction, restaurant: Restaurant, address: Place) -> bool:
    try:
        transaction.runtime.region.road_network.check_in_service_area(address)
    except OutsideServiceAreaError:
        return False
    return calculate_distance_km(restaurant, address) <= restaurant.delivery_radius_km
