import asyncio

import pytest

from tests.deployment.running_server import CLIENT_ADDRESS
from tests.support.photos import post_photo, upload_photo
from tests.support.responses import get_error_code, get_json
from tests.support.waiting import wait_until

pytestmark = pytest.mark.deployment

MEGABYTE = 1024 * 1024


async def test_public_photo_is_cacheable(customer, anonymous):
    photo = await upload_photo(customer)

    response = await anonymous.get(photo["url"])

    assert response.headers["content-type"] == "image/webp"
    assert "immutable" in response.headers["cache-control"]


async def test_licence_photo_needs_a_token(customer, anonymous):
    photo = await upload_photo(customer, "licence")

    assert get_error_code(await anonymous.get(photo["url"])) == "unauthorized"


@pytest.mark.parametrize("megabytes", [10.5, 30])
async def test_oversized_photo_gets_the_api_error(customer, megabytes):
    response = await post_photo(customer, bytes(int(megabytes * MEGABYTE)))

    assert get_error_code(response) == "upload_too_large"


async def test_oversized_json_gets_the_api_error(anonymous):
    response = await anonymous.post("/auth/code", json={"phone": "0" * MEGABYTE})

    assert get_error_code(response) == "body_too_large"


async def test_oversized_chunked_body_gets_the_api_error(anonymous):
    async def generate_chunks():
        yield bytes(MEGABYTE)

    response = await anonymous.post("/auth/code", content=generate_chunks())

    assert get_error_code(response) == "body_too_large"


async def test_api_sees_the_client_address_despite_a_false_header(anonymous, installation):
    headers = {"X-Forwarded-For": "203.0.113.7"}

    get_json(await anonymous.post("/auth/code", json={"phone": "03005550199"}, headers=headers))

    query = "SELECT DISTINCT ip_address FROM sign_in_codes"
    assert installation.run_script(f'psql "$DATABASE_URL" -Atc "{query}"') == CLIENT_ADDRESS


async def test_logs_omit_query_strings(customer, installation):
    await customer.get("/places/search", params={"q": "hayatabad"})

    await wait_until(lambda: "/places/search" in installation.read_logs("nginx/*.log"))
    assert "hayatabad" not in installation.read_logs()


async def test_api_port_serves_no_metrics(anonymous, installation):
    response = await anonymous.get(
        f"http://127.0.0.1:{installation.environment['API_PORT']}/metrics"
    )

    assert response.status_code == 404


async def test_metrics_sum_the_requests_of_all_workers(anonymous, installation):
    await asyncio.gather(*(anonymous.get("/health") for _ in range(50)))

    response = await anonymous.get(
        f"http://127.0.0.1:{installation.environment['METRICS_PORT']}/metrics"
    )

    assert '_count{route="get_health",status="200"} 50.0' in response.text
