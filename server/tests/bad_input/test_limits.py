import itertools

import pytest

from dev.logins import CUSTOMER
from tests.support.photos import encode_image
from tests.support.responses import get_error_code

MEGABYTE = 1024 * 1024


@pytest.fixture
def headers(create_auth_headers):
    return create_auth_headers(CUSTOMER)


@pytest.mark.parametrize(
    ("route", "body", "field", "limit"),
    [
        ("PATCH /users/me", {"name": "a" * 61}, "name", "60"),
        ("POST /messages", {"text": "a" * 2001}, "text", "2,000"),
        ("POST /listings", {"description": "a" * 2001}, "description", "2,000"),
        ("POST /orders", {"note": "a" * 301}, "note", "300"),
        ("POST /orders", {"lines": [{}] * 51}, "lines", "50"),
        ("POST /orders", {"lines": [{"qty": 100}]}, "lines.0.qty", "99"),
        ("GET /listings?limit=51", None, "limit", "50"),
    ],
)
def test_error_names_the_exceeded_limit(http_client, headers, route, body, field, limit):
    response = http_client.request(*route.split(), json=body, headers=headers)

    assert limit in response.json()["fieldErrors"][field]


def test_chunked_body_larger_than_memory_is_rejected(http_client):
    chunks = itertools.repeat(b" " * MEGABYTE, 400)

    response = http_client.post("/auth/code", content=chunks)

    assert get_error_code(response) == "body_too_large"


def test_chunked_upload_is_rejected_at_its_limit(http_client, headers):
    part_header = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
    chunks = itertools.chain([part_header], itertools.repeat(bytes(MEGABYTE), 20))
    headers["Content-Type"] = "multipart/form-data; boundary=x"

    response = http_client.post("/photos", content=chunks, headers=headers)

    assert get_error_code(response) == "upload_too_large"


def test_decompression_bomb_is_rejected(http_client, headers):
    files = {"file": ("bomb.png", encode_image((20_000, 20_000), "PNG", "1"))}

    response = http_client.post("/photos", data={"purpose": "chat"}, files=files, headers=headers)

    assert get_error_code(response) == "photo_resolution"
