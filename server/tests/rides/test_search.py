import asyncio

import pytest

from tests.support.drivers import get_offer
from tests.support.responses import get_error_code
from tests.support.rides import (
    apply_ride_actions,
    book_ride,
    get_ride,
    get_ride_status,
    list_notification_titles,
    post_ride_action,
)


@pytest.fixture
async def reoffered_ride(customer, create_drivers, socket_events, run_tasks_after):
    """A ride whose offer to the first driver expired and passed to the second."""
    drivers = await create_drivers(1, 2)
    ride = await book_ride(customer)
    await run_tasks_after(seconds=20)
    return ride, drivers


async def accept_concurrently(ride, drivers):
    return await asyncio.gather(*(post_ride_action(driver, ride, "accept") for driver in drivers))


async def test_decline_offers_the_ride_to_the_next_driver(customer, create_drivers):
    first, second = await create_drivers(1, 2)
    ride = await book_ride(customer)

    await apply_ride_actions(first, ride, "decline")

    assert (await get_offer(second))["jobId"] == ride["id"]


@pytest.mark.parametrize(("decline_count", "expected"), [(2, "requested"), (3, "no_driver")])
async def test_third_decline_ends_the_search(customer, create_drivers, decline_count, expected):
    drivers = await create_drivers(1, 2, 3, 4)
    ride = await book_ride(customer)

    for driver in drivers[:decline_count]:
        await apply_ride_actions(driver, ride, "decline")

    assert await get_ride_status(customer, ride) == expected


async def test_timeouts_are_not_declines(customer, create_drivers, run_tasks_after):
    drivers = await create_drivers(1, 2, 3, 4)
    ride = await book_ride(customer)

    for _ in range(3):
        await run_tasks_after(seconds=20)

    assert (await get_offer(drivers[3]))["jobId"] == ride["id"]


async def test_driver_is_offered_a_ride_once(driver, socket_events, create_ride, run_tasks_after):
    await create_ride()

    for _ in range(3):
        await run_tasks_after(seconds=20)

    offers = socket_events.list_payloads(driver, "ride:offer")
    assert [offer["status"] for offer in offers] == ["open", "expired"]


async def test_driver_who_comes_online_joins_the_search(customer, create_driver, run_tasks_after):
    ride = await book_ride(customer)
    driver = await create_driver()

    await run_tasks_after(seconds=1)

    assert (await get_offer(driver))["jobId"] == ride["id"]


@pytest.mark.parametrize(("seconds", "expected"), [(179, "requested"), (180, "no_driver")])
async def test_search_ends_after_three_minutes(customer, run_tasks_after, seconds, expected):
    ride = await book_ride(customer)

    await run_tasks_after(seconds=seconds)

    assert await get_ride_status(customer, ride) == expected


async def test_concurrent_tasks_report_no_driver_once(customer, run_tasks_after):
    await book_ride(customer)

    await asyncio.gather(run_tasks_after(seconds=180), run_tasks_after(seconds=0))

    assert await list_notification_titles(customer) == ["No driver found"]


async def test_concurrent_accepts_succeed_only_for_the_current_offer(customer, reoffered_ride):
    ride, drivers = reoffered_ride

    late_response, _ = await accept_concurrently(ride, drivers)

    assert get_error_code(late_response) == "offer_closed"
    assert (await get_ride(customer, ride))["driverId"] == str(drivers[1].id)


async def test_concurrent_accepts_notify_once(customer, reoffered_ride):
    await accept_concurrently(*reoffered_ride)

    assert await list_notification_titles(customer) == ["Your driver is on the way"]


@pytest.mark.parametrize("action", ["accept", "decline"])
async def test_late_answer_fails_before_the_task_runs(driver, create_ride, clock, action):
    ride = await create_ride()
    clock.advance_time(seconds=20)

    assert get_error_code(await post_ride_action(driver, ride, action)) == "offer_closed"


async def test_accept_fails_after_the_search_deadline(
    customer, create_driver, run_tasks_after, clock
):
    ride = await book_ride(customer)
    clock.advance_time(seconds=170)
    driver = await create_driver()
    await run_tasks_after(seconds=1)
    clock.advance_time(seconds=9)

    assert get_error_code(await post_ride_action(driver, ride, "accept")) == "offer_closed"


@pytest.mark.parametrize(
    ("status", "seconds", "expected"),
    [
        ("accepted", 299, "accepted"),
        ("accepted", 300, "requested"),
        ("arriving", 300, "requested"),
        ("in_progress", 300, "in_progress"),
    ],
)
async def test_stale_location_restarts_the_search_before_pickup(
    customer, create_ride, run_tasks_after, status, seconds, expected
):
    ride = await create_ride(status)

    await run_tasks_after(seconds=seconds)

    assert await get_ride_status(customer, ride) == expected


async def test_driver_with_a_stale_location_is_notified(driver, create_ride, run_tasks_after):
    await create_ride("accepted")

    await run_tasks_after(minutes=5)

    assert await list_notification_titles(driver) == ["This ride is no longer yours"]


async def test_outage_does_not_make_a_location_stale(customer, create_ride, run_tasks_after_outage):
    ride = await create_ride("accepted")

    await run_tasks_after_outage(minutes=10)

    assert await get_ride_status(customer, ride) == "accepted"
