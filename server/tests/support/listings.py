from uuid import uuid4

from tests.support.photos import upload_photo

SADDAR = {"lat": 33.9990, "lng": 71.5420}
UNIVERSITY_TOWN = {"lat": 33.9945, "lng": 71.4960}
HAYATABAD = {"lat": 33.9780, "lng": 71.4460}


async def post_listing(seller, **overrides):
    if "photoIds" not in overrides:
        overrides["photoIds"] = [(await upload_photo(seller))["id"]]
    body = {
        "clientId": str(uuid4()),
        "type": "item",
        "title": "Three-seat sofa",
        "price": 42000,
        "category": "household",
        "location": SADDAR,
        **overrides,
    }
    return await seller.post("/listings", json=body)


async def is_cover_stored(seller, listing):
    return (await seller.get(f"/photos/{listing['photoIds'][0]}/full")).is_success
