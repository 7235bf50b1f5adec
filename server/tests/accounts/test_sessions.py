import jwt
import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlmodel import select

from rawan.accounts.models import AuthSession
from tests.support.database import select_rows
from tests.support.responses import get_error_code
from tests.support.waiting import wait_until


async def test_sign_out_revokes_the_token(customer):
    await customer.delete("/auth/session")

    assert get_error_code(await customer.get("/users/me")) == "unauthorized"


async def test_token_expires_after_ninety_days(customer, clock):
    clock.advance_time(days=90)

    assert get_error_code(await customer.get("/users/me")) == "unauthorized"


async def test_token_signed_with_another_secret_is_rejected(customer, anonymous):
    claims = jwt.decode(customer.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("another-secret-of-sufficient-length", "HS256"))

    response = await anonymous.get("/users/me", headers={"Authorization": f"Bearer {token}"})

    assert get_error_code(response) == "unauthorized"


async def test_expired_sessions_are_deleted(runtime, customer, run_tasks_after):
    await run_tasks_after(days=90)

    assert await select_rows(runtime, select(AuthSession)) == []


@pytest.mark.parametrize("token", ["invalid", None, 7, "\ud800"])
async def test_handshake_rejects_an_invalid_token(connect_socket, token):
    with pytest.raises(SocketConnectionError):
        await connect_socket(token)


async def test_sign_out_closes_the_socket(customer, connect_socket):
    socket = await connect_socket(customer.token)
    reasons = []
    socket.on("disconnect", reasons.append)

    await customer.delete("/auth/session")

    await wait_until(lambda: reasons)
    assert reasons == ["server disconnect"]
