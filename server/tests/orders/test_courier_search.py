import pytest

from tests.support.drivers import get_offer
from tests.support.orders import apply_actions, get_order, place_order, post_action
from tests.support.responses import get_error_code
from tests.support.restaurants import SADDAR


async def test_offer_shows_the_three_amounts(driver, offered_order):
    offer = await get_offer(driver)

    assert (offer["cashToPay"], offer["cashToCollect"], offer["earning"]) == (600, 700, 100)


@pytest.mark.parametrize(("elapsed_seconds", "is_offered"), [(599, False), (600, True)])
async def test_search_starts_ten_minutes_before_the_food_is_due(
    accepted_order, create_driver, clock, run_tasks_after, elapsed_seconds, is_offered
):
    clock.advance_time(seconds=elapsed_seconds)
    driver = await create_driver()

    await run_tasks_after(seconds=0)

    assert (await get_offer(driver) is not None) == is_offered


async def test_short_preparation_starts_the_search_at_acceptance(vendor, driver, order):
    await post_action(vendor, order, "accept", preparationMin=10)

    assert (await get_offer(driver))["jobId"] == order["id"]


async def test_decline_passes_the_offer_to_a_car(driver, offered_order, create_driver):
    car_driver = await create_driver(vehicle_type="car")

    await post_action(driver, offered_order, "decline-delivery")

    assert (await get_offer(car_driver))["jobId"] == offered_order["id"]


async def test_expired_offer_cannot_be_accepted(driver, offered_order, clock):
    clock.advance_time(seconds=21)

    response = await post_action(driver, offered_order, "accept-delivery")

    assert get_error_code(response) == "offer_closed"


async def test_expired_offer_passes_to_the_next_driver(
    offered_order, create_driver, run_tasks_after
):
    next_driver = await create_driver()

    await run_tasks_after(seconds=20)

    assert (await get_offer(next_driver))["jobId"] == offered_order["id"]


@pytest.mark.parametrize(("elapsed_seconds", "is_offered"), [(59, False), (60, True)])
async def test_next_round_offers_the_same_driver_again(
    driver, offered_order, run_tasks_after, elapsed_seconds, is_offered
):
    await post_action(driver, offered_order, "decline-delivery")

    await run_tasks_after(seconds=elapsed_seconds)

    assert (await get_offer(driver) is not None) == is_offered


async def test_driver_whom_the_vendor_blocked_is_not_offered(vendor, driver, accepted_order):
    await vendor.put(f"/blocks/{driver.id}")

    await apply_actions(vendor, accepted_order, "ready")

    assert await get_offer(driver) is None


async def test_driver_is_not_offered_their_own_order(driver, vendor):
    await apply_actions(vendor, await place_order(driver, vendor), "accept", "ready")

    assert await get_offer(driver) is None


@pytest.mark.parametrize(("actions", "is_offered"), [((), False), (("ready",), True)])
async def test_overdue_order_is_offered_only_once_it_is_ready(
    vendor, accepted_order, create_driver, clock, run_tasks_after, actions, is_offered
):
    clock.advance_time(hours=2)
    driver = await create_driver()
    await apply_actions(vendor, accepted_order, *actions)

    await run_tasks_after(seconds=1)

    assert (await get_offer(driver) is not None) == is_offered


async def test_withdrawal_restarts_the_search(driver, assigned_order, create_driver):
    next_driver = await create_driver(position=SADDAR)

    await post_action(driver, assigned_order, "withdraw")

    assert (await get_offer(next_driver))["jobId"] == assigned_order["id"]


async def test_courier_who_withdrew_is_not_offered_again(driver, assigned_order, run_tasks_after):
    await post_action(driver, assigned_order, "withdraw")

    await run_tasks_after(seconds=61)

    assert await get_offer(driver) is None


async def test_courier_with_a_stale_location_is_replaced(customer, assigned_order, run_tasks_after):
    await run_tasks_after(minutes=5)

    assert (await get_order(customer, assigned_order))["courier"] is None


async def test_outage_does_not_replace_the_courier(driver, assigned_order, run_tasks_after_outage):
    await run_tasks_after_outage(minutes=10)

    assert (await get_order(driver, assigned_order))["courierId"] == str(driver.id)


async def test_courier_is_not_replaced_after_pickup(driver, picked_up_order, run_tasks_after):
    await run_tasks_after(minutes=10)

    assert (await get_order(driver, picked_up_order))["courierId"] == str(driver.id)
