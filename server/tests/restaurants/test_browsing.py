import pytest

from rawan.core.pagination import encode_cursor
from tests.support.responses import get_error_code, get_items, get_json
from tests.support.restaurants import (
    HAYATABAD,
    SADDAR,
    add_menu_item,
    list_restaurant_names,
    put_open_state,
    request_restaurants,
)


async def test_card_shows_distance_and_range(customer, vendor):
    (card,) = get_items(await request_restaurants(customer))

    assert (card["distanceKm"], card["isInRange"]) == (2.1, True)


async def test_card_names_the_locality_in_the_request_language(create_user, create_vendor):
    await create_vendor(location=HAYATABAD)

    (card,) = get_items(await request_restaurants(await create_user(locale="ur")))

    assert not card["locality"].isascii()


@pytest.mark.parametrize(
    ("sort", "expected"), [("nearest", ["Near", "Cheap"]), ("lowest_fee", ["Cheap", "Near"])]
)
async def test_list_follows_the_sort(customer, create_vendor, sort, expected):
    await create_vendor(name="Cheap", deliveryFee=50)
    await create_vendor(name="Near", location=SADDAR)

    assert await list_restaurant_names(customer, sort=sort) == expected


async def test_closed_and_out_of_range_restaurants_come_last(customer, create_vendor):
    await create_vendor(name="Out of range", location=HAYATABAD, deliveryFee=0)
    await put_open_state(await create_vendor(name="Closed", deliveryFee=10), False)
    await create_vendor(name="Open")

    names = await list_restaurant_names(customer, sort="lowest_fee")

    assert names == ["Open", "Closed", "Out of range"]


async def test_open_only_omits_a_closed_restaurant(customer, vendor):
    await put_open_state(vendor, False)

    assert await list_restaurant_names(customer, openOnly=True) == []


@pytest.mark.parametrize("sort", ["nearest", "lowest_fee"])
async def test_pages_list_equally_distant_restaurants_once(customer, create_vendor, sort):
    for name in "ABC":
        await create_vendor(name=name)
    first_page = get_json(await request_restaurants(customer, sort=sort, limit=2))

    names = await list_restaurant_names(customer, sort=sort, cursor=first_page["nextCursor"])

    assert sorted(names + [card["name"] for card in first_page["items"]]) == ["A", "B", "C"]


async def test_cursor_with_an_oversized_fee_is_rejected(customer):
    cursor = encode_cursor([False, False, 10**30, 1.0, customer.id])

    assert get_error_code(await request_restaurants(customer, cursor=cursor)) == "bad_request"


@pytest.mark.parametrize(
    ("name", "query"),
    [("Mandi Karahi", "KARAHI mand"), ("کرک ہوٹل", "كرك"), ("Pulao Point", "پلاؤ")],
)
async def test_search_finds_a_restaurant_by_name(customer, vendor, create_vendor, name, query):
    await create_vendor(name=name)

    assert await list_restaurant_names(customer, q=query) == [name]


@pytest.mark.parametrize("query", ["chapli", "chapli kebab", "چپلی کباب", "چپلي کبا"])
async def test_search_finds_a_dish_in_any_script(customer, vendor, query):
    (card,) = get_items(await request_restaurants(customer, q=query))

    assert card["matchedDish"] == "Chapli kabab"


@pytest.mark.parametrize("query", ["%", "_", "pizza", "tea"])
async def test_search_without_a_match_is_empty(customer, vendor, query):
    await add_menu_item(vendor, name="Steak")

    assert await list_restaurant_names(customer, q=query) == []


async def test_detail_reports_an_address_out_of_range(customer, vendor):
    response = await customer.get(f"/restaurants/{vendor.restaurant_id}", params=HAYATABAD)

    assert get_json(response)["isInRange"] is False


async def test_detail_has_the_thumbnail_of_the_card(customer, vendor):
    (card,) = get_items(await request_restaurants(customer))

    detail = get_json(await customer.get(f"/restaurants/{vendor.restaurant_id}"))

    assert detail["thumbnailUrl"] == card["photoUrl"]


async def test_detail_without_a_position_has_no_distance(customer, vendor):
    response = await customer.get(f"/restaurants/{vendor.restaurant_id}")

    assert get_json(response)["distanceKm"] is None


@pytest.mark.parametrize("restaurant_count", [1, 6])
async def test_list_takes_one_query_after_authentication(
    customer, create_vendor, sql_statements, restaurant_count
):
    for _ in range(restaurant_count):
        await create_vendor()
    sql_statements.clear()

    await list_restaurant_names(customer, q="kabab")

    assert len(sql_statements) == 2
