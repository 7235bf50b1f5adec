from tests.support.responses import get_json

PATH = "/notifications/push-token"


async def test_registration_reaches_the_gateway(customer, push_gateway):
    await customer.put(PATH, json={"token": "device-1"})

    assert push_gateway.tokens == {"device-1"}


async def test_unregistration_reaches_the_gateway(customer, push_gateway):
    await customer.put(PATH, json={"token": "device-1"})

    await customer.delete(PATH)

    assert push_gateway.tokens == set()


async def test_token_leaves_the_previous_user_of_a_phone(customer, other_user):
    await customer.put(PATH, json={"token": "device-1"})

    await other_user.put(PATH, json={"token": "device-1"})

    assert get_json(await customer.get("/users/me"))["pushTokens"] == []
