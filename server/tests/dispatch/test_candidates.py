import asyncio

import pytest

from tests.support.drivers import SADDAR, get_offer, offset_position
from tests.support.responses import get_items
from tests.support.rides import book_ride


async def list_nearby(user, center=SADDAR):
    parameters = {"lat": center["lat"], "lng": center["lng"], "type": "bike"}
    return get_items(await user.get("/drivers/nearby", params=parameters))


async def test_only_the_nearest_driver_receives_the_offer(customer, create_drivers):
    drivers = await create_drivers(3, 1, 2)

    await book_ride(customer)

    assert [await get_offer(driver) is not None for driver in drivers] == [False, True, False]


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        pytest.param({"position": offset_position(SADDAR, east_km=4.9)}, True, id="4.9 km"),
        pytest.param({"position": offset_position(SADDAR, east_km=5.1)}, False, id="5.1 km"),
        pytest.param({"vehicle_type": "car"}, False, id="other vehicle type"),
        pytest.param({"online": False}, False, id="offline"),
    ],
)
async def test_offer_needs_an_eligible_driver(customer, create_driver, options, expected):
    driver = await create_driver(**options)

    await book_ride(customer)

    assert (await get_offer(driver) is not None) == expected


@pytest.mark.parametrize(("age_seconds", "expected"), [(120, True), (121, False)])
async def test_offer_needs_a_recent_location(customer, driver, clock, age_seconds, expected):
    clock.advance_time(seconds=age_seconds)

    await book_ride(customer)

    assert (await get_offer(driver) is not None) == expected


async def test_driver_is_not_offered_their_own_booking(driver):
    await book_ride(driver)

    assert await get_offer(driver) is None


@pytest.mark.parametrize("is_customer_blocker", [True, False])
async def test_blocked_pair_is_not_matched(customer, driver, is_customer_blocker):
    blocker, blocked = (customer, driver) if is_customer_blocker else (driver, customer)
    await blocker.put(f"/blocks/{blocked.id}")

    await book_ride(customer)

    assert await get_offer(driver) is None


@pytest.mark.parametrize("column", ["suspended_at", "deletion_requested_at"])
async def test_restricted_user_is_not_matched(
    customer, driver, set_user_timestamp, socket_events, column
):
    await set_user_timestamp(driver, column)

    await book_ride(customer)

    assert socket_events.list_payloads(driver, "ride:offer") == []


async def test_concurrent_bookings_make_one_offer_to_a_driver(create_user, driver, socket_events):
    customers = [await create_user() for _ in range(6)]

    await asyncio.gather(*(book_ride(customer) for customer in customers))

    assert len(socket_events.list_payloads(driver, "ride:offer")) == 1


async def test_driver_on_a_job_receives_no_offer(other_user, driver, create_ride, socket_events):
    await create_ride("accepted")
    socket_events.clear_events()

    await book_ride(other_user)

    assert socket_events.list_payloads(driver, "ride:offer") == []


async def test_nearby_position_is_anonymous_and_rounded(customer, create_driver):
    await create_driver(position={"lat": 34.00273, "lng": 71.54512})

    assert await list_nearby(customer) == [{"lat": 34.002, "lng": 71.546}]


async def test_nearby_radius_applies_to_the_rounded_position(customer, create_driver):
    rounded_position = {"lat": 34.002, "lng": 71.546}
    await create_driver(position=offset_position(rounded_position, north_km=0.1))

    assert await list_nearby(customer, offset_position(rounded_position, north_km=5.05)) == []


async def test_nearby_lists_at_most_ten_drivers(customer, create_drivers):
    await create_drivers(*[1] * 11)

    assert len(await list_nearby(customer)) == 10


async def test_nearby_omits_a_driver_on_a_job(other_user, create_ride):
    await create_ride("accepted")

    assert await list_nearby(other_user) == []


async def test_tiny_coordinate_difference_does_not_underflow(customer, create_driver):
    await create_driver(position={"lat": 0, "lng": 0})

    assert await list_nearby(customer, {"lat": 89, "lng": 1e-300}) == []
