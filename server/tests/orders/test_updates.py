import pytest

from tests.support.orders import apply_actions, get_order, place_order, post_action


@pytest.fixture
def run_order_to_delivery(vendor, driver, order, run_tasks_after):
    async def _run_order_to_delivery():
        for user, actions in (
            (vendor, ["accept", "start-preparing", "ready"]),
            (driver, ["accept-delivery", "pick-up", "deliver"]),
        ):
            for action in actions:
                await apply_actions(user, order, action)
                await run_tasks_after(seconds=1)

    return _run_order_to_delivery


def list_push_titles(push_gateway, user, order):
    """Return the titles of the pushes about `order`, with N in place of its number."""
    number = str(order["number"])
    titles = [push.title for push in push_gateway.list_pushes(user.id)]
    return [title.replace(number, "N") for title in titles if number in title]


async def test_each_change_reaches_each_party_once_by_socket(
    customer, vendor, driver, run_order_to_delivery, socket_events
):
    await run_order_to_delivery()

    versions = [
        [view["version"] for view in socket_events.list_payloads(user, "order:update")]
        for user in (customer, vendor, driver)
    ]

    assert versions == [[2, 3, 4, 5, 6, 7], [2, 3, 4, 5, 6, 7], [5, 6, 7]]


async def test_customer_gets_one_push_per_status(
    customer, order, run_order_to_delivery, push_gateway
):
    await run_order_to_delivery()

    assert list_push_titles(push_gateway, customer, order) == [
        "Order N was accepted",
        "Order N is being prepared",
        "Order N is ready",
        "Order N is on the way",
        "Order N was delivered",
    ]


async def test_vendor_gets_the_changes_of_others_in_their_language(
    vendor, order, run_order_to_delivery, push_gateway
):
    await vendor.patch("/users/me", json={"locale": "ps"})

    await run_order_to_delivery()

    assert list_push_titles(push_gateway, vendor, order) == [
        "نوی آرډر N",
        "آرډر N په لاره دی",
        "آرډر N ورسېدو",
    ]


async def test_waiting_courier_gets_a_push_at_ready(
    vendor, driver, order, run_tasks_after, push_gateway
):
    await post_action(vendor, order, "accept", preparationMin=5)
    await apply_actions(driver, order, "accept-delivery")

    await apply_actions(vendor, order, "ready")
    await run_tasks_after(seconds=1)

    assert list_push_titles(push_gateway, driver, order) == ["Order N is ready"]


async def test_event_equals_the_response_for_that_party(
    vendor, driver, picked_up_order, socket_events
):
    await apply_actions(driver, picked_up_order, "deliver")

    expected = await get_order(vendor, picked_up_order)
    assert socket_events.list_payloads(vendor, "order:update") == [expected]


async def test_former_courier_gets_no_event(vendor, driver, assigned_order, socket_events):
    await post_action(driver, assigned_order, "withdraw")

    await apply_actions(vendor, assigned_order, "self-deliver", "pick-up")

    assert socket_events.list_payloads(driver, "order:update") == []


async def test_event_arrives_without_joining_a_room(customer, create_vendor, connect_socket):
    socket = await connect_socket(customer.token)

    order = await place_order(customer, await create_vendor())

    assert await socket.wait_for_event("order:update") == order


async def test_customer_who_was_offline_refetches_ready(customer, accepted_order, ready_order):
    refetched = await get_order(customer, accepted_order)

    assert (refetched["status"], refetched["version"]) == ("ready", accepted_order["version"] + 1)
