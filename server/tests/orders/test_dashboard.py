from datetime import UTC, datetime

from tests.support.orders import apply_actions, deliver_as_vendor, place_order
from tests.support.responses import get_items, get_json


async def test_board_lists_unfinished_orders_oldest_first(customer, vendor, clock):
    orders = []
    for _ in range(3):
        clock.advance_time(seconds=1)
        orders.append(await place_order(customer, vendor))
    await apply_actions(customer, orders.pop(1), "cancel")

    board = get_items(await vendor.get("/orders/board"))

    assert [order["id"] for order in board] == [order["id"] for order in orders]


async def test_board_of_fifty_orders_takes_one_query_after_authentication(
    customer, vendor, assigned_order, sql_statements
):
    for _ in range(49):
        await place_order(customer, vendor)
    sql_statements.clear()

    board = get_items(await vendor.get("/orders/board"))

    assert (len(board), len(sql_statements)) == (50, 2)


async def test_sales_include_the_fee_only_if_the_vendor_delivered(
    customer, vendor, delivered_order
):
    await deliver_as_vendor(vendor, await place_order(customer, vendor))

    assert get_json(await vendor.get("/orders/sales")) == {"amount": 1300, "orderCount": 2}


async def test_sales_omit_a_cancelled_order(customer, vendor, order):
    await apply_actions(customer, order, "cancel")

    assert get_json(await vendor.get("/orders/sales")) == {"amount": 0, "orderCount": 0}


async def test_sales_day_starts_at_midnight_in_the_region(customer, vendor, clock):
    for utc_hour in (18, 19):
        clock.now = datetime(2027, 1, 6, utc_hour, 30, tzinfo=UTC)
        await deliver_as_vendor(vendor, await place_order(customer, vendor))

    assert get_json(await vendor.get("/orders/sales"))["orderCount"] == 1


async def test_history_pages_through_finished_orders(customer, vendor, delivered_order, clock):
    clock.advance_time(minutes=1)
    await apply_actions(customer, await place_order(customer, vendor), "cancel")
    await place_order(customer, vendor)
    first_page = get_json(await vendor.get("/orders/history", params={"limit": 1}))

    response = await vendor.get("/orders/history", params={"cursor": first_page["nextCursor"]})

    statuses = [item["status"] for item in first_page["items"] + get_items(response)]
    assert statuses == ["cancelled", "delivered"]
