from datetime import datetime
from uuid import uuid4

import pytest

from rawan.dispatch.models import Earning
from rawan.dispatch.schemas import JobType
from rawan.runtime.transaction import open_transaction
from tests.support.responses import get_items, get_json


@pytest.fixture
def create_earning(runtime, driver):
    async def _create_earning(amount, timestamp, job_type=JobType.RIDE):
        earning = Earning(
            driver_id=driver.id,
            job_type=job_type,
            job_id=uuid4(),
            amount=amount,
            label="Saddar Bazaar",
            distance_km=3,
            at=datetime.fromisoformat(timestamp),
        )
        async with open_transaction(runtime) as transaction:
            transaction.session.add(earning)

    return _create_earning


async def get_summary(driver):
    return get_json(await driver.get("/drivers/me/earnings/summary"))


async def test_today_starts_at_local_midnight(driver, create_earning, clock):
    await create_earning(130, "2027-01-06T18:30Z")
    await create_earning(200, "2027-01-06T19:30Z")

    clock.now = datetime.fromisoformat("2027-01-06T20:00Z")

    assert (await get_summary(driver))["today"]["amount"] == 200


async def test_week_starts_on_monday(driver, create_earning):
    await create_earning(500, "2027-01-03T23:59+05:00")
    await create_earning(130, "2027-01-04T00:00+05:00")

    summary = await get_summary(driver)

    assert [day["amount"] for day in summary["days"]] == [130, 0, 0, 0, 0, 0, 0]


async def test_week_counts_rides_and_deliveries(driver, create_earning):
    await create_earning(130, "2027-01-04T09:00Z")
    await create_earning(200, "2027-01-05T09:00Z")
    await create_earning(100, "2027-01-05T10:00Z", JobType.DELIVERY)

    summary = await get_summary(driver)

    assert summary["week"] == {"amount": 430, "rideCount": 2, "deliveryCount": 1}


async def test_list_is_paged_newest_first(driver, create_earning):
    for day in (1, 2, 3):
        await create_earning(day * 100, f"2027-01-0{day}T09:00Z")

    page = get_json(await driver.get("/drivers/me/earnings", params={"limit": 2}))
    response = await driver.get("/drivers/me/earnings", params={"cursor": page["nextCursor"]})

    assert [item["amount"] for item in page["items"] + get_items(response)] == [300, 200, 100]


async def test_list_omits_other_drivers_earnings(other_user, create_earning):
    await create_earning(130, "2027-01-04T09:00Z")

    assert get_items(await other_user.get("/drivers/me/earnings")) == []
