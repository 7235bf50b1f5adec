"""SQL conditions for the rides and orders in which a user has any role."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import or_

from rawan.orders.models import Order
from rawan.rides.models import Ride


def build_ride_party_condition(user_id: UUID) -> ColumnElement[bool]:
    return or_(Ride.customer_id == user_id, Ride.driver_id == user_id)


def build_order_party_condition(user_id: UUID) -> ColumnElement[bool]:
    return or_(
        Order.customer_id == user_id, Order.vendor_id == user_id, Order.courier_id == user_id
    )
