import pytest

from tests.support.responses import get_error_code, get_items, get_json

SADDAR = {"lat": 33.9995, "lng": 71.5405}


async def test_search_finds_a_misspelled_place(customer):
    response = await customer.get("/places/search", params={"q": "sadar", **SADDAR})

    assert get_items(response)[0]["label"] == "Saddar"


async def test_search_answers_in_the_request_language(create_user):
    user = await create_user(locale="ps")

    assert get_items(await user.get("/places/search?q=peshawar"))[0]["label"] == "پېښور"


async def test_search_without_a_position_has_no_distance(customer):
    assert get_items(await customer.get("/places/search?q=saddar"))[0]["distanceKm"] is None


@pytest.mark.parametrize("params", [{"q": "a" * 101}, {"q": "a", "lat": "nan", "lng": 71}, {}])
async def test_search_rejects_invalid_parameters(customer, params):
    assert (await customer.get("/places/search", params=params)).status_code == 422


async def test_reverse_geocode_keeps_the_position(customer):
    match = get_json(await customer.get("/places/reverse", params=SADDAR))

    assert {"lat": match["lat"], "lng": match["lng"]} == SADDAR


async def test_reverse_geocode_rejects_a_position_outside_the_service_area(customer):
    response = await customer.get("/places/reverse?lat=24.86&lng=67.01")

    assert get_error_code(response) == "outside_service_area"


@pytest.mark.parametrize("path", ["/places/search?q=saddar", "/places/reverse?lat=34&lng=71.5"])
async def test_place_routes_need_a_token(anonymous, path):
    assert get_error_code(await anonymous.get(path)) == "unauthorized"
