import asyncio
from uuid import uuid4

import pytest

from rawan.geo.schemas import Coordinates
from rawan.listings.grid import snap_to_grid
from tests.support.listings import SADDAR, is_cover_stored, post_listing
from tests.support.photos import upload_photo
from tests.support.responses import get_error_code, get_items, get_json


async def test_item_with_two_photos_appears_in_the_feed_with_its_cover(seller, customer):
    photos = [await upload_photo(seller) for _ in range(2)]

    await post_listing(seller, photoIds=[photo["id"] for photo in photos])

    items = get_items(await customer.get("/listings", params=SADDAR))
    assert [item["thumbnailUrl"] for item in items] == [photos[0]["thumbnailUrl"]]


async def test_detail_has_a_thumbnail_for_each_photo(seller, create_listing):
    photos = [await upload_photo(seller) for _ in range(2)]
    listing = await create_listing(photoIds=[photo["id"] for photo in photos])

    detail = get_json(await seller.get(f"/listings/{listing['id']}"))

    assert detail["thumbnailUrls"] == [photo["thumbnailUrl"] for photo in photos]


@pytest.mark.parametrize(
    ("price", "expected"),
    [
        ("1,500", 1500),
        ("Rs.1500/-", 1500),
        ("۱۵۰۰", 1500),
        ("1,50,000", 150_000),
        (10_000_000, 10_000_000),
        (0, 0),
        (None, None),
    ],
)
async def test_typed_price_is_parsed(create_listing, price, expected):
    assert (await create_listing(price=price))["price"] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("price", "99.50", "Enter whole rupees, without paisa."),
        ("price", "1.5 lakh", "Write the price in digits, like 1500."),
        ("price", "500-800", "Enter one price, not a range."),
        ("price", "-5", "A price cannot be below zero."),
        ("price", 10_000_001, "Enter 10,000,000 or less."),
        ("title", " ab\u200f ", "Use at least 3 characters."),
        ("title", "a" * 81, "Use at most 80 characters."),
        pytest.param("description", "a" * 2001, "Use at most 2,000 characters.", id="description"),
        ("category", "plumbing", "Choose a category from the list."),
        ("photoIds", [], "Add at least one photo."),
        ("photoIds", [str(uuid4()) for _ in range(7)], "You can add at most 6."),
    ],
)
async def test_invalid_field_is_rejected_with_its_cause(seller, field, value, expected_message):
    response = await post_listing(seller, **{field: value})

    assert response.json()["fieldErrors"] == {field: expected_message}


async def test_photo_of_another_user_is_rejected(seller, customer):
    photo = await upload_photo(customer)

    assert get_error_code(await post_listing(seller, photoIds=[photo["id"]])) == "photo_not_found"


async def test_cleanup_retains_an_attached_photo(seller, listing, run_tasks_after):
    await run_tasks_after(days=2)

    assert await is_cover_stored(seller, listing)


async def test_location_is_snapped_to_the_grid(listing):
    assert Coordinates(**listing["location"]) == snap_to_grid(Coordinates(**SADDAR))


async def test_address_label_is_not_published(seller):
    response = await post_listing(seller, location={**SADDAR, "label": "House 12, Street 4"})

    assert "House 12" not in str(get_json(response))


async def test_location_outside_the_service_area_is_rejected(seller):
    response = await post_listing(seller, location={"lat": 90, "lng": 180})

    assert get_error_code(response) == "outside_service_area"


async def test_repeated_client_id_creates_one_listing(seller, create_listing):
    client_id = str(uuid4())

    await asyncio.gather(create_listing(clientId=client_id), create_listing(clientId=client_id))

    assert len(get_items(await seller.get("/listings/mine"))) == 1


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23, 429), (24, 201)])
async def test_seller_is_limited_to_twenty_listings_a_day(
    seller, create_listing, clock, elapsed_hours, expected_status
):
    for _ in range(20):
        await create_listing()
    clock.advance_time(hours=elapsed_hours)

    assert (await post_listing(seller)).status_code == expected_status


async def test_pending_deletion_prevents_posting(seller, set_user_timestamp):
    await set_user_timestamp(seller, "deletion_requested_at")

    assert get_error_code(await post_listing(seller)) == "deletion_pending"


async def test_service_keeps_its_area_and_price_note(service_listing):
    assert service_listing["serviceArea"] == "Tehkal and Board"
    assert service_listing["priceNote"] == "Rs 500 a visit"


async def test_item_discards_service_fields(create_listing):
    listing = await create_listing(serviceArea="Tehkal", priceNote="Per visit")

    assert (listing["serviceArea"], listing["priceNote"]) == ("", "")


async def test_service_grants_the_provider_role(seller, service_listing):
    assert "provider" in get_json(await seller.get("/users/me"))["roles"]


async def test_item_grants_no_role(seller, listing):
    assert get_json(await seller.get("/users/me"))["roles"] == ["customer"]
