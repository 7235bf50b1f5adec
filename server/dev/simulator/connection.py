"""The session, HTTP client and socket of a simulated user."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass

import aiohttp
import httpx
import socketio
import structlog
from socketio.exceptions import SocketIOError

from rawan.accounts.schemas import SignInResult

REQUEST_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 2

logger = structlog.get_logger()


@dataclass(frozen=True)
class Connection:
    http_client: httpx.AsyncClient
    socket: socketio.AsyncClient


async def maintain_connection(
    api_url: str, phone: str, use_connection: Callable[[Connection], Awaitable[None]]
) -> None:
    """Sign in as `phone` and call `use_connection`, again whenever it returns or fails."""
    while True:
        # The API is unreachable while it starts or reloads.
        with suppress(httpx.TransportError, SocketIOError):
            try:
                token = await _create_session(api_url, phone)
                async with open_connection(api_url, token) as connection:
                    await use_connection(connection)
            except httpx.HTTPStatusError as error:
                # A customer can cancel between any two of this user's requests.
                logger.info("request_failed", phone=phone, response=error.response.text)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def open_connection(api_url: str, token: str) -> AsyncIterator[Connection]:
    async with (
        httpx.AsyncClient(base_url=api_url, timeout=REQUEST_TIMEOUT_SECONDS) as http_client,
        aiohttp.ClientSession() as socket_session,
    ):
        http_client.headers["Authorization"] = f"Bearer {token}"
        socket = socketio.AsyncClient(
            reconnection=False, handle_sigint=False, http_session=socket_session
        )
        await socket.connect(api_url, auth={"token": token}, transports=["websocket"])
        try:
            yield Connection(http_client, socket)
        finally:
            await socket.disconnect()


async def _create_session(api_url: str, phone: str) -> str:
    async with httpx.AsyncClient(base_url=api_url) as http_client:
        response = await http_client.post("/dev/sessions", json={"phone": phone})
    return SignInResult.model_validate_json(response.raise_for_status().content).token
