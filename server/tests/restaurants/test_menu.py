import asyncio
from uuid import uuid4

import pytest

from rawan.restaurants import menu
from rawan.restaurants.models import MenuItem
from rawan.runtime.transaction import open_transaction
from tests.support.photos import upload_photo
from tests.support.responses import get_error_code, get_items
from tests.support.restaurants import (
    add_menu_item,
    build_item_body,
    mark_unavailable,
    post_application,
    put_menu_item,
)

PATH = "/restaurants/me/menu"


async def list_menu_values(vendor, field):
    items = get_items(await vendor.get(f"/restaurants/{vendor.restaurant_id}/menu"))
    return [item[field] for item in items]


async def rename_category(vendor, category, new_name):
    body = {"category": category, "newName": new_name}
    return await vendor.post(f"{PATH}/rename-category", json=body)


async def test_menu_groups_items_in_the_order_their_categories_were_added(vendor):
    for category in ("Bread", "grill", "Afters"):
        await add_menu_item(vendor, category=category)

    assert await list_menu_values(vendor, "category") == ["Grill", "Grill", "Bread", "Afters"]


async def test_deleting_the_first_item_keeps_the_category_order(vendor):
    await add_menu_item(vendor, category="Bread")
    await add_menu_item(vendor, category="Grill")

    await vendor.delete(f"{PATH}/{vendor.menu_item['id']}")

    assert await list_menu_values(vendor, "category") == ["Grill", "Bread"]


async def test_update_keeps_the_item_order(vendor):
    await add_menu_item(vendor, category="Bread", price=30)

    await put_menu_item(vendor, vendor.menu_item, price="Rs. 1,500/-")

    assert await list_menu_values(vendor, "price") == [1500, 30]


async def test_renamed_category_keeps_its_index(vendor):
    await add_menu_item(vendor, category="Bread")

    await rename_category(vendor, "Grill", "Tandoor")

    assert await list_menu_values(vendor, "category") == ["Tandoor", "Bread"]


async def test_renaming_to_an_existing_category_merges_them(vendor):
    await add_menu_item(vendor, category="Bread")
    await add_menu_item(vendor, category="Tea")

    await rename_category(vendor, "Tea", "grill")

    assert await list_menu_values(vendor, "category") == ["Grill", "Grill", "Bread"]


async def test_renaming_an_unknown_category_is_rejected(vendor):
    assert get_error_code(await rename_category(vendor, "Soup", "Tea")) == "not_found"


async def test_unavailable_item_stays_on_the_menu(vendor):
    await mark_unavailable(vendor, vendor.menu_item)

    assert await list_menu_values(vendor, "available") == [False]


async def test_repeated_client_id_creates_one_item(vendor):
    body = build_item_body(name="Naan")

    await asyncio.gather(vendor.post(PATH, json=body), vendor.post(PATH, json=body))

    assert await list_menu_values(vendor, "name") == ["Chapli kabab", "Naan"]


async def test_menu_has_an_item_limit(vendor, monkeypatch):
    monkeypatch.setattr(menu, "MAX_MENU_ITEMS", 1)

    assert get_error_code(await vendor.post(PATH, json=build_item_body())) == "menu_item_limit"


@pytest.mark.parametrize("price", [-1, 100_001, "99.50"])
async def test_invalid_price_is_reported_on_its_field(vendor, price):
    response = await vendor.post(PATH, json=build_item_body(price=price))

    assert list(response.json()["fieldErrors"]) == ["price"]


async def test_applicant_builds_the_menu_before_approval(customer):
    await post_application(customer)

    item = await add_menu_item(customer)

    assert get_items(await customer.get(PATH)) == [item]


@pytest.mark.parametrize("edit_item", [put_menu_item, mark_unavailable])
async def test_vendor_cannot_edit_the_item_of_another(vendor, create_vendor, edit_item):
    response = await edit_item(await create_vendor(), vendor.menu_item)

    assert get_error_code(response) == "not_found"


@pytest.mark.parametrize(("is_removed", "expected_status"), [(False, 200), (True, 404)])
async def test_photo_is_kept_only_while_an_item_uses_it(
    vendor, run_tasks_after, is_removed, expected_status
):
    photo = await upload_photo(vendor, "menu_item")
    item = await add_menu_item(vendor, photoId=photo["id"])
    await put_menu_item(vendor, item, photoId=None if is_removed else photo["id"])

    await run_tasks_after(days=2)

    assert (await vendor.get(f"/photos/{photo['id']}/full")).status_code == expected_status


async def test_query_count_does_not_grow_with_the_menu(vendor, runtime, sql_statements):
    async with open_transaction(runtime) as transaction:
        item = await transaction.session.get_one(MenuItem, vendor.menu_item["id"])
        columns = item.model_dump(exclude={"id", "client_id"})
        transaction.session.add_all(MenuItem(client_id=uuid4(), **columns) for _ in range(299))
    sql_statements.clear()

    names = await list_menu_values(vendor, "name")

    assert (len(names), len(sql_statements)) == (300, 2)
