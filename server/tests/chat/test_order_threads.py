import pytest

from tests.support.chat import list_message_texts, post_message, send_message
from tests.support.orders import apply_actions, post_action
from tests.support.responses import get_error_code, get_json


@pytest.fixture
def subject(order):
    return {"type": "order", "id": order["id"]}


async def test_courier_receives_the_customers_message(customer, driver, assigned_order, subject):
    message = await send_message(customer, subject=subject, text="Green gate")

    assert await list_message_texts(driver, message["threadId"]) == ["Green gate"]


async def test_header_has_the_order_total(driver, assigned_order, subject):
    header = get_json(await driver.get("/threads/lookup", params=subject))

    assert header["subject"]["price"] == assigned_order["total"]


async def test_order_without_a_courier_has_no_thread(customer, subject):
    assert get_error_code(await post_message(customer, subject=subject)) == "no_counterpart"


async def test_vendor_is_not_in_the_couriers_thread(vendor, assigned_order, subject):
    assert get_error_code(await vendor.get("/threads/lookup", params=subject)) == "not_found"


async def test_delivering_vendor_is_the_counterpart(customer, vendor, accepted_order, subject):
    await apply_actions(vendor, accepted_order, "self-deliver")

    header = get_json(await customer.get("/threads/lookup", params=subject))

    assert header["counterpart"]["id"] == str(vendor.id)


async def test_thread_is_read_only_after_the_courier_withdraws(
    customer, driver, assigned_order, subject
):
    message = await send_message(customer, subject=subject)

    await post_action(driver, assigned_order, "withdraw")

    assert get_json(await customer.get(f"/threads/{message['threadId']}"))["isReadOnly"]


async def test_header_of_a_delivered_order_is_read_only(customer, delivered_order, subject):
    assert get_json(await customer.get("/threads/lookup", params=subject))["isReadOnly"]


async def test_delivered_order_accepts_no_first_message(customer, delivered_order, subject):
    assert get_error_code(await post_message(customer, subject=subject)) == "thread_read_only"
