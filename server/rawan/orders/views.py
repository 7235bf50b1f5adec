"""An order as each of its parties may see it."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.sql.expression import Select

from rawan.accounts.models import User
from rawan.core.errors import NotFoundError
from rawan.dispatch.offers import find_job_offer
from rawan.dispatch.tracking import load_driver_location
from rawan.drivers.models import DriverProfile
from rawan.drivers.schemas import DriverCardPublic
from rawan.drivers.service import build_driver_card
from rawan.orders.access import check_order_member
from rawan.orders.models import IS_ORDER_ACTIVE, Order
from rawan.orders.schemas import (
    OrderCustomerPublic,
    OrderPublic,
    OrderRestaurantPublic,
    OrderStatus,
)
from rawan.photos.urls import build_photo_url
from rawan.restaurants.models import Restaurant
from rawan.runtime.transaction import Transaction

Courier = aliased(User)
DETAILS_QUERY = (
    Select[*tuple[Any, ...]](Order, Restaurant, User, Courier, DriverProfile)
    .join_from(Order, Restaurant)
    .join(User, col(User.id) == Order.customer_id)
    .outerjoin(Courier, col(Courier.id) == Order.courier_id)
    .outerjoin(DriverProfile, col(DriverProfile.user_id) == Order.courier_id)
)
ORDER_QUERY = DETAILS_QUERY.where(col(Order.id) == bindparam("order_id"))
BOARD_QUERY = DETAILS_QUERY.where(
    col(Order.vendor_id) == bindparam("vendor_id"), IS_ORDER_ACTIVE
).order_by(col(Order.created_at), col(Order.number))


@dataclass(frozen=True)
class OrderDetails:
    order: Order
    restaurant: Restaurant
    customer: User
    courier: User | None
    courier_profile: DriverProfile | None


async def list_live_order_details(transaction: Transaction, vendor_id: UUID) -> list[OrderDetails]:
    rows = await transaction.session.exec(BOARD_QUERY, params={"vendor_id": vendor_id})
    return [OrderDetails(*row) for row in rows]


async def get_order_details(transaction: Transaction, order_id: UUID) -> OrderDetails:
    row = (await transaction.session.exec(ORDER_QUERY, params={"order_id": order_id})).first()
    if row is None:
        raise NotFoundError(f"order {order_id} does not exist")
    return OrderDetails(*row)


async def load_order_public(transaction: Transaction, viewer: User, order_id: UUID) -> OrderPublic:
    details = await get_order_details(transaction, order_id)
    check_order_member(details.order, viewer)
    return await load_tracked_view(transaction, details, viewer.id)


async def load_tracked_view(
    transaction: Transaction, details: OrderDetails, viewer_id: UUID
) -> OrderPublic:
    """Build the view with the map data that the customer or courier needs."""
    order = details.order
    view = build_order_view(details, viewer_id)
    if viewer_id == order.customer_id and order.status == OrderStatus.ON_THE_WAY:
        view.courier_location = await load_driver_location(transaction, order.id)
    if viewer_id == order.courier_id and order.picked_up_at is None:
        assignment = await find_job_offer(transaction, order.id)
        view.approach = None if assignment is None else assignment.approach
    return view


def build_order_view(details: OrderDetails, viewer_id: UUID) -> OrderPublic:
    order = details.order
    view = OrderPublic(
        **dict(order),
        viewer_roles=[role for role, party_id in order.party_ids.items() if party_id == viewer_id],
        customer=_build_customer(details, viewer_id),
        restaurant=OrderRestaurantPublic(
            name=details.restaurant.name,
            photo_url=build_photo_url(details.restaurant.photo_id),
            phone=details.restaurant.phone,
            location=order.pickup,
        ),
        courier=_build_courier(details),
        vendor_amount=order.total if order.is_vendor_delivery else order.subtotal,
        payment_method="cash",
        approach=None,
        courier_location=None,
    )
    if order.ended_at is not None and viewer_id != order.customer_id:
        view.address = view.trip = None
    return view


def _build_courier(details: OrderDetails) -> DriverCardPublic | None:
    courier, profile = details.courier, details.courier_profile
    if courier is None or profile is None:
        return None
    return build_driver_card(profile, courier, is_job_active=details.order.ended_at is None)


def _build_customer(details: OrderDetails, viewer_id: UUID) -> OrderCustomerPublic:
    order, customer = details.order, details.customer
    is_delivering = viewer_id == order.deliverer_id and order.ended_at is None
    return OrderCustomerPublic(
        name=customer.name,
        photo_url=build_photo_url(customer.photo_id),
        phone=customer.phone if is_delivering and order.driver_may_call else None,
    )
