import asyncio

from tests.support.drivers import get_assignment
from tests.support.orders import apply_actions, post_action
from tests.support.responses import get_error_code, get_items


async def test_repeated_acceptance_returns_the_same_order(driver, assigned_order):
    assert await apply_actions(driver, assigned_order, "accept-delivery") == assigned_order


async def test_courier_gets_the_route_to_the_restaurant(assigned_order):
    assert assigned_order["approach"]["distanceKm"] > 0


async def test_pickup_requires_ready_food(vendor, driver, order):
    await post_action(vendor, order, "accept", preparationMin=5)
    await apply_actions(driver, order, "accept-delivery")

    assert get_error_code(await post_action(driver, order, "pick-up")) == "order_not_ready"


async def test_delivery_requires_pickup(driver, assigned_order):
    response = await post_action(driver, assigned_order, "deliver")

    assert get_error_code(response) == "invalid_transition"


async def test_courier_cannot_withdraw_after_pickup(driver, picked_up_order):
    response = await post_action(driver, picked_up_order, "withdraw")

    assert get_error_code(response) == "invalid_transition"


async def test_concurrent_deliveries_earn_the_fee_once(driver, picked_up_order):
    await asyncio.gather(*(post_action(driver, picked_up_order, "deliver") for _ in range(2)))

    (earning,) = get_items(await driver.get("/drivers/me/earnings"))

    assert (earning["jobType"], earning["amount"]) == ("delivery", 100)


async def test_delivery_frees_the_courier(driver, delivered_order):
    assert (await get_assignment(driver))["job"] is None
