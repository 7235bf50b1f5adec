import asyncio
from datetime import datetime, timedelta

import pytest

from rawan.accounts.errors import SmsUnavailableError
from tests.support.admin import DELETION_PATH, delete_account, post_completion, request_deletion
from tests.support.drivers import get_assignment, put_availability
from tests.support.orders import post_order
from tests.support.responses import get_error_code, get_items, get_json
from tests.support.restaurants import get_own_restaurant, put_open_state
from tests.support.rides import (
    build_booking,
    list_notification_titles,
    post_booking,
    post_ride_action,
)


async def count_successes(*requests):
    return sum(response.is_success for response in await asyncio.gather(*requests))


async def test_repeated_request_keeps_the_due_date(customer, clock):
    await request_deletion(customer)
    clock.advance_time(days=2)

    request = await request_deletion(customer)

    assert datetime.fromisoformat(request["dueAt"]) - clock.now == timedelta(days=28)


async def test_request_blocks_booking(customer):
    await request_deletion(customer)

    assert get_error_code(await post_booking(customer)) == "deletion_pending"


async def test_request_blocks_going_online(driver):
    await request_deletion(driver)

    assert get_error_code(await put_availability(driver, online=True)) == "deletion_pending"


async def test_request_blocks_opening_the_restaurant(vendor):
    await request_deletion(vendor)

    assert get_error_code(await put_open_state(vendor, True)) == "deletion_pending"


async def test_request_sets_the_driver_offline_and_withdraws_the_offer(driver, create_ride):
    await create_ride()

    await request_deletion(driver)

    assert await get_assignment(driver) == {"online": False, "offer": None, "job": None}


async def test_request_closes_the_restaurant(vendor):
    await request_deletion(vendor)

    assert not (await get_own_restaurant(vendor))["isOpen"]


async def test_withdrawal_restores_the_listings(seller, customer, listing):
    await request_deletion(seller)

    await seller.delete(DELETION_PATH)

    assert get_json(await customer.get(f"/listings/{listing['id']}"))["status"] == "active"


async def test_no_party_of_an_active_ride_can_request(customer, driver, create_ride):
    await create_ride("accepted")

    codes = {get_error_code(await user.put(DELETION_PATH)) for user in (customer, driver)}

    assert codes == {"deletion_active_job"}


@pytest.mark.usefixtures("assigned_order")
async def test_no_party_of_an_active_order_can_request(customer, vendor, driver):
    codes = {get_error_code(await user.put(DELETION_PATH)) for user in (customer, vendor, driver)}

    assert codes == {"deletion_active_job"}


@pytest.mark.usefixtures("order")
async def test_rejected_request_leaves_the_restaurant_open(vendor):
    await vendor.put(DELETION_PATH)

    assert (await get_own_restaurant(vendor))["isOpen"]


async def test_request_and_concurrent_booking_exclude_each_other(customer):
    booking = customer.post("/rides", json=await build_booking(customer))

    assert await count_successes(customer.put(DELETION_PATH), booking) == 1


async def test_request_and_concurrent_order_exclude_each_other(customer, vendor):
    assert await count_successes(vendor.put(DELETION_PATH), post_order(customer, vendor)) == 1


async def test_request_and_concurrent_acceptance_exclude_each_other(driver, create_ride):
    acceptance = post_ride_action(driver, await create_ride(), "accept")

    assert await count_successes(driver.put(DELETION_PATH), acceptance) == 1


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(21, 0), (22, 1), (23, 1)])
async def test_admins_are_reminded_once_from_day_23(
    admin, customer, run_tasks_after, elapsed_days, expected_count
):
    await request_deletion(customer)
    await run_tasks_after(days=elapsed_days)

    await run_tasks_after(days=1)

    expected_titles = ["A deletion request is due soon"] * expected_count
    assert await list_notification_titles(admin) == expected_titles


async def test_earliest_due_request_is_listed_first(admin, customer, other_user, clock):
    for user in (other_user, customer):
        await request_deletion(user)
        clock.advance_time(days=1)

    requests = get_items(await admin.get("/admin/deletion-requests"))

    assert [request["name"] for request in requests] == [other_user.name, customer.name]


async def test_withdrawn_request_cannot_be_completed(admin, customer):
    await request_deletion(customer)
    await customer.delete(DELETION_PATH)

    assert get_error_code(await post_completion(admin, customer)) == "deletion_not_requested"


async def test_completion_is_confirmed_by_sms(admin, customer, sms_gateway):
    await delete_account(admin, customer)

    assert [message.phone for message in sms_gateway.messages] == [customer.phone]


async def test_sms_outage_does_not_fail_the_completion(admin, customer, sms_gateway, monkeypatch):
    async def raise_outage(_phone, _text):
        raise SmsUnavailableError("a worker reported an SMTP outage")

    monkeypatch.setattr(sms_gateway, "send", raise_outage)
    await request_deletion(customer)

    assert (await post_completion(admin, customer)).is_success
