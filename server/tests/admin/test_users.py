import pytest

from tests.support.admin import suspend_user
from tests.support.responses import get_items, get_json


async def search_names(admin, **parameters):
    return [user["name"] for user in get_items(await admin.get("/admin/users", params=parameters))]


@pytest.mark.parametrize(
    "query",
    ["0345-0000001", "345 0000001", "+92 345 0000001", "۰۳۴۵۰۰۰۰۰۰۱", "0001", "khan AYE"],
)
async def test_search_matches_a_phone_or_name_as_typed(customer, admin, query):
    assert await search_names(admin, q=query) == [customer.name]


async def test_search_ignores_keyboard_variants_of_a_letter(admin, create_user):
    await create_user(name="کریم خان")

    assert await search_names(admin, q="كريم") == ["کریم خان"]


@pytest.mark.parametrize("query", ["%", "_", "-", "0399"])
async def test_query_without_a_match_is_empty(admin, query):
    assert await search_names(admin, q=query) == []


async def test_filter_lists_only_suspended_users(admin, customer):
    await suspend_user(admin, customer)

    assert await search_names(admin, suspendedOnly=True) == [customer.name]


@pytest.mark.usefixtures("order")
async def test_detail_counts_the_jobs_of_the_user(admin, customer):
    detail = get_json(await admin.get(f"/admin/users/{customer.id}"))

    assert (detail["rideCount"], detail["orderCount"]) == (0, 1)


async def test_listings_of_a_suspended_seller_are_listed(admin, seller, listing):
    await suspend_user(admin, seller)

    items = get_items(await admin.get(f"/admin/users/{seller.id}/listings"))

    assert [item["id"] for item in items] == [listing["id"]]


async def test_audit_log_is_filtered_by_affected_user(admin, customer, other_user):
    await suspend_user(admin, customer)
    await suspend_user(admin, other_user)

    response = await admin.get("/admin/audit-log", params={"affectedUserId": str(customer.id)})

    assert [entry["affectedUser"]["name"] for entry in get_items(response)] == [customer.name]
