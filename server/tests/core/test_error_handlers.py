import errno
import socket
from dataclasses import replace
from tempfile import SpooledTemporaryFile
from unittest.mock import AsyncMock, Mock

import asyncpg

from rawan.core.database import create_database_engine
from tests.support.responses import get_error_code

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_validation_error_names_the_field_and_its_limit(customer):
    response = await customer.patch("/users/me", json={"name": "a" * 61})

    assert response.json()["fieldErrors"] == {"name": "Use at most 60 characters."}


async def test_error_message_follows_accept_language(anonymous):
    response = await anonymous.get("/users/me", headers={"Accept-Language": "ps"})

    assert response.json() == {"code": "unauthorized", "message": "بیا ساین اِن وکړئ."}


async def test_unknown_path_has_an_error_body(anonymous):
    assert get_error_code(await anonymous.get("/unknown")) == "not_found"


async def test_malformed_json_is_rejected(anonymous):
    response = await anonymous.post("/auth/code", content=b"{", headers=JSON_HEADERS)

    assert get_error_code(response) == "validation_failed"


async def test_lone_surrogate_is_rejected(customer):
    response = await customer.patch(
        "/users/me", content=rb'{"name": "a\ud800"}', headers=JSON_HEADERS
    )

    assert get_error_code(response) == "validation_failed"


async def test_oversized_json_error_names_the_limit(anonymous):
    response = await anonymous.post("/auth/code", json={"phone": "0" * 70_000})

    assert (response.status_code, "64 KB" in response.json()["message"]) == (413, True)


async def test_endless_chunked_body_is_rejected(anonymous):
    async def generate_chunks():
        while True:
            yield b" " * 4096

    response = await anonymous.post("/auth/code", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error_code(response) == "body_too_large"


async def test_unreachable_database_is_reported_as_unavailable(app, runtime, customer):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/rawan"
        app.state.runtime = replace(runtime, engine=create_database_engine(database_url))

        response = await customer.get("/users/me")

    assert get_error_code(response) == "service_unavailable"


async def test_absent_database_socket_is_reported_as_unavailable(app, runtime, customer, tmp_path):
    engine = create_database_engine(f"postgresql:///rawan?host={tmp_path.parent}")
    app.state.runtime = replace(runtime, engine=engine)

    assert get_error_code(await customer.get("/users/me")) == "service_unavailable"


async def test_database_in_crash_recovery_is_reported_as_unavailable(
    app, runtime, customer, monkeypatch
):
    error = asyncpg.CannotConnectNowError("the database system is starting up")
    monkeypatch.setattr(asyncpg, "connect", AsyncMock(side_effect=error))
    engine = create_database_engine(runtime.settings.database_url)
    app.state.runtime = replace(runtime, engine=engine)

    assert get_error_code(await customer.get("/users/me")) == "service_unavailable"


async def test_full_disk_while_buffering_an_upload_is_reported_as_unavailable(
    customer, monkeypatch
):
    error = OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr(SpooledTemporaryFile, "rollover", Mock(side_effect=error))

    response = await customer.post(
        "/photos", data={"purpose": "listing"}, files={"file": bytes(2_000_000)}
    )

    assert get_error_code(response) == "service_unavailable"
