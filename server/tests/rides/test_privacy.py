import pytest
from sqlmodel import func, select

from rawan.dispatch.models import Offer
from rawan.drivers.models import DriverLocation
from rawan.rides.models import RideSample
from rawan.runtime.transaction import open_transaction
from tests.support.drivers import SADDAR, get_offer
from tests.support.rides import apply_ride_actions, get_ride

HOME = {**SADDAR, "note": "Green gate"}


async def count_rows(runtime, table):
    async with open_transaction(runtime) as transaction:
        return await transaction.session.scalar(select(func.count()).select_from(table))


@pytest.mark.parametrize(
    ("status", "driver_may_call", "expected"),
    [("accepted", False, False), ("accepted", True, True), ("completed", True, False)],
)
async def test_driver_sees_the_customers_phone_by_consent_during_the_ride(
    customer, driver, create_ride, status, driver_may_call, expected
):
    ride = await create_ride(status, driverMayCall=driver_may_call)

    assert (customer.phone in str(await get_ride(driver, ride))) == expected


@pytest.mark.parametrize(("status", "expected"), [("accepted", True), ("completed", False)])
async def test_customer_sees_the_drivers_phone_during_the_ride(
    driver, create_ride, status, expected
):
    assert (driver.phone in str(await create_ride(status))) == expected


@pytest.mark.parametrize(
    ("status", "expected"), [("requested", False), ("accepted", True), ("completed", False)]
)
async def test_customer_sees_the_drivers_position_during_the_ride(create_ride, status, expected):
    assert ((await create_ride(status))["driverLocation"] is not None) == expected


@pytest.mark.parametrize("status", ["requested", "completed", "cancelled"])
async def test_no_location_is_emitted_outside_a_job(
    customer, driver, create_ride, send_location, socket_events, status
):
    await create_ride(status)

    await send_location(driver, SADDAR)

    assert socket_events.list_payloads(customer, "driver:location") == []


async def test_offer_omits_the_landmark_note(driver, create_ride):
    await create_ride(pickup=HOME)

    assert (await get_offer(driver))["pickup"]["note"] == ""


@pytest.mark.parametrize(
    ("status", "expected"),
    [("accepted", HOME), ("completed", {**HOME, "lat": 34.0, "lng": 71.54, "note": ""})],
)
async def test_driver_sees_the_exact_pickup_during_the_ride(driver, create_ride, status, expected):
    ride = await create_ride(status, pickup=HOME)

    assert (await get_ride(driver, ride))["pickup"] == expected


@pytest.mark.parametrize(("actions", "expected"), [((), 1), (("complete",), 0)])
async def test_location_data_is_retained_only_for_an_active_ride(
    runtime, driver, create_ride, send_location, run_tasks_after, actions, expected
):
    ride = await create_ride("in_progress")
    await send_location(driver, SADDAR)
    await apply_ride_actions(driver, ride, *actions)

    await run_tasks_after(days=1)

    row_counts = {await count_rows(runtime, table) for table in (RideSample, Offer, DriverLocation)}
    assert row_counts == {expected}
