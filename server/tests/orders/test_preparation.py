import pytest

from tests.support.drivers import get_offer
from tests.support.orders import (
    apply_actions,
    deliver_as_vendor,
    get_minutes_until,
    get_order,
    place_order,
    post_action,
)
from tests.support.responses import get_error_code, get_json


@pytest.mark.parametrize(("body", "expected_min"), [({}, 25), ({"preparationMin": 40}, 45)])
async def test_arrival_estimate_adds_preparation_pickup_and_travel(
    vendor, order, clock, body, expected_min
):
    accepted = get_json(await post_action(vendor, order, "accept", **body))

    arrival_min = get_minutes_until(accepted["estimatedArrivalAt"], clock)
    assert arrival_min == expected_min + order["trip"]["durationMin"]


async def test_customer_sees_the_reason_for_a_rejection(customer, vendor, order):
    await post_action(vendor, order, "reject", reason="No gas")

    rejected = await get_order(customer, order)

    assert (rejected["status"], rejected["endReason"]) == ("rejected", "No gas")


@pytest.mark.parametrize("action", ["start-preparing", "ready", "self-deliver"])
async def test_placed_order_must_be_accepted_first(vendor, order, action):
    assert get_error_code(await post_action(vendor, order, action)) == "invalid_transition"


async def test_accepted_order_cannot_be_rejected(vendor, accepted_order):
    response = await post_action(vendor, accepted_order, "reject", reason="No gas")

    assert get_error_code(response) == "invalid_transition"


async def test_vendor_who_delivers_receives_the_total(vendor, order):
    delivered = await deliver_as_vendor(vendor, order)

    assert (delivered["status"], delivered["vendorAmount"]) == ("delivered", 700)


async def test_vendor_delivery_withdraws_the_open_offer(vendor, driver, offered_order):
    await apply_actions(vendor, offered_order, "self-deliver")

    response = await post_action(driver, offered_order, "accept-delivery")

    assert get_error_code(response) == "offer_closed"


async def test_vendor_cannot_take_a_delivery_from_its_courier(vendor, assigned_order):
    response = await post_action(vendor, assigned_order, "self-deliver")

    assert get_error_code(response) == "courier_assigned"


async def test_free_delivery_is_never_offered(customer, create_vendor, driver, run_tasks_after):
    vendor = await create_vendor(deliveryFee=0)
    order = await place_order(customer, vendor, expectedTotal=600)
    await apply_actions(vendor, order, "accept", "ready")

    await run_tasks_after(seconds=1)

    assert await get_offer(driver) is None


async def test_free_delivery_is_assigned_to_the_vendor(customer, create_vendor):
    order = await place_order(customer, await create_vendor(deliveryFee=0), expectedTotal=600)

    assert order["isVendorDelivery"]
