import asyncio

import pytest

from rawan.restaurants.service import close_restaurant
from rawan.runtime.transaction import open_transaction
from tests.support.photos import upload_photo
from tests.support.responses import get_error_code, get_json
from tests.support.restaurants import (
    build_restaurant_body,
    get_own_restaurant,
    list_restaurant_names,
    post_application,
    put_open_state,
    update_restaurant,
)


async def test_user_without_an_application_has_no_restaurant(customer):
    assert await get_own_restaurant(customer) is None


async def test_application_starts_pending_with_the_default_radius(customer):
    restaurant = get_json(await post_application(customer))

    assert (restaurant["status"], restaurant["deliveryRadiusKm"]) == ("pending", 7)


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        ("0300-1234567", "+923001234567"),
        ("(091) 5271234", "+92915271234"),
        ("+92 946 712345", "+92946712345"),
        ("0922-512345", "+92922512345"),
    ],
)
async def test_application_accepts_a_mobile_or_landline_number(customer, phone, expected):
    assert get_json(await post_application(customer, phone=phone))["phone"] == expected


async def test_application_rejects_a_landline_without_its_area_code(customer):
    response = await post_application(customer, phone="5271234")

    assert "area code" in response.json()["fieldErrors"]["phone"]


async def test_concurrent_applications_create_one_restaurant(customer):
    body = await build_restaurant_body(customer)

    responses = await asyncio.gather(
        *(customer.post("/restaurants/me", json=body) for _ in range(2))
    )

    assert len({get_json(response)["id"] for response in responses}) == 1


async def test_pending_restaurant_is_not_listed(customer, other_user):
    await post_application(other_user)

    assert await list_restaurant_names(customer) == []


@pytest.mark.parametrize("suffix", ["", "/menu"])
async def test_pending_restaurant_is_not_found_by_id(customer, other_user, suffix):
    restaurant = get_json(await post_application(other_user))

    response = await customer.get(f"/restaurants/{restaurant['id']}{suffix}")

    assert get_error_code(response) == "not_found"


async def test_pending_restaurant_cannot_open(customer):
    await post_application(customer)

    assert get_error_code(await put_open_state(customer, True)) == "restaurant_not_approved"


async def test_approved_vendor_cannot_apply_again(vendor):
    assert get_error_code(await post_application(vendor)) == "restaurant_exists"


async def test_application_rejects_the_photo_of_another_user(customer, other_user):
    photo = await upload_photo(other_user, "restaurant")

    response = await post_application(customer, photoId=photo["id"])

    assert get_error_code(response) == "photo_not_found"


async def test_application_rejects_a_location_outside_the_service_area(customer):
    karachi = {"label": "Karachi", "lat": 24.86, "lng": 67.0}

    response = await post_application(customer, location=karachi)

    assert get_error_code(response) == "outside_service_area"


async def test_profile_update_keeps_the_approval(vendor):
    restaurant = await update_restaurant(vendor, deliveryFee="۱۵۰")

    assert (restaurant["deliveryFee"], restaurant["status"]) == (150, "approved")


async def test_close_restaurant_emits_an_update(vendor, runtime, socket_events):
    async with open_transaction(runtime) as transaction:
        await close_restaurant(transaction, vendor.id)

    assert socket_events.list_payloads(vendor, "restaurant:update")[-1]["isOpen"] is False
