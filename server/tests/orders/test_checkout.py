import asyncio
from uuid import uuid4

import pytest

from tests.support.admin import request_deletion
from tests.support.orders import (
    build_line,
    build_order_body,
    get_order,
    list_order_notifications,
    place_order,
    post_order,
)
from tests.support.responses import get_error_code, get_items, get_json
from tests.support.restaurants import (
    HAYATABAD,
    add_menu_item,
    mark_unavailable,
    put_menu_item,
    put_open_state,
)


async def get_quote(customer, vendor, **overrides):
    body = build_order_body(vendor, **overrides)
    return get_json(await customer.post("/orders/quote", json=body))


async def get_problem_codes(customer, vendor, **overrides):
    """Return the distinct codes with which the quote and the order report a cart."""
    quote = await get_quote(customer, vendor, **overrides)
    response = await post_order(customer, vendor, **overrides)
    return {quote["problem"]["code"], get_error_code(response)}


async def test_quote_adds_the_delivery_fee_to_the_subtotal(customer, vendor):
    quote = await get_quote(customer, vendor)

    assert (quote["subtotal"], quote["deliveryFee"], quote["total"]) == (600, 100, 700)


async def test_quote_needs_no_address(customer, vendor):
    assert (await get_quote(customer, vendor, address=None))["problem"] is None


async def test_order_has_a_four_digit_number(order):
    assert 1000 <= order["number"] <= 9999


async def test_repeated_client_id_creates_one_order_and_one_notification(customer, vendor):
    body = build_order_body(vendor)

    await asyncio.gather(*(customer.post("/orders", json=body) for _ in range(3)))

    (order,) = get_items(await vendor.get("/orders/board"))
    assert len(await list_order_notifications(vendor, order)) == 1


async def test_retry_returns_the_order_after_the_restaurant_closes(customer, vendor):
    client_id = str(uuid4())
    order = await place_order(customer, vendor, clientId=client_id)
    await put_open_state(vendor, False)

    assert await place_order(customer, vendor, clientId=client_id) == order


async def test_price_change_rejects_the_order_with_the_new_total(customer, vendor):
    await put_menu_item(vendor, vendor.menu_item, price=350)

    response = await post_order(customer, vendor)

    assert response.json() == {
        "code": "total_changed",
        "message": "Prices have changed. Your total is now Rs 800.",
    }


async def test_price_change_creates_no_order(customer, vendor):
    await put_menu_item(vendor, vendor.menu_item, price=350)

    await post_order(customer, vendor)

    assert get_items(await vendor.get("/orders/board")) == []


async def test_order_lines_keep_their_name_and_price(customer, vendor, order):
    await put_menu_item(vendor, vendor.menu_item, name="Special kabab", price=350)

    (line,) = (await get_order(customer, order))["lines"]

    assert (line["name"], line["price"]) == ("Chapli kabab", 300)


async def test_quote_removes_an_unavailable_item(customer, vendor):
    await mark_unavailable(vendor, vendor.menu_item)

    quote = await get_quote(customer, vendor)

    assert (quote["lines"], quote["unavailableItemIds"]) == ([], [vendor.menu_item["id"]])


async def test_unavailable_item_rejects_the_order(customer, vendor):
    await mark_unavailable(vendor, vendor.menu_item)

    assert get_error_code(await post_order(customer, vendor)) == "items_unavailable"


async def test_item_of_another_restaurant_is_unavailable(customer, vendor, create_vendor):
    lines = [build_line((await create_vendor()).menu_item, 2)]

    assert get_error_code(await post_order(customer, vendor, lines=lines)) == "items_unavailable"


async def test_minimum_is_checked_after_an_item_is_removed(customer, vendor):
    lines = [build_line(vendor.menu_item, 1), build_line(await add_menu_item(vendor, price=30), 1)]
    await mark_unavailable(vendor, vendor.menu_item)

    quote = await get_quote(customer, vendor, lines=lines)

    assert quote["problem"]["message"] == "The minimum order is Rs 300. Add Rs 270 more."


async def test_subtotal_equal_to_the_minimum_is_accepted(customer, vendor):
    lines = [build_line(vendor.menu_item, 1)]

    assert (await post_order(customer, vendor, lines=lines, expectedTotal=400)).is_success


async def test_delivery_fee_does_not_count_toward_the_minimum(customer, vendor):
    lines = [build_line(await add_menu_item(vendor, price=299), 1)]

    assert await get_problem_codes(customer, vendor, lines=lines) == {"below_minimum"}


async def test_closed_restaurant_blocks_checkout(customer, vendor):
    await put_open_state(vendor, False)

    assert await get_problem_codes(customer, vendor) == {"restaurant_closed"}


@pytest.mark.parametrize("address", [HAYATABAD, {"label": "Ocean", "lat": 0, "lng": 0}])
async def test_distant_address_blocks_checkout(customer, vendor, address):
    assert await get_problem_codes(customer, vendor, address=address) == {"out_of_range"}


async def test_vendor_cannot_order_from_their_own_restaurant(vendor):
    assert await get_problem_codes(vendor, vendor) == {"restaurant_unavailable"}


async def test_block_between_customer_and_vendor_blocks_checkout(customer, vendor):
    await vendor.put(f"/blocks/{customer.id}")

    assert await get_problem_codes(customer, vendor) == {"restaurant_unavailable"}


async def test_deletion_request_blocks_a_new_order(customer, vendor):
    await request_deletion(customer)

    assert get_error_code(await post_order(customer, vendor)) == "deletion_pending"


@pytest.mark.parametrize("quantities", [[], [0], [100], [1.5], [1, 1]])
async def test_invalid_lines_are_rejected(customer, vendor, quantities):
    lines = [build_line(vendor.menu_item, qty) for qty in quantities]

    assert (await post_order(customer, vendor, lines=lines)).status_code == 422


async def test_error_for_too_many_lines_names_the_limit(customer, vendor):
    lines = [{"itemId": str(uuid4()), "qty": 1} for _ in range(51)]

    response = await post_order(customer, vendor, lines=lines)

    assert response.json()["fieldErrors"] == {"lines": "You can add at most 50."}


async def test_driver_may_call_is_remembered(customer, vendor):
    await place_order(customer, vendor, driverMayCall=True)

    await place_order(customer, vendor)

    assert get_json(await customer.get("/users/me"))["driverMayCall"] is True
