import asyncio

import pytest

from tests.support.drivers import get_assignment, get_offer
from tests.support.orders import apply_actions, get_order, post_action
from tests.support.responses import get_error_code, get_items, get_json


async def post_cancellation(user, order):
    return await post_action(user, order, "cancel", reason="Breakdown")


async def test_customer_cancels_a_placed_order_without_a_reason(customer, order):
    assert (await apply_actions(customer, order, "cancel"))["status"] == "cancelled"


async def test_customer_cannot_cancel_after_acceptance(customer, accepted_order):
    assert get_error_code(await post_cancellation(customer, accepted_order)) == "order_accepted"


async def test_delivered_order_cannot_be_cancelled(customer, delivered_order):
    response = await post_cancellation(customer, delivered_order)

    assert get_error_code(response) == "invalid_transition"


@pytest.mark.parametrize("actions", [("cancel", "accept"), ("accept", "cancel")])
async def test_one_of_a_concurrent_cancel_and_accept_succeeds(customer, vendor, order, actions):
    users = {"cancel": customer, "accept": vendor}

    responses = await asyncio.gather(*(post_action(users[name], order, name) for name in actions))

    (status,) = [response.json()["status"] for response in responses if response.is_success]
    assert {(await get_order(user, order))["status"] for user in users.values()} == {status}


async def test_vendor_needs_a_reason_to_cancel(vendor, accepted_order):
    response = await post_action(vendor, accepted_order, "cancel")

    assert get_error_code(response) == "order_reason_required"


async def test_vendor_cancellation_ends_the_search(vendor, driver, offered_order, run_tasks_after):
    await post_cancellation(vendor, offered_order)

    await run_tasks_after(seconds=1)

    assert await get_offer(driver) is None


async def test_vendor_cancellation_frees_the_courier(vendor, driver, assigned_order):
    await post_cancellation(vendor, assigned_order)

    assert (await get_assignment(driver))["job"] is None


async def test_vendor_cannot_cancel_after_a_courier_picks_up(vendor, picked_up_order):
    assert get_error_code(await post_cancellation(vendor, picked_up_order)) == "invalid_transition"


async def test_vendor_who_delivers_can_cancel_after_pickup(vendor, ready_order):
    await apply_actions(vendor, ready_order, "self-deliver", "pick-up")

    cancelled = get_json(await post_cancellation(vendor, ready_order))

    assert cancelled["endCause"] == "cancelled_by_vendor"


async def test_courier_cannot_cancel_before_pickup(driver, assigned_order):
    assert get_error_code(await post_cancellation(driver, assigned_order)) == "invalid_transition"


async def test_courier_cancels_after_pickup_with_a_reason(driver, picked_up_order):
    cancelled = get_json(await post_cancellation(driver, picked_up_order))

    assert (cancelled["endCause"], cancelled["endReason"]) == ("cancelled_by_courier", "Breakdown")


async def test_cancelled_delivery_has_no_earning(driver, picked_up_order):
    get_json(await post_cancellation(driver, picked_up_order))

    assert get_items(await driver.get("/drivers/me/earnings")) == []
