import pytest

from tests.support.orders import apply_actions, get_order, place_order, post_action
from tests.support.responses import get_error_code, get_items

VENDOR_ACTIONS = ["accept", "reject", "start-preparing", "ready", "self-deliver"]
COURIER_ACTIONS = ["withdraw", "pick-up", "deliver"]


@pytest.fixture
async def order_with_phone(customer, vendor, driver):
    order = await place_order(customer, vendor, driverMayCall=True)
    await apply_actions(vendor, order, "accept", "ready")
    return await apply_actions(driver, order, "accept-delivery")


async def list_error_codes(user, order, actions):
    return {get_error_code(await post_action(user, order, name, reason="No")) for name in actions}


async def test_third_user_cannot_read_an_order(other_user, order):
    assert get_error_code(await other_user.get(f"/orders/{order['id']}")) == "not_found"


async def test_third_user_cannot_join_the_room(customer, other_user, create_vendor, connect_socket):
    socket = await connect_socket(other_user.token)
    order = await place_order(customer, await create_vendor())

    error = await socket.call("room:join", {"type": "order", "id": order["id"]})

    assert error["code"] == "not_found"


async def test_other_vendor_cannot_change_an_order(create_vendor, order):
    actions = [*VENDOR_ACTIONS, *COURIER_ACTIONS, "accept-delivery", "decline-delivery", "cancel"]

    assert await list_error_codes(await create_vendor(), order, actions) == {"not_found"}


async def test_other_vendor_has_an_empty_board(create_vendor, order):
    other_vendor = await create_vendor()

    assert get_items(await other_vendor.get("/orders/board")) == []


async def test_customer_cannot_act_for_the_vendor_or_courier(customer, assigned_order):
    actions = VENDOR_ACTIONS + COURIER_ACTIONS

    assert await list_error_codes(customer, assigned_order, actions) == {"forbidden"}


async def test_vendor_cannot_act_for_the_courier(vendor, assigned_order):
    assert await list_error_codes(vendor, assigned_order, COURIER_ACTIONS) == {"forbidden"}


async def test_former_courier_cannot_read_the_order(driver, assigned_order):
    await post_action(driver, assigned_order, "withdraw")

    assert get_error_code(await driver.get(f"/orders/{assigned_order['id']}")) == "not_found"


async def test_customer_phone_is_hidden_by_default(assigned_order):
    assert assigned_order["customer"]["phone"] is None


async def test_allowed_customer_phone_goes_only_to_the_courier(customer, vendor, order_with_phone):
    views = [order_with_phone, await get_order(vendor, order_with_phone)]

    assert [view["customer"]["phone"] for view in views] == [customer.phone, None]


async def test_customer_sees_the_courier_phone_while_active(customer, driver, assigned_order):
    assert (await get_order(customer, assigned_order))["courier"]["phone"] == driver.phone


async def test_phones_are_hidden_after_delivery(driver, order_with_phone):
    view = await apply_actions(driver, order_with_phone, "pick-up", "deliver")

    assert (view["customer"]["phone"], view["courier"]["phone"]) == (None, None)


async def test_only_the_customer_keeps_the_address(customer, vendor, driver, delivered_order):
    views = [await get_order(user, delivered_order) for user in (customer, vendor, driver)]

    assert [bool(view["address"] or view["trip"]) for view in views] == [True, False, False]


async def test_only_the_customer_sees_the_courier_position(customer, vendor, picked_up_order):
    views = [await get_order(user, picked_up_order) for user in (customer, vendor)]

    assert [view["courierLocation"] is not None for view in views] == [True, False]
