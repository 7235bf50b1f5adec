"""The search for a courier, which repeats in rounds until one accepts."""

from datetime import timedelta

from rawan.dispatch.candidates import DriverSearch
from rawan.dispatch.offers import expire_due_offer, offer_to_next_candidate
from rawan.dispatch.schemas import JobSummary, JobType
from rawan.geo.schemas import VehicleType
from rawan.orders.models import Order
from rawan.restaurants.models import Restaurant
from rawan.runtime.transaction import Transaction

# Without an interval, the only driver nearby would be asked again as soon as they decline.
SEARCH_ROUND_INTERVAL = timedelta(minutes=1)


async def advance_courier_search(transaction: Transaction, order: Order) -> None:
    """Offer a locked order to the next driver, if its search has started."""
    if order.courier_search_at is None or transaction.now < order.courier_search_at:
        return
    if order.overdue_at is not None and transaction.now >= order.overdue_at:
        # The vendor has not finished the food. Ready moves overdue_at, which resumes the search.
        await expire_due_offer(transaction, order.id)
        return
    if order.next_round_at is not None and transaction.now >= order.next_round_at:
        order.search_round += 1
        order.next_round_at = None

    restaurant = await transaction.session.get_one(Restaurant, order.restaurant_id)
    offer = await offer_to_next_candidate(transaction, _build_search(order, restaurant))
    if offer is not None:
        order.next_round_at = None
    elif order.next_round_at is None:
        order.next_round_at = transaction.now + SEARCH_ROUND_INTERVAL


def _build_search(order: Order, restaurant: Restaurant) -> DriverSearch:
    return DriverSearch(
        job_type=JobType.DELIVERY,
        job_id=order.id,
        customer_id=order.customer_id,
        vendor_id=order.vendor_id,
        vehicle_types=list(VehicleType),
        search_round=order.search_round,
        summary=JobSummary(
            pickup=order.pickup,
            dropoff=order.address,
            trip=order.trip,
            earning=order.delivery_fee,
            cash_to_collect=order.total,
            cash_to_pay=order.subtotal,
            restaurant_name=restaurant.name,
        ),
    )
