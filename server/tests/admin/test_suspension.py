import pytest

from tests.support.admin import post_suspension, suspend_user
from tests.support.orders import apply_actions, get_order
from tests.support.responses import get_error_code, get_json
from tests.support.rides import get_ride, get_ride_status
from tests.support.waiting import wait_until


async def test_admin_cannot_suspend_their_own_account(admin):
    assert get_error_code(await post_suspension(admin, admin)) == "self_suspension"


async def test_detail_shows_the_reason(admin, customer):
    assert (await suspend_user(admin, customer))["suspensionReason"] == "Threatened a customer"


async def test_session_stays_revoked_after_reinstatement(admin, customer):
    await suspend_user(admin, customer)

    get_json(await admin.post(f"/admin/users/{customer.id}/reinstate"))

    assert get_error_code(await customer.get("/users/me")) == "unauthorized"


async def test_suspended_user_cannot_sign_in(admin, customer, anonymous, sms_gateway):
    await suspend_user(admin, customer)
    await anonymous.post("/auth/code", json={"phone": customer.phone})
    body = {"phone": customer.phone, "code": sms_gateway.find_last_code(customer.phone)}

    assert get_error_code(await anonymous.post("/auth/verify", json=body)) == "account_suspended"


async def test_sockets_are_closed(admin, customer, connect_socket):
    socket = await connect_socket(customer.token)
    reasons = []
    socket.on("disconnect", reasons.append)

    await suspend_user(admin, customer)

    await wait_until(lambda: reasons)
    assert reasons == ["server disconnect"]


async def test_both_decisions_are_sent_by_sms(admin, customer, sms_gateway):
    await suspend_user(admin, customer)

    await admin.post(f"/admin/users/{customer.id}/reinstate")

    assert [message.text for message in sms_gateway.messages] == [
        "Your Rawan account is suspended. Reason: Threatened a customer",
        "Your Rawan account is active again.",
    ]


async def test_driver_is_set_offline(admin, driver):
    await suspend_user(admin, driver)

    assert get_json(await admin.get(f"/admin/drivers/{driver.id}"))["online"] is False


async def test_restaurant_is_closed(admin, vendor):
    await suspend_user(admin, vendor)

    assert not get_json(await admin.get(f"/admin/restaurants/{vendor.restaurant_id}"))["isOpen"]


@pytest.mark.parametrize(
    ("status", "expected_status"), [("arriving", "requested"), ("in_progress", "cancelled")]
)
async def test_ride_of_a_suspended_driver_is_reassigned_or_cancelled(
    admin, customer, driver, create_ride, status, expected_status
):
    ride = await create_ride(status)

    await suspend_user(admin, driver)

    assert await get_ride_status(customer, ride) == expected_status


@pytest.mark.parametrize(
    ("status", "expected_status"), [("arriving", "cancelled"), ("in_progress", "in_progress")]
)
async def test_ride_of_a_suspended_customer_continues_only_after_pickup(
    admin, customer, driver, create_ride, status, expected_status
):
    ride = await create_ride(status)

    await suspend_user(admin, customer)

    assert await get_ride_status(driver, ride) == expected_status


async def test_customer_does_not_see_the_suspension_reason(admin, customer, driver, create_ride):
    ride = await create_ride("in_progress")

    await suspend_user(admin, driver)

    reason = (await get_ride(customer, ride))["cancelReason"]
    assert reason == "Someone on this booking is no longer available."


async def test_courier_is_replaced_before_pickup(admin, customer, driver, assigned_order):
    await suspend_user(admin, driver)

    order = await get_order(customer, assigned_order)
    assert (order["status"], order["courierId"]) == ("ready", None)


async def test_order_with_a_suspended_courier_is_cancelled_after_pickup(
    admin, customer, driver, picked_up_order
):
    await suspend_user(admin, driver)

    assert (await get_order(customer, picked_up_order))["status"] == "cancelled"


@pytest.mark.parametrize(
    "actions", [(), ("accept",), ("accept", "self-deliver", "ready", "pick-up")]
)
async def test_order_that_needs_the_vendor_is_cancelled(admin, customer, vendor, order, actions):
    await apply_actions(vendor, order, *actions)

    await suspend_user(admin, vendor)

    assert (await get_order(customer, order))["status"] == "cancelled"


async def test_courier_finishes_the_order_of_a_suspended_vendor(
    admin, driver, vendor, picked_up_order
):
    await suspend_user(admin, vendor)

    assert (await apply_actions(driver, picked_up_order, "deliver"))["status"] == "delivered"


@pytest.mark.parametrize(
    ("actions", "expected_status"), [((), "cancelled"), (("accept",), "accepted")]
)
async def test_order_of_a_suspended_customer_continues_only_once_accepted(
    admin, customer, vendor, order, actions, expected_status
):
    await apply_actions(vendor, order, *actions)

    await suspend_user(admin, customer)

    assert (await get_order(vendor, order))["status"] == expected_status
