import pytest

from tests.support.responses import get_error_code, get_json

pytestmark = pytest.mark.deployment

PHONE = "+923005550104"


@pytest.fixture
async def redis_outage(server):
    server.stop_redis()
    yield
    server.start_redis()
    await server.wait_until_ready()


async def test_code_request_fails_during_an_outage(redis_outage, anonymous):
    response = await anonymous.post("/auth/code", json={"phone": PHONE})

    assert get_error_code(response) == "sms_unavailable"


async def test_code_arrives_after_a_restart(server, anonymous, sms_server):
    server.stop_redis()
    server.start_redis()
    await server.wait_until_ready()

    get_json(await anonymous.post("/auth/code", json={"phone": PHONE}))

    assert await sms_server.wait_for_code(PHONE)
