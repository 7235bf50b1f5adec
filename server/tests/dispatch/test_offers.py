from dataclasses import replace
from uuid import uuid4

import pytest

from rawan.dispatch.assignments import release_driver
from rawan.dispatch.candidates import DriverSearch
from rawan.dispatch.offers import accept_offer, decline_offer, offer_to_next_candidate
from rawan.dispatch.schemas import JobSummary, JobType, Leg
from rawan.geo.schemas import VehicleType
from rawan.runtime.transaction import open_transaction
from tests.support.drivers import QISSA_KHWANI, SADDAR, get_assignment, get_offer, put_availability
from tests.support.responses import get_error_code
from tests.support.rides import apply_ride_actions, book_ride, list_notification_titles


@pytest.fixture
def delivery_search(customer):
    summary = JobSummary(
        pickup=SADDAR,
        dropoff=QISSA_KHWANI,
        trip=Leg(distance_km=3, duration_min=10, polyline=""),
        earning=100,
        cash_to_collect=700,
        cash_to_pay=600,
        restaurant_name="Dera Kabab House",
    )
    return DriverSearch(JobType.DELIVERY, uuid4(), customer.id, list(VehicleType), summary)


@pytest.fixture
def expire_offers(customer, driver, run_tasks_after):
    async def _expire_offers(offer_count, run_tasks=run_tasks_after):
        for _ in range(offer_count):
            ride = await book_ride(customer)
            await run_tasks(seconds=20)
            await apply_ride_actions(customer, ride, "cancel")

    return _expire_offers


async def test_open_offer_is_resumed_with_its_deadline(driver, socket_events, create_ride, clock):
    await create_ride()

    clock.advance_time(seconds=19)

    assert [await get_offer(driver)] == socket_events.list_payloads(driver, "ride:offer")


async def test_expired_offer_is_not_resumed_before_the_task_runs(driver, create_ride, clock):
    await create_ride()

    clock.advance_time(seconds=20)

    assert await get_offer(driver) is None


async def test_accepted_job_is_resumed(driver, create_ride):
    ride = await create_ride("in_progress")

    assert (await get_assignment(driver))["job"] == {"type": "ride", "id": ride["id"]}


@pytest.mark.parametrize(("timeout_count", "expected"), [(2, True), (3, False)])
async def test_third_timeout_sets_the_driver_offline(
    driver, expire_offers, timeout_count, expected
):
    await expire_offers(timeout_count)

    assert (await get_assignment(driver))["online"] == expected


async def test_driver_who_is_set_offline_is_notified(driver, expire_offers):
    await expire_offers(3)

    assert await list_notification_titles(driver) == ["You are now offline"]


async def test_answer_resets_the_timeout_count(other_user, driver, expire_offers):
    await expire_offers(2)
    await apply_ride_actions(driver, await book_ride(other_user), "decline")

    await expire_offers(2)

    assert (await get_assignment(driver))["online"]


async def test_timeouts_in_an_outage_do_not_count(driver, expire_offers, run_tasks_after_outage):
    await expire_offers(3, run_tasks_after_outage)

    assert (await get_assignment(driver))["online"]


async def test_going_offline_offers_the_ride_to_the_next_driver(
    customer, create_drivers, run_tasks_after
):
    first, second = await create_drivers(1, 2)
    ride = await book_ride(customer)

    await put_availability(first, online=False)
    await run_tasks_after(seconds=1)

    assert (await get_offer(second))["jobId"] == ride["id"]


async def test_driver_cannot_go_offline_during_a_job(driver, create_ride):
    await create_ride("accepted")

    assert get_error_code(await put_availability(driver, online=False)) == "driver_on_job"


async def test_driver_with_a_ride_offer_gets_no_delivery(runtime, create_ride, delivery_search):
    await create_ride()

    async with open_transaction(runtime) as transaction:
        assert await offer_to_next_candidate(transaction, delivery_search) is None


@pytest.mark.parametrize(("search_round", "expected"), [(1, False), (2, True)])
async def test_only_a_new_round_repeats_a_declined_offer(
    runtime, driver, delivery_search, search_round, expected
):
    async with open_transaction(runtime) as transaction:
        await offer_to_next_candidate(transaction, delivery_search)
        await decline_offer(transaction, delivery_search.job_id, driver.id)

        search = replace(delivery_search, search_round=search_round)
        assert (await offer_to_next_candidate(transaction, search) is not None) == expected


async def test_new_round_omits_a_released_driver(runtime, driver, delivery_search):
    async with open_transaction(runtime) as transaction:
        await offer_to_next_candidate(transaction, delivery_search)
        await accept_offer(transaction, delivery_search.job_id, driver.id)
        await release_driver(transaction, delivery_search.job_id)

        search = replace(delivery_search, search_round=2)
        assert await offer_to_next_candidate(transaction, search) is None


async def test_courier_location_goes_to_the_order_room(
    runtime, customer, driver, delivery_search, send_location, socket_events
):
    async with open_transaction(runtime) as transaction:
        await offer_to_next_candidate(transaction, delivery_search)
        await accept_offer(transaction, delivery_search.job_id, driver.id)

    await send_location(driver, SADDAR)

    room_names = [room for name, _, room in socket_events.events if name == "driver:location"]
    assert room_names == [f"order:{delivery_search.job_id}:{customer.id}"]
