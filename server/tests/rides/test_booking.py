import asyncio
from dataclasses import replace

import pytest

from rawan.geo.routing.network import RoadNetwork
from tests.support.drivers import SADDAR, offset_position
from tests.support.regions import PROJECTION, build_position, build_road
from tests.support.responses import get_error_code, get_json
from tests.support.rides import (
    book_ride,
    build_booking,
    get_ride_option,
    post_booking,
    post_ride_action,
)


@pytest.fixture
def post_estimate_on_roads(app, runtime, customer):
    async def post_estimate(*roads):
        region = replace(runtime.region, road_network=RoadNetwork(roads, PROJECTION))
        app.state.runtime = replace(runtime, region=region)
        body = {"pickup": dict(build_position(0, 0)), "dropoff": dict(build_position(4, 0))}
        return await customer.post("/rides/estimate", json=body)

    return post_estimate


async def test_estimate_has_only_a_car_on_a_motorway(post_estimate_on_roads):
    response = await post_estimate_on_roads(build_road((0, 0), (4, 0), highway="motorway"))

    assert [option["vehicleType"] for option in get_json(response)["options"]] == ["car"]


async def test_estimate_fails_between_unconnected_roads(post_estimate_on_roads):
    response = await post_estimate_on_roads(build_road((0, 0), (1, 0)), build_road((3, 0), (4, 0)))

    assert get_error_code(response) == "route_not_found"


async def test_estimate_prices_the_displayed_distance_and_minutes(customer):
    option = await get_ride_option(customer)

    exact_fare = round(50 + 20 * option["distanceKm"] + 2 * option["durationMin"])
    assert option["fareEstimate"] == (exact_fare + 5) // 10 * 10


@pytest.mark.usefixtures("driver")
@pytest.mark.parametrize(("vehicle_type", "expected"), [("bike", True), ("car", False)])
async def test_estimate_has_a_pickup_time_if_a_driver_is_near(customer, vehicle_type, expected):
    option = await get_ride_option(customer, vehicle_type)

    assert (option["pickupEtaMin"] is not None) == expected


@pytest.mark.parametrize(
    ("position", "expected"),
    [
        (offset_position(SADDAR, north_km=0.09), "trip_too_short"),
        ({"lat": 24.86, "lng": 67.0}, "outside_service_area"),
    ],
)
async def test_booking_with_an_unusable_dropoff_is_rejected(customer, position, expected):
    response = await post_booking(customer, dropoff={"label": "Pin", **position})

    assert get_error_code(response) == expected


async def test_changed_fare_is_rejected_with_the_new_fare(customer, set_flat_bike_fare):
    booking = await build_booking(customer)
    await set_flat_bike_fare(1250)

    response = await customer.post("/rides", json=booking)

    assert response.json() == {
        "code": "fare_changed",
        "message": "The fare is now Rs 1,250. Check it and book again.",
    }


async def test_ride_keeps_the_rule_that_priced_it(driver, create_ride, set_flat_bike_fare):
    ride = await create_ride("in_progress")
    await set_flat_bike_fare(1250)

    completed_ride = get_json(await post_ride_action(driver, ride, "complete"))

    assert completed_ride["finalFare"] == ride["fareEstimate"]


async def test_concurrent_bookings_with_one_client_id_create_one_ride(customer):
    booking = await build_booking(customer)

    responses = await asyncio.gather(*(customer.post("/rides", json=booking) for _ in range(3)))

    assert len({get_json(response)["id"] for response in responses}) == 1


async def test_concurrent_distinct_bookings_create_one_active_ride(customer):
    responses = await asyncio.gather(post_booking(customer), post_booking(customer))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize("status", ["completed", "cancelled", "no_driver"])
async def test_customer_can_book_after_a_ride_ends(customer, create_ride, status):
    await create_ride(status)

    assert (await book_ride(customer))["status"] == "requested"


async def test_driver_may_call_is_remembered(customer, create_ride):
    await create_ride("cancelled", driverMayCall=True)

    assert (await book_ride(customer))["driverMayCall"]
