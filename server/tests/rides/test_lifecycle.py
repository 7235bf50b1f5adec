import asyncio

import pytest

from rawan.rides.models import RideStatus
from tests.support.drivers import get_assignment, get_driver_profile
from tests.support.responses import get_error_code, get_items
from tests.support.rides import (
    apply_ride_actions,
    book_ride,
    get_ride,
    list_notification_titles,
    post_ride_action,
)

# The party that may take each action, and the statuses that allow it before any deadline.
ACTION_RULES = {
    "accept": ("driver", {"requested", "accepted", "arriving", "in_progress"}),
    "decline": ("driver", {"requested"}),
    "arrive": ("driver", {"accepted", "arriving"}),
    "start": ("driver", {"arriving"}),
    "complete": ("driver", {"in_progress"}),
    "driver-cancel": ("driver", {"accepted", "arriving", "in_progress"}),
    "no-show": ("driver", set()),
    "cancel": ("customer", {"requested", "accepted", "arriving"}),
    "close-overdue": ("customer", set()),
    "rate": ("customer", {"completed"}),
}


async def test_customer_receives_each_status_with_a_higher_version(
    customer, socket_events, create_ride
):
    await create_ride("completed")

    updates = socket_events.list_payloads(customer, "ride:update")
    assert [(update["status"], update["version"]) for update in updates] == [
        ("requested", 1),
        ("accepted", 2),
        ("arriving", 3),
        ("in_progress", 4),
        ("completed", 5),
    ]


async def test_each_driver_action_notifies_the_customer(customer, socket_events, create_ride):
    await create_ride("completed")

    notifications = socket_events.list_payloads(customer, "notification:new")
    assert [notification["title"] for notification in notifications] == [
        "Your driver is on the way",
        "Your driver is arriving",
        "Your ride has started",
        "You have arrived",
    ]


async def test_notification_uses_the_language_of_its_recipient(create_user, driver, socket_events):
    customer = await create_user(locale="ps")
    ride = await book_ride(customer)

    await apply_ride_actions(driver, ride, "accept")

    [notification] = socket_events.list_payloads(customer, "notification:new")
    assert notification["title"] == "ستاسو ډرایور په لاره دی"


async def test_repeated_accept_notifies_once(customer, driver, create_ride):
    ride = await create_ride("accepted")

    await apply_ride_actions(driver, ride, "accept")

    assert await list_notification_titles(customer) == ["Your driver is on the way"]


async def test_completion_frees_the_driver(driver, create_ride):
    await create_ride("completed")

    assert await get_assignment(driver) == {"online": True, "offer": None, "job": None}


async def test_concurrent_completions_record_one_earning_of_the_whole_fare(driver, create_ride):
    ride = await create_ride("in_progress")

    await asyncio.gather(*(post_ride_action(driver, ride, "complete") for _ in range(3)))

    [earning] = get_items(await driver.get("/drivers/me/earnings"))
    assert (earning["amount"], earning["label"]) == (ride["fareEstimate"], "Qissa Khwani Bazaar")


@pytest.mark.parametrize("status", RideStatus)
async def test_illegal_actions_fail_and_change_nothing(customer, driver, create_ride, status):
    ride = await create_ride(status)
    users = {"customer": customer, "driver": driver}

    status_codes = {
        action: (await post_ride_action(users[party], ride, action)).status_code
        for action, (party, allowed_statuses) in ACTION_RULES.items()
        if status not in allowed_statuses
    }

    assert set(status_codes.values()) <= {404, 409}, status_codes
    assert await get_ride(customer, ride) == ride


@pytest.mark.parametrize("status", RideStatus)
async def test_actions_of_the_other_party_fail_and_change_nothing(
    customer, driver, create_ride, status
):
    ride = await create_ride(status)
    other_parties = {"customer": driver, "driver": customer}

    error_codes = {
        get_error_code(await post_ride_action(other_parties[party], ride, action))
        for action, (party, _) in ACTION_RULES.items()
    }

    assert error_codes <= {"forbidden", "not_found"}
    assert await get_ride(customer, ride) == ride


@pytest.mark.parametrize("status", ["requested", "arriving"])
async def test_ride_does_not_exist_for_a_third_user(create_driver, create_ride, status):
    ride = await create_ride(status)
    third_user = await create_driver()

    responses = [await post_ride_action(third_user, ride, action) for action in ACTION_RULES]
    responses.append(await third_user.get(f"/rides/{ride['id']}"))

    assert {get_error_code(response) for response in responses} == {"not_found"}


async def test_unrated_driver_has_no_rating(create_ride):
    ride = await create_ride("accepted")

    assert ride["driver"]["rating"] is None


async def test_driver_rating_is_the_mean_of_the_rides(customer, driver, create_ride):
    for rating in (5, 4):
        await post_ride_action(customer, await create_ride("completed"), "rate", {"rating": rating})

    assert (await get_driver_profile(driver))["rating"] == 4.5


async def test_concurrent_ratings_count_once(customer, driver, create_ride):
    ride = await create_ride("completed")

    await asyncio.gather(*(post_ride_action(customer, ride, "rate") for _ in range(3)))

    assert (await get_driver_profile(driver))["ratingCount"] == 1


@pytest.mark.parametrize("rating", [0, 6, 4.5, True])
async def test_rating_must_be_an_integer_from_one_to_five(customer, create_ride, rating):
    ride = await create_ride("completed")

    response = await post_ride_action(customer, ride, "rate", {"rating": rating})

    assert get_error_code(response) == "validation_failed"
