import asyncio
from uuid import uuid4

from rawan.profiles import saved_places
from tests.support.responses import get_error_code, get_items, get_json

PATH = "/users/me/saved-places"
PLACE = {"label": "Gulbahar", "lat": 34.01, "lng": 71.59, "note": "Green gate"}


def build_body(kind="other", **overrides):
    return {"clientId": str(uuid4()), "kind": kind, "place": PLACE, **overrides}


async def test_saved_place_keeps_its_landmark_note(customer):
    await customer.post(PATH, json=build_body())

    assert get_items(await customer.get(PATH))[0]["place"] == PLACE


async def test_home_and_work_are_listed_first(customer):
    for kind in ("other", "work", "home"):
        await customer.post(PATH, json=build_body(kind))

    kinds = [item["kind"] for item in get_items(await customer.get(PATH))]

    assert kinds == ["home", "work", "other"]


async def test_repeated_client_id_creates_one_place(customer):
    body = build_body()

    await asyncio.gather(customer.post(PATH, json=body), customer.post(PATH, json=body))

    assert len(get_items(await customer.get(PATH))) == 1


async def test_second_home_is_rejected(customer):
    await customer.post(PATH, json=build_body("home"))

    response = await customer.post(PATH, json=build_body("home"))

    assert get_error_code(response) == "saved_place_kind_taken"


async def test_saved_places_have_a_limit(customer, monkeypatch):
    monkeypatch.setattr(saved_places, "MAX_SAVED_PLACES", 1)
    await customer.post(PATH, json=build_body())

    assert get_error_code(await customer.post(PATH, json=build_body())) == "saved_place_limit"


async def test_update_replaces_the_place(customer):
    saved = get_json(await customer.post(PATH, json=build_body("home")))

    await customer.put(f"{PATH}/{saved['id']}", json=build_body("home", name="Village"))

    assert get_items(await customer.get(PATH))[0]["name"] == "Village"


async def test_other_user_cannot_update_a_place(customer, other_user):
    saved = get_json(await customer.post(PATH, json=build_body()))

    response = await other_user.put(f"{PATH}/{saved['id']}", json=build_body())

    assert get_error_code(response) == "not_found"


async def test_owner_deletes_a_place(customer):
    saved = get_json(await customer.post(PATH, json=build_body()))

    await customer.delete(f"{PATH}/{saved['id']}")

    assert get_items(await customer.get(PATH)) == []


async def test_other_user_cannot_delete_a_place(customer, other_user):
    saved = get_json(await customer.post(PATH, json=build_body()))

    await other_user.delete(f"{PATH}/{saved['id']}")

    assert get_items(await customer.get(PATH)) == [saved]
