import asyncio
from datetime import datetime, timedelta
from uuid import UUID

import pytest

from rawan.rides.cancellation import cancel_ride_as_admin
from rawan.runtime.transaction import open_transaction
from tests.support.drivers import SADDAR, get_assignment, get_offer, offset_position
from tests.support.responses import get_error_code, get_items, get_json
from tests.support.rides import (
    apply_ride_actions,
    get_ride,
    list_notification_titles,
    post_ride_action,
)


@pytest.fixture(params=["cancel first", "accept first"])
async def concurrently_cancelled_ride(request, customer, driver, socket_events, create_ride):
    """A ride whose cancel and accept requests ran concurrently."""
    ride = await create_ride()
    actions = [post_ride_action(customer, ride, "cancel"), post_ride_action(driver, ride, "accept")]
    await asyncio.gather(*(actions if request.param == "cancel first" else reversed(actions)))
    return await get_ride(customer, ride)


async def test_concurrent_cancel_and_accept_end_cancelled(concurrently_cancelled_ride):
    assert concurrently_cancelled_ride["status"] == "cancelled"


@pytest.mark.usefixtures("concurrently_cancelled_ride")
async def test_race_with_cancel_frees_the_driver(driver):
    assert await get_assignment(driver) == {"online": True, "offer": None, "job": None}


@pytest.mark.usefixtures("concurrently_cancelled_ride")
async def test_race_with_cancel_sends_the_driver_a_closed_offer(driver, socket_events):
    statuses = {offer["status"] for offer in socket_events.list_payloads(driver, "ride:offer")}

    assert statuses in ({"open", "withdrawn"}, {"open", "accepted", "finished"})


async def test_customer_cancellation_notifies_the_driver(driver, create_ride):
    await create_ride("cancelled")

    assert await list_notification_titles(driver) == ["The customer cancelled"]


@pytest.mark.parametrize("status", ["accepted", "arriving"])
async def test_driver_cancellation_starts_a_full_search(
    customer, driver, create_ride, clock, status
):
    ride = await create_ride(status)
    clock.advance_time(seconds=100)

    await apply_ride_actions(driver, ride, "driver-cancel")

    deadline = datetime.fromisoformat((await get_ride(customer, ride))["searchExpiresAt"])
    assert deadline == clock.now + timedelta(seconds=180)


async def test_new_search_omits_the_driver_who_cancelled(driver, create_ride, run_tasks_after):
    await apply_ride_actions(driver, await create_ride("accepted"), "driver-cancel")

    await run_tasks_after(seconds=1)

    assert await get_offer(driver) is None


async def test_driver_who_cancelled_receives_no_further_event(
    driver, create_driver, create_ride, socket_events
):
    ride = await create_ride("accepted")
    second_driver = await create_driver()
    await apply_ride_actions(driver, ride, "driver-cancel")
    socket_events.clear_events()

    await apply_ride_actions(second_driver, ride, "accept", "arrive", "start", "complete")

    assert [name for name, _, room in socket_events.events if str(driver.id) in room] == []


async def test_driver_cancellation_after_pickup_ends_the_ride(customer, driver, create_ride):
    ride = await create_ride("in_progress")

    await apply_ride_actions(driver, ride, "driver-cancel")

    expected = {"status": "cancelled", "cancelledBy": "driver", "cancelReason": "Flat tyre"}
    assert expected.items() <= (await get_ride(customer, ride)).items()


async def test_cancelled_ride_earns_nothing(driver, create_ride):
    await apply_ride_actions(driver, await create_ride("in_progress"), "driver-cancel")

    assert get_items(await driver.get("/drivers/me/earnings")) == []


async def test_admin_cancellation_notifies_both_parties(customer, driver, create_ride, runtime):
    ride = await create_ride("in_progress")

    async with open_transaction(runtime) as transaction:
        await cancel_ride_as_admin(transaction, UUID(ride["id"]), "Reported accident")

    for user in (customer, driver):
        assert "Rawan support cancelled the ride" in await list_notification_titles(user)


async def test_no_show_fails_before_five_minutes(driver, create_ride, clock):
    ride = await create_ride("arriving")
    clock.advance_time(seconds=299)

    assert get_error_code(await post_ride_action(driver, ride, "no-show")) == "no_show_too_early"


async def test_no_show_cancels_after_five_minutes(driver, create_ride, clock):
    ride = await create_ride("arriving")
    clock.advance_time(minutes=5)

    ride = get_json(await post_ride_action(driver, ride, "no-show"))

    assert (ride["status"], ride["cancelCause"]) == ("cancelled", "no_show")


async def test_no_show_fails_for_a_driver_who_left_the_pickup(
    driver, create_ride, send_location, clock
):
    ride = await create_ride("arriving")
    clock.advance_time(minutes=5)
    await send_location(driver, offset_position(SADDAR, north_km=1))

    assert get_error_code(await post_ride_action(driver, ride, "no-show")) == "no_show_too_early"


async def test_no_show_delay_starts_at_the_pickup(driver, create_ride, send_location, clock):
    ride = await create_ride("accepted")
    await apply_ride_actions(driver, ride, "arrive")
    clock.advance_time(minutes=4)

    await send_location(driver, SADDAR)

    no_show_at = datetime.fromisoformat((await get_ride(driver, ride))["noShowAt"])
    assert no_show_at == clock.now + timedelta(minutes=5)


@pytest.mark.parametrize(("delay_min", "expected"), [(29, "in_progress"), (30, "cancelled")])
async def test_customer_can_close_a_ride_30_minutes_after_its_expected_end(
    customer, create_ride, run_tasks_after, delay_min, expected
):
    ride = await create_ride("in_progress")
    await run_tasks_after(minutes=ride["durationMin"] + delay_min)

    await post_ride_action(customer, ride, "close-overdue")

    assert (await get_ride(customer, ride))["status"] == expected


async def test_ride_cannot_be_closed_right_after_an_outage(
    customer, create_ride, run_tasks_after_outage
):
    ride = await create_ride("in_progress")
    await run_tasks_after_outage(hours=2)

    response = await post_ride_action(customer, ride, "close-overdue")

    assert get_error_code(response) == "job_not_overdue"
