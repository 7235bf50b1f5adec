from uuid import uuid4

import pytest

from tests.support.admin import list_audit_details
from tests.support.orders import get_order, place_order, post_action
from tests.support.responses import get_error_code, get_items, get_json
from tests.support.rides import apply_ride_actions, list_notification_titles

REASON = {"reason": "Road closed"}


async def test_overdue_job_is_listed_first(admin, accepted_order, create_ride, clock):
    clock.advance_time(hours=2)
    ride = await create_ride()

    jobs = get_items(await admin.get("/admin/jobs/live"))

    expected = [(accepted_order["id"], True), (ride["id"], False)]
    assert [(job["id"], job["isOverdue"]) for job in jobs] == expected


async def test_pages_hold_each_live_job_once(admin, customer, vendor, create_ride):
    await create_ride("completed")
    jobs = [await create_ride(), *[await place_order(customer, vendor) for _ in range(2)]]

    page = get_json(await admin.get("/admin/jobs/live", params={"limit": 2}))
    next_items = get_items(
        await admin.get("/admin/jobs/live", params={"cursor": page["nextCursor"]})
    )

    assert sorted(job["id"] for job in page["items"] + next_items) == sorted(
        job["id"] for job in jobs
    )


async def test_cancellations_after_pickup_are_listed_with_their_reasons(
    admin, driver, picked_up_order, create_ride, clock
):
    await post_action(driver, picked_up_order, "cancel", reason="Nobody home")
    clock.advance_time(seconds=1)
    await create_ride("cancelled")
    await apply_ride_actions(driver, await create_ride("in_progress"), "driver-cancel")

    jobs = get_items(await admin.get("/admin/jobs/cancelled"))

    assert [job["endReason"] for job in jobs] == ["Flat tyre", "Nobody home"]


async def test_cancellation_of_a_previous_day_is_not_listed(admin, driver, create_ride, clock):
    await apply_ride_actions(driver, await create_ride("in_progress"), "driver-cancel")
    clock.advance_time(days=1)

    assert get_items(await admin.get("/admin/jobs/cancelled")) == []


async def test_ride_detail_has_the_phone_of_each_party(admin, customer, driver, create_ride):
    ride = await create_ride("accepted", driverMayCall=False)

    detail = get_json(await admin.get(f"/admin/rides/{ride['id']}"))

    assert (detail["customer"]["phone"], detail["driver"]["phone"]) == (
        customer.phone,
        driver.phone,
    )


async def test_order_detail_has_the_phone_of_each_party(
    admin, customer, vendor, driver, assigned_order
):
    detail = get_json(await admin.get(f"/admin/orders/{assigned_order['id']}"))

    phones = [detail[party]["phone"] for party in ("customer", "vendor", "driver")]
    assert phones == [customer.phone, vendor.phone, driver.phone]


async def test_ride_cancellation_notifies_the_customer(admin, customer, create_ride):
    ride = await create_ride("in_progress")

    await admin.post(f"/admin/rides/{ride['id']}/cancel", json=REASON)

    assert "Rawan support cancelled the ride" in await list_notification_titles(customer)


async def test_order_cancellation_reaches_the_customer(admin, customer, picked_up_order):
    await admin.post(f"/admin/orders/{picked_up_order['id']}/cancel", json=REASON)

    assert (await get_order(customer, picked_up_order))["endCause"] == "cancelled_by_admin"


async def test_repeated_cancellation_is_audited_once(admin, create_ride):
    ride = await create_ride()

    for _ in range(2):
        await admin.post(f"/admin/rides/{ride['id']}/cancel", json=REASON)

    assert await list_audit_details(admin, "cancel_ride") == ["Road closed"]


@pytest.mark.parametrize("collection", ["rides", "orders", "users"])
async def test_unknown_id_is_not_found(admin, collection):
    assert get_error_code(await admin.get(f"/admin/{collection}/{uuid4()}")) == "not_found"
