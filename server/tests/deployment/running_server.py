"""The services of an installation behind nginx, and clients that verify its certificate."""

import asyncio
from contextlib import ExitStack, asynccontextmanager

import aiohttp
import httpx
import socketio

from tests.deployment.proxy import Proxy

START_TIMEOUT_SECONDS = 120
REQUEST_TIMEOUT_SECONDS = 15
POLL_INTERVAL_SECONDS = 0.5


class RunningServer:
    def __init__(self, installation):
        self.proxy = Proxy(installation)
        self._installation = installation
        self._services = ExitStack()

    async def start_services(self):
        self._services.enter_context(self._installation.start_unit("rawan-api"))
        self._services.enter_context(self._installation.start_unit("rawan-beat"))
        self._services.enter_context(self._installation.start_unit("rawan-worker@", "default"))
        self._services.enter_context(self._installation.start_unit("rawan-worker@", "deadlines"))
        async with asyncio.timeout(START_TIMEOUT_SECONDS):
            while not await self._is_ready():  # noqa: ASYNC110
                await asyncio.sleep(POLL_INTERVAL_SECONDS)

    def stop_services(self):
        self._services.close()

    def create_client(self):
        return httpx.AsyncClient(
            base_url=self.proxy.url, verify=self.proxy.tls_context, timeout=REQUEST_TIMEOUT_SECONDS
        )

    @asynccontextmanager
    async def connect_socket(self, token):
        connector = aiohttp.TCPConnector(ssl=self.proxy.tls_context)
        async with (
            aiohttp.ClientSession(connector=connector) as session,
            socketio.AsyncSimpleClient(http_session=session, handle_sigint=False) as socket,
        ):
            await socket.connect(self.proxy.url, auth={"token": token}, transports=["websocket"])
            yield socket

    async def _is_ready(self):
        async with self.create_client() as client:
            try:
                return (await client.get("/health/ready")).is_success
            except httpx.TransportError:
                return False
