import pytest

from tests.support.orders import (
    apply_actions,
    get_minutes_until,
    get_order,
    list_order_notifications,
    place_order,
    post_action,
)
from tests.support.responses import get_error_code, get_items
from tests.support.restaurants import get_own_restaurant


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(299, "placed"), (300, "rejected")])
async def test_unanswered_order_is_rejected_after_five_minutes(
    customer, order, run_tasks_after, elapsed_seconds, expected
):
    await run_tasks_after(seconds=elapsed_seconds)

    assert (await get_order(customer, order))["status"] == expected


async def test_late_acceptance_fails_without_the_worker(customer, vendor, order, clock):
    clock.advance_time(minutes=5, seconds=1)

    response = await post_action(vendor, order, "accept")

    assert get_error_code(response) == "order_expired"


async def test_late_acceptance_rejects_the_order_without_the_worker(customer, vendor, order, clock):
    clock.advance_time(minutes=5, seconds=1)

    await post_action(vendor, order, "accept")

    assert (await get_order(customer, order))["status"] == "rejected"


async def test_late_acceptance_notifies_the_customer_once(
    customer, vendor, order, clock, run_tasks_after
):
    clock.advance_time(minutes=5, seconds=1)
    await post_action(vendor, order, "accept")

    await run_tasks_after(seconds=1)

    assert len(await list_order_notifications(customer, order)) == 1


async def test_second_missed_order_closes_the_restaurant(customer, vendor, order, run_tasks_after):
    await run_tasks_after(minutes=5)
    await place_order(customer, vendor)

    await run_tasks_after(minutes=5)

    assert (await get_own_restaurant(vendor))["isOpen"] is False


async def test_automatic_closing_is_announced_once(customer, vendor, run_tasks_after):
    for _ in range(3):
        await place_order(customer, vendor)

    await run_tasks_after(minutes=5)

    titles = [item["title"] for item in get_items(await vendor.get("/notifications"))]
    assert titles.count("Your restaurant is now closed") == 1


@pytest.mark.parametrize("action", ["accept", "reject"])
async def test_answer_resets_the_missed_order_count(
    customer, vendor, order, run_tasks_after, action
):
    await run_tasks_after(minutes=5)
    await post_action(vendor, await place_order(customer, vendor), action, reason="No gas")
    await place_order(customer, vendor)

    await run_tasks_after(minutes=5)

    assert (await get_own_restaurant(vendor))["isOpen"] is True


async def test_orders_missed_in_an_outage_leave_the_restaurant_open(
    customer, vendor, order, run_tasks_after_outage
):
    await place_order(customer, vendor)

    await run_tasks_after_outage(minutes=10)

    assert (await get_own_restaurant(vendor))["isOpen"] is True


@pytest.mark.parametrize(("elapsed_minutes", "expected"), [(29, None), (30, "no_courier")])
async def test_order_without_a_courier_ends_thirty_minutes_after_ready(
    customer, ready_order, run_tasks_after, elapsed_minutes, expected
):
    await run_tasks_after(minutes=elapsed_minutes)

    assert (await get_order(customer, ready_order))["endCause"] == expected


async def test_no_courier_cancellation_notifies_every_party(
    customer, vendor, ready_order, run_tasks_after
):
    await run_tasks_after(minutes=30)

    newest = [(await list_order_notifications(user, ready_order))[0] for user in (customer, vendor)]

    assert {item["body"] for item in newest} == {"We could not find a rider to deliver it."}


async def test_open_offer_cannot_be_accepted_after_the_no_courier_deadline(
    ready_order, create_driver, clock, run_tasks_after
):
    clock.advance_time(minutes=29)
    driver = await create_driver()
    await run_tasks_after(seconds=55)
    clock.advance_time(seconds=6)

    response = await post_action(driver, ready_order, "accept-delivery")

    assert get_error_code(response) == "offer_closed"


async def test_outage_postpones_the_no_courier_deadline(
    customer, ready_order, run_tasks_after_outage
):
    await run_tasks_after_outage(minutes=31)

    assert (await get_order(customer, ready_order))["status"] == "ready"


async def test_vendor_delivery_removes_the_no_courier_deadline(
    vendor, ready_order, run_tasks_after
):
    await apply_actions(vendor, ready_order, "self-deliver")

    await run_tasks_after(minutes=31)

    assert (await get_order(vendor, ready_order))["status"] == "ready"


async def test_late_withdrawal_leaves_five_minutes_to_search(vendor, driver, assigned_order, clock):
    clock.advance_time(minutes=29)

    await post_action(driver, assigned_order, "withdraw")

    assert get_minutes_until((await get_order(vendor, assigned_order))["expiresAt"], clock) == 5


async def test_order_is_overdue_thirty_minutes_after_its_estimate(picked_up_order, clock):
    overdue_min = get_minutes_until(picked_up_order["overdueAt"], clock)

    assert overdue_min == get_minutes_until(picked_up_order["estimatedArrivalAt"], clock) + 30


async def test_customer_closes_an_overdue_order(customer, accepted_order, clock, run_tasks_after):
    await run_tasks_after(minutes=get_minutes_until(accepted_order["overdueAt"], clock))

    assert (await apply_actions(customer, accepted_order, "cancel"))["endCause"] == "overdue"


async def test_order_cannot_be_closed_right_after_an_outage(
    customer, picked_up_order, run_tasks_after_outage
):
    await run_tasks_after_outage(hours=2)

    response = await post_action(customer, picked_up_order, "cancel")

    assert get_error_code(response) == "job_not_overdue"
