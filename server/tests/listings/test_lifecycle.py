import pytest

from tests.support.listings import HAYATABAD, is_cover_stored
from tests.support.photos import upload_photo
from tests.support.responses import get_error_code, get_items, get_json


@pytest.fixture
def path(listing):
    return f"/listings/{listing['id']}"


async def test_detail_describes_the_seller(customer, seller, path, service_listing):
    assert get_json(await customer.get(path))["seller"] == {
        "id": str(seller.id),
        "name": seller.name,
        "photoUrl": None,
        "joinedAt": "2027-01-06T07:00:00Z",
        "listingCount": 2,
    }


async def test_detail_omits_the_phone_number(customer, seller, path):
    assert seller.phone not in str(get_json(await customer.get(path)))


async def test_detail_has_the_distance_from_the_viewer(customer, path):
    detail = get_json(await customer.get(path, params=HAYATABAD))

    assert detail["distanceKm"] == pytest.approx(9.2, abs=0.4)


async def test_edit_updates_the_search_key(seller, listing, path):
    await seller.put(path, json={**listing, "title": "Dining table"})

    items = get_items(await seller.get("/listings", params={"q": "dining"}))
    assert [item["title"] for item in items] == ["Dining table"]


async def test_edit_releases_a_replaced_photo(seller, listing, path, run_tasks_after):
    new_photo = await upload_photo(seller)

    await seller.put(path, json={**listing, "photoIds": [new_photo["id"]]})

    await run_tasks_after(days=2)
    assert not await is_cover_stored(seller, listing)


async def test_edit_cannot_leave_the_service_area(seller, listing, path):
    response = await seller.put(path, json={**listing, "location": {"lat": 0, "lng": 0}})

    assert get_error_code(response) == "outside_service_area"


async def test_edit_after_deletion_is_rejected(seller, listing, path):
    await seller.delete(path)

    assert get_error_code(await seller.put(path, json=listing)) == "listing_removed"


@pytest.mark.parametrize(("method", "suffix"), [("PUT", ""), ("POST", "/sold"), ("DELETE", "")])
async def test_only_the_owner_changes_a_listing(customer, listing, path, method, suffix):
    response = await customer.request(method, path + suffix, json=listing)

    assert get_error_code(response) == "forbidden"


async def test_repeated_mark_sold_keeps_the_first_time(seller, path, clock):
    sold_listing = get_json(await seller.post(f"{path}/sold"))
    clock.advance_time(days=3)

    assert get_json(await seller.post(f"{path}/sold"))["soldAt"] == sold_listing["soldAt"]


async def test_deleted_listing_cannot_be_marked_sold(seller, path):
    await seller.delete(path)

    assert get_error_code(await seller.post(f"{path}/sold")) == "listing_removed"


async def test_service_cannot_be_marked_sold(seller, service_listing):
    response = await seller.post(f"/listings/{service_listing['id']}/sold")

    assert get_error_code(response) == "service_not_sellable"


async def test_sold_item_cannot_become_a_service(seller, listing, path):
    await seller.post(f"{path}/sold")

    response = await seller.put(path, json={**listing, "type": "service", "category": "other"})

    assert get_error_code(response) == "service_not_sellable"


async def test_deleted_listing_shows_only_its_title(customer, seller, listing, path):
    await seller.delete(path)

    expected = {"id": listing["id"], "status": "removed", "title": listing["title"]}
    assert get_json(await customer.get(path)) == expected


async def test_deletion_releases_the_photos(seller, listing, path, run_tasks_after):
    await seller.delete(path)

    await run_tasks_after(days=2)
    assert not await is_cover_stored(seller, listing)


async def test_deletion_is_idempotent(seller, path):
    await seller.delete(path)

    assert (await seller.delete(path)).is_success


@pytest.mark.parametrize("column_name", ["suspended_at", "deletion_requested_at"])
async def test_listing_of_a_hidden_seller_reads_as_removed(
    customer, seller, path, set_user_timestamp, column_name
):
    await set_user_timestamp(seller, column_name)

    assert get_json(await customer.get(path))["status"] == "removed"


async def test_own_listings_keep_old_sales_newest_first(seller, path, create_listing, clock):
    await seller.post(f"{path}/sold")
    clock.advance_time(days=30)
    await create_listing()

    items = get_items(await seller.get("/listings/mine"))

    assert [item["status"] for item in items] == ["active", "sold"]


async def test_own_listings_omit_deleted_ones(seller, path):
    await seller.delete(path)

    assert get_items(await seller.get("/listings/mine")) == []


async def test_own_listings_omit_other_sellers(customer, listing):
    assert get_items(await customer.get("/listings/mine")) == []
