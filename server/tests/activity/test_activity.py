import pytest

from rawan.activity import recent_places
from tests.support.drivers import QISSA_KHWANI
from tests.support.orders import deliver_as_vendor, place_order
from tests.support.responses import get_items, get_json
from tests.support.restaurants import SADDAR


@pytest.fixture
async def ended_jobs(customer, vendor, create_ride, clock):
    """An order, a ride and another order, newest first."""
    first_order = await deliver_as_vendor(vendor, await place_order(customer, vendor))
    clock.advance_time(seconds=1)
    ride = await create_ride("completed")
    clock.advance_time(seconds=1)
    second_order = await deliver_as_vendor(vendor, await place_order(customer, vendor))
    return [second_order, ride, first_order]


async def test_active_list_holds_a_ride_and_an_order(customer, order, create_ride, clock):
    clock.advance_time(seconds=1)
    ride = await create_ride()

    items = get_items(await customer.get("/activity/active"))

    assert [(item["type"], item["title"], item["amount"]) for item in items] == [
        ("ride", QISSA_KHWANI["label"], ride["fareEstimate"]),
        ("order", "Dera Kabab House", 700),
    ]


async def test_active_list_omits_ended_jobs(customer, ended_jobs):
    assert get_items(await customer.get("/activity/active")) == []


async def test_history_omits_active_jobs(customer, order, create_ride):
    await create_ride()

    assert get_items(await customer.get("/activity")) == []


async def test_history_names_both_stops_of_each_job(customer, ended_jobs):
    order, ride, _ = get_items(await customer.get("/activity"))

    assert (order["title"], order["addressLabel"]) == ("Dera Kabab House", SADDAR["label"])
    assert (ride["pickupLabel"], ride["title"]) == (
        ended_jobs[1]["pickup"]["label"],
        QISSA_KHWANI["label"],
    )


async def test_history_pages_through_rides_and_orders_newest_first(customer, ended_jobs):
    first_page = get_json(await customer.get("/activity", params={"limit": 2}))

    response = await customer.get("/activity", params={"cursor": first_page["nextCursor"]})

    ids = [item["id"] for item in first_page["items"] + get_items(response)]
    assert ids == [job["id"] for job in ended_jobs]


@pytest.mark.parametrize("path", ["/activity", "/activity/recent-places"])
async def test_jobs_are_listed_only_for_their_customer(vendor, driver, ended_jobs, path):
    assert [get_items(await user.get(path)) for user in (vendor, driver)] == [[], []]


async def test_recent_places_list_each_destination_once(customer, ended_jobs):
    places = get_items(await customer.get("/activity/recent-places"))

    assert places == [SADDAR, {**QISSA_KHWANI, "note": ""}]


async def test_recent_places_have_a_limit(customer, ended_jobs, monkeypatch):
    monkeypatch.setattr(recent_places, "MAX_RECENT_PLACES", 1)

    assert get_items(await customer.get("/activity/recent-places")) == [SADDAR]
