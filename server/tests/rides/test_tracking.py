import asyncio
import json
from datetime import datetime, timedelta

import pytest
from polyline import decode as decode_polyline

from tests.support.drivers import QISSA_KHWANI, SADDAR, offset_position, post_locations
from tests.support.responses import get_error_code, get_json
from tests.support.rides import (
    apply_ride_actions,
    get_ride,
    get_ride_status,
    list_notification_titles,
    post_ride_action,
)

HTTP_HEADER_BYTES = 700


@pytest.fixture
def record_trip(clock):
    """Advance the clock by 10 minutes and return the samples of a straight trip in that time."""

    def _record_trip(distance_km):
        samples = []
        for index in range(1, 121):
            clock.advance_time(seconds=5)
            samples.append((offset_position(SADDAR, east_km=distance_km * index / 120), clock.now))
        return samples

    return _record_trip


@pytest.fixture
async def recalculated_ride(driver, create_ride, record_trip, clock):
    ride = await create_ride("in_progress")
    await post_locations(driver, record_trip(6), clock.now)
    return get_json(await post_ride_action(driver, ride, "complete"))


@pytest.mark.parametrize(("distance_km", "expected"), [(0.21, "accepted"), (0.19, "arriving")])
async def test_ride_is_arriving_within_200_m(
    customer, driver, create_ride, send_location, distance_km, expected
):
    ride = await create_ride("accepted")

    await send_location(driver, offset_position(SADDAR, distance_km))

    assert await get_ride_status(customer, ride) == expected


async def test_superseded_sample_at_the_pickup_does_not_set_arriving(
    customer, driver, create_ride, send_location
):
    ride = await create_ride("accepted")

    await send_location(driver, SADDAR, age=timedelta(minutes=10))

    assert await get_ride_status(customer, ride) == "accepted"


async def test_button_and_automatic_arrival_notify_once(
    customer, driver, create_ride, send_location
):
    ride = await create_ride("accepted")

    await asyncio.gather(send_location(driver, SADDAR), apply_ride_actions(driver, ride, "arrive"))

    assert (await list_notification_titles(customer)).count("Your driver is arriving") == 1


@pytest.mark.parametrize("offset_days", [-3650, 0, 2])
async def test_sample_time_ignores_the_offset_of_the_phones_clock(
    customer, driver, create_ride, send_location, clock, offset_days
):
    ride = await create_ride("accepted")
    clock.advance_time(minutes=1)
    age = timedelta(seconds=10)

    await send_location(driver, SADDAR, age, clock_offset=timedelta(days=offset_days))

    location = (await get_ride(customer, ride))["driverLocation"]
    assert datetime.fromisoformat(location["sampledAt"]) == clock.now - age


async def test_older_sample_does_not_move_the_driver(
    customer, driver, create_ride, send_location, socket_events
):
    await create_ride("in_progress")
    await send_location(driver, QISSA_KHWANI)

    await send_location(driver, SADDAR, age=timedelta(seconds=5))

    locations = socket_events.list_payloads(customer, "driver:location")
    assert [location["lat"] for location in locations] == [QISSA_KHWANI["lat"]]


async def test_eta_is_recalculated_every_30_seconds(
    customer, driver, create_ride, send_location, socket_events, clock
):
    ride = await create_ride("in_progress")

    for seconds in (29, 1):
        clock.advance_time(seconds=seconds)
        await send_location(driver, QISSA_KHWANI)

    locations = socket_events.list_payloads(customer, "driver:location")
    assert [location["etaMin"] for location in locations] == [ride["durationMin"], 1]


async def test_driver_off_the_road_network_still_has_an_eta(
    customer, driver, create_ride, send_location, clock
):
    ride = await create_ride("in_progress")
    clock.advance_time(minutes=1)

    await send_location(driver, {"lat": 0, "lng": 0})

    assert (await get_ride(customer, ride))["driverLocation"]["etaMin"] > ride["durationMin"]


async def test_offline_driver_cannot_send_locations(create_driver, clock):
    driver = await create_driver(online=False)

    response = await post_locations(driver, [(SADDAR, clock.now)], clock.now)

    assert get_error_code(response) == "driver_offline"


async def test_longer_trip_is_priced_by_the_travelled_distance(recalculated_ride):
    assert recalculated_ride["finalFare"] == 50 + 20 * 6 + 2 * 10


async def test_both_parties_get_the_fare_recalculation(customer, driver, recalculated_ride):
    views = [await get_ride(user, recalculated_ride) for user in (customer, driver)]

    assert [view["fareRecalculation"]["distanceKm"] for view in views] == [6, 6]


async def test_repeated_and_reordered_batches_are_measured_once(
    driver, create_ride, record_trip, clock
):
    ride = await create_ride("in_progress")
    samples, sent_at = record_trip(6), clock.now

    for batch in (samples[60:], samples[:60], samples[30:90]):
        await post_locations(driver, batch, sent_at)
        clock.advance_time(seconds=4)

    completed_ride = get_json(await post_ride_action(driver, ride, "complete"))
    assert completed_ride["fareRecalculation"]["distanceKm"] == 6


async def test_location_update_during_a_ride_runs_four_statements(
    driver, create_ride, send_location, sql_statements
):
    await create_ride("in_progress")
    sql_statements.clear()

    await send_location(driver, SADDAR)

    assert len(sql_statements) == 4


async def test_15_minute_ride_transfers_under_100_kb_to_the_customer(
    customer, driver, socket_events, create_ride, send_location
):
    ride = await create_ride("accepted")
    response = await customer.get(f"/rides/{ride['id']}")
    lat, lng = decode_polyline(ride["polyline"])[-2]
    await send_location(driver, {"lat": lat, "lng": lng})
    await apply_ride_actions(driver, ride, "arrive", "start", "complete")

    repeat_counts = {"ride:update": 1, "notification:new": 1, "driver:location": 15 * 12}
    event_bytes = sum(
        len(json.dumps([name, payload])) * repeat_count
        for name, repeat_count in repeat_counts.items()
        for payload in socket_events.list_payloads(customer, name)
    )
    refetch_bytes = (response.num_bytes_downloaded + HTTP_HEADER_BYTES) * 15 * 2
    assert event_bytes + refetch_bytes < 100_000
