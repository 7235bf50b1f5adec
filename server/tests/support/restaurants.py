from uuid import uuid4

from tests.support.photos import upload_photo
from tests.support.responses import get_items, get_json

NAMAK_MANDI = {"label": "Namak Mandi", "lat": 34.0046, "lng": 71.5655, "note": ""}
SADDAR = {"label": "Saddar", "lat": 33.9985, "lng": 71.5440, "note": "Green gate"}
HAYATABAD = {"label": "Hayatabad", "lat": 33.9876, "lng": 71.4566, "note": ""}


async def build_restaurant_body(user, **overrides):
    photo = await upload_photo(user, "restaurant")
    return {
        "name": "Dera Kabab House",
        "phone": "03339876543",
        "photoId": photo["id"],
        "location": NAMAK_MANDI,
        "deliveryFee": 100,
        "minOrder": 300,
        **overrides,
    }


async def post_application(user, **overrides):
    return await user.post("/restaurants/me", json=await build_restaurant_body(user, **overrides))


async def get_own_restaurant(vendor):
    return get_json(await vendor.get("/restaurants/me"))["restaurant"]


async def update_restaurant(vendor, **changes):
    body = {**await get_own_restaurant(vendor), **changes}
    return get_json(await vendor.put("/restaurants/me", json=body))


async def put_open_state(vendor, is_open):
    return await vendor.put("/restaurants/me/open", json={"isOpen": is_open})


def build_item_body(**overrides):
    return {
        "clientId": str(uuid4()),
        "category": "Grill",
        "name": "Chapli kabab",
        "price": 300,
        **overrides,
    }


async def add_menu_item(vendor, **overrides):
    return get_json(await vendor.post("/restaurants/me/menu", json=build_item_body(**overrides)))


async def put_menu_item(vendor, item, **changes):
    return await vendor.put(f"/restaurants/me/menu/{item['id']}", json={**item, **changes})


async def mark_unavailable(vendor, item):
    path = f"/restaurants/me/menu/{item['id']}/availability"
    return await vendor.put(path, json={"available": False})


async def request_restaurants(user, **parameters):
    position = {"lat": SADDAR["lat"], "lng": SADDAR["lng"]}
    return await user.get("/restaurants", params={**position, **parameters})


async def list_restaurant_names(user, **parameters):
    return [card["name"] for card in get_items(await request_restaurants(user, **parameters))]
