"""The services of an installation behind nginx, and clients that verify its certificate."""

import asyncio
from contextlib import ExitStack, asynccontextmanager
from urllib.parse import urlsplit

import aiohttp
import httpx
import socketio

from tests.deployment.proxy import Proxy

# A loopback address that differs from the proxy's.
CLIENT_ADDRESS = "127.0.0.2"
START_TIMEOUT_SECONDS = 120
REQUEST_TIMEOUT_SECONDS = 15
POLL_INTERVAL_SECONDS = 0.5


class RunningServer:
    def __init__(self, installation):
        self.proxy = Proxy(installation)
        self._installation = installation
        self._services = ExitStack()
        self._redis = ExitStack()

    def start_redis(self):
        port = urlsplit(self._installation.environment["REDIS_URL"]).port
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        self._redis.enter_context(self._installation.start_process("redis", command))

    def stop_redis(self):
        self._redis.close()

    async def start_services(self):
        self._services.enter_context(self._installation.start_unit("rawan-api"))
        self._services.enter_context(self._installation.start_unit("rawan-beat"))
        self._services.enter_context(self._installation.start_unit("rawan-worker@", "default"))
        self._services.enter_context(self._installation.start_unit("rawan-worker@", "deadlines"))
        await self.wait_until_ready()

    async def wait_until_ready(self):
        async with asyncio.timeout(START_TIMEOUT_SECONDS):
            while not await self._is_ready():  # noqa: ASYNC110
                await asyncio.sleep(POLL_INTERVAL_SECONDS)

    def stop_services(self):
        self._services.close()

    def create_client(self):
        transport = httpx.AsyncHTTPTransport(
            verify=self.proxy.tls_context, local_address=CLIENT_ADDRESS
        )
        return httpx.AsyncClient(
            base_url=self.proxy.url, transport=transport, timeout=REQUEST_TIMEOUT_SECONDS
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
