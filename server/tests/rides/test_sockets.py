import pytest

from tests.support.drivers import QISSA_KHWANI, build_location_batch
from tests.support.rides import apply_ride_actions, get_ride

TIME = "2027-01-06T07:00:00Z"
SAMPLE = {"lat": 33.9985, "lng": 71.544, "accuracyM": 5, "recordedAt": TIME}


def build_room(ride):
    return {"type": "ride", "id": ride["id"]}


async def test_driver_receives_the_offer(driver, connect_socket, create_ride):
    socket = await connect_socket(driver.token)

    ride = await create_ride()

    assert (await socket.wait_for_event("ride:offer"))["jobId"] == ride["id"]


async def test_customer_in_the_room_receives_the_drivers_location(
    customer, driver, connect_socket, create_ride, clock
):
    customer_socket = await connect_socket(customer.token)
    driver_socket = await connect_socket(driver.token)
    ride = await create_ride("accepted")
    await customer_socket.call("room:join", build_room(ride))

    batch = build_location_batch([(QISSA_KHWANI, clock.now)], clock.now)
    await driver_socket.call("driver:location", batch)

    assert (await customer_socket.wait_for_event("driver:location"))["lat"] == QISSA_KHWANI["lat"]


async def test_third_user_cannot_join_the_room(other_user, connect_socket, create_ride):
    socket = await connect_socket(other_user.token)
    ride = await create_ride("accepted")

    assert (await socket.call("room:join", build_room(ride)))["code"] == "not_found"


async def test_driver_who_cancelled_cannot_join_the_room(driver, connect_socket, create_ride):
    socket = await connect_socket(driver.token)
    ride = await create_ride("accepted")
    await apply_ride_actions(driver, ride, "driver-cancel")

    assert (await socket.call("room:join", build_room(ride)))["code"] == "not_found"


async def test_customer_cannot_send_a_driver_location(customer, connect_socket):
    socket = await connect_socket(customer.token)

    error = await socket.call("driver:location", {"samples": [SAMPLE], "sentAt": TIME})

    assert error["code"] == "driver_not_approved"


@pytest.mark.parametrize(
    "payload",
    [
        None,
        "text",
        [SAMPLE],
        {"samples": [SAMPLE]},
        {"samples": [], "sentAt": TIME},
        {"samples": [SAMPLE] * 201, "sentAt": TIME},
        {"samples": [{**SAMPLE, "lat": 91}], "sentAt": TIME},
        {"samples": [{**SAMPLE, "lng": "NaN"}], "sentAt": TIME},
        {"samples": [{**SAMPLE, "accuracyM": -1}], "sentAt": TIME},
        {"samples": [{**SAMPLE, "recordedAt": "0001-01-01T00:00:00+05:00"}], "sentAt": TIME},
    ],
)
async def test_malformed_location_fails_and_changes_nothing(
    customer, driver, connect_socket, create_ride, payload
):
    socket = await connect_socket(driver.token)
    ride = await create_ride("accepted")

    error = await socket.call("driver:location", payload)

    assert error["code"] == "validation_failed"
    assert await get_ride(customer, ride) == ride
