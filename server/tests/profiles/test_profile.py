from tests.support.photos import upload_photo
from tests.support.responses import get_json


async def test_update_is_stored(customer):
    await customer.patch("/users/me", json={"name": "ګل رحمان", "locale": "ps"})

    profile = get_json(await customer.get("/users/me"))

    assert (profile["name"], profile["locale"]) == ("ګل رحمان", "ps")


async def test_update_keeps_omitted_fields(customer):
    photo = await upload_photo(customer, "profile")
    await customer.patch("/users/me", json={"photoId": photo["id"]})

    profile = get_json(await customer.patch("/users/me", json={"locale": "ur"}))

    assert (profile["name"], profile["photoUrl"]) == (customer.name, photo["thumbnailUrl"])


async def test_update_cannot_grant_a_role(customer):
    profile = get_json(await customer.patch("/users/me", json={"roles": ["admin"]}))

    assert profile["roles"] == ["customer"]
