from datetime import datetime, timedelta

import pytest

from tests.support.admin import create_report, get_overview, request_deletion
from tests.support.restaurants import post_application


async def test_driver_with_a_stale_location_is_not_counted(admin, create_driver, clock):
    await create_driver()
    clock.advance_time(minutes=3)
    await create_driver()
    await create_driver(online=False)

    assert (await get_overview(admin))["onlineDriverCount"] == 1


async def test_only_completed_rides_add_to_the_amount(admin, create_ride):
    ride = await create_ride("completed")
    await create_ride("cancelled")

    expected = {"count": 2, "completedCount": 1, "completedAmount": ride["finalFare"]}
    assert (await get_overview(admin))["ridesToday"] == expected


@pytest.mark.usefixtures("delivered_order")
@pytest.mark.parametrize(("hours_after_noon", "expected_amount"), [(11, 700), (12, 0)])
async def test_day_ends_at_local_midnight(admin, clock, hours_after_noon, expected_amount):
    clock.advance_time(hours=hours_after_noon)

    assert (await get_overview(admin))["ordersToday"]["completedAmount"] == expected_amount


@pytest.mark.usefixtures("accepted_order")
async def test_overdue_jobs_are_counted_among_live_jobs(admin, create_ride, clock):
    clock.advance_time(hours=2)
    await create_ride()

    overview = await get_overview(admin)

    assert (overview["liveJobCount"], overview["overdueJobCount"]) == (2, 1)


async def test_each_queue_counts_its_pending_entries(admin, applicant, customer):
    await post_application(customer)
    await create_report(customer, "user", applicant.id)

    overview = await get_overview(admin)

    queue_names = ("driverApplications", "restaurantApplications", "reports")
    assert [overview[name]["count"] for name in queue_names] == [1, 1, 1]


async def test_next_due_date_is_that_of_the_oldest_request(admin, customer, other_user, clock):
    await request_deletion(customer)
    clock.advance_time(days=9)
    await request_deletion(other_user)

    due_at = datetime.fromisoformat((await get_overview(admin))["nextDeletionDueAt"])

    assert due_at - clock.now == timedelta(days=21)
