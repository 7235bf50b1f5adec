"""The destinations of a customer's latest rides and orders."""

from sqlmodel import col, select

from rawan.accounts.models import User
from rawan.geo.distance import calculate_distance_km
from rawan.geo.schemas import Place
from rawan.orders.models import Order
from rawan.rides.models import Ride
from rawan.runtime.transaction import Transaction

MAX_RECENT_PLACES = 8
SCANNED_JOB_COUNT = 30
SAME_PLACE_DISTANCE_KM = 0.05


async def list_recent_places(transaction: Transaction, customer: User) -> list[Place]:
    ride_rows = await transaction.session.exec(
        select(Ride.created_at, col(Ride.dropoff))
        .where(Ride.customer_id == customer.id)
        .order_by(col(Ride.created_at).desc())
        .limit(SCANNED_JOB_COUNT)
    )
    order_rows = await transaction.session.exec(
        select(Order.created_at, col(Order.address))
        .where(Order.customer_id == customer.id)
        .order_by(col(Order.created_at).desc())
        .limit(SCANNED_JOB_COUNT)
    )

    places: list[Place] = []
    for _, place in sorted([*ride_rows, *order_rows], key=lambda row: row[0], reverse=True):
        if all(calculate_distance_km(place, other) > SAME_PLACE_DISTANCE_KM for other in places):
            places.append(place)
        if len(places) == MAX_RECENT_PLACES:
            break
    return places
