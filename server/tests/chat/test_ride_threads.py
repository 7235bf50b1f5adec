import asyncio

import pytest

from tests.support.chat import list_message_texts, post_message, send_message
from tests.support.responses import get_error_code, get_json
from tests.support.rides import apply_ride_actions


@pytest.fixture
async def ride(create_ride):
    return await create_ride("accepted")


@pytest.fixture
def subject(ride):
    return {"type": "ride", "id": ride["id"]}


@pytest.fixture
async def message(customer, subject):
    return await send_message(customer, subject=subject)


@pytest.fixture
async def second_driver(driver, create_driver, ride, message):
    """A driver who accepted after the first one received `message` and cancelled."""
    replacement = await create_driver(name="Imran Khattak")
    await apply_ride_actions(driver, ride, "driver-cancel")
    await apply_ride_actions(replacement, ride, "accept")
    return replacement


async def test_header_describes_the_ride(driver, ride, subject):
    assert get_json(await driver.get("/threads/lookup", params=subject))["subject"] == {
        **subject,
        "title": ride["dropoff"]["label"],
        "price": ride["fareEstimate"],
        "thumbnailUrl": None,
        "listingType": None,
        "listingStatus": None,
    }


async def test_concurrent_first_messages_share_one_thread(customer, driver, subject):
    first, second = await asyncio.gather(
        send_message(customer, subject=subject), send_message(driver, subject=subject)
    )

    assert first["threadId"] == second["threadId"]


async def test_ride_without_a_driver_has_no_thread(customer, create_ride):
    ride = await create_ride("requested")

    response = await post_message(customer, subject={"type": "ride", "id": ride["id"]})

    assert get_error_code(response) == "no_counterpart"


async def test_third_user_cannot_look_up_the_thread(other_user, subject, message):
    assert get_error_code(await other_user.get("/threads/lookup", params=subject)) == "not_found"


async def test_third_user_cannot_send_to_the_ride(other_user, subject):
    assert get_error_code(await post_message(other_user, subject=subject)) == "not_found"


async def test_thread_is_read_only_after_the_ride_ends(customer, driver, ride, subject, message):
    await apply_ride_actions(customer, ride, "cancel")

    assert get_error_code(await post_message(driver, subject=subject)) == "thread_read_only"


async def test_retry_after_the_ride_ends_returns_the_message(customer, ride, subject, message):
    await apply_ride_actions(customer, ride, "cancel")

    assert await send_message(customer, subject=subject, clientId=message["clientId"]) == message


async def test_second_driver_starts_with_an_empty_thread(customer, second_driver, subject):
    new_message = await send_message(customer, subject=subject, text="At the gate")

    assert await list_message_texts(second_driver, new_message["threadId"]) == ["At the gate"]


async def test_second_driver_cannot_read_the_first_thread(second_driver, message):
    response = await second_driver.get(f"/threads/{message['threadId']}/messages")

    assert get_error_code(response) == "not_found"


async def test_first_driver_receives_no_further_message(
    customer, driver, second_driver, subject, socket_events
):
    socket_events.clear_events()

    await send_message(customer, subject=subject)

    assert socket_events.list_payloads(driver, "message:new") == []


async def test_first_thread_is_read_only_after_the_driver_changes(driver, second_driver, subject):
    assert get_error_code(await post_message(driver, subject=subject)) == "thread_read_only"
