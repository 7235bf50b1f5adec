"""The destinations of a customer's latest rides and orders."""

from sqlalchemy import bindparam, desc, type_coerce, union_all
from sqlalchemy.dialects.postgresql import JSONB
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
# Plain JSONB defers validation, which most of the scanned places never need.
SELECT_DESTINATIONS = union_all(
    *(
        select(type_coerce(column, JSONB).label("place"), table.created_at)
        .where(col(table.customer_id) == bindparam("customer_id"))
        .order_by(col(table.created_at).desc())
        .limit(SCANNED_JOB_COUNT)
        for table, column in ((Ride, Ride.dropoff), (Order, Order.address))
    )
).order_by(desc("created_at"))


async def list_recent_places(transaction: Transaction, customer: User) -> list[Place]:
    places: list[Place] = []
    for row in await transaction.fetch_rows(SELECT_DESTINATIONS, customer_id=customer.id):
        place = Place.model_validate(row.place)
        if all(calculate_distance_km(place, other) > SAME_PLACE_DISTANCE_KM for other in places):
            places.append(place)
        if len(places) == MAX_RECENT_PLACES:
            break
    return places
