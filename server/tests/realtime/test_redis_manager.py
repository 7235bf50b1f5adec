import asyncio

import pytest
from redis.asyncio import Redis

from rawan.realtime.events import format_user_room
from rawan.realtime.server import create_socket_server
from tests.fixtures.runtime import close_socket_server
from tests.support.ports import find_free_port
from tests.support.waiting import TIMEOUT_SECONDS, wait_until


@pytest.fixture
async def redis(settings):
    async with Redis.from_url(settings.redis_url) as client:
        yield client


@pytest.fixture
async def customer_socket(runtime, redis, customer, connect_socket):
    """A socket whose server has subscribed to Redis."""
    socket = await connect_socket(customer.token)
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await redis.pubsub_channels(runtime.socket_server.manager.channel):
            pass
    return socket


async def test_event_of_another_process_reaches_the_socket(settings, customer, customer_socket):
    other_server = create_socket_server(settings)

    await other_server.emit("ride:update", {"version": 2}, to=format_user_room(customer.id))

    await close_socket_server(other_server)
    assert await customer_socket.wait_for_event("ride:update") == {"version": 2}


async def test_interrupted_subscription_closes_the_socket(runtime, redis, customer_socket):
    for subscriber in await redis.client_list("pubsub"):
        if subscriber["name"] == runtime.socket_server.manager.channel:
            await redis.client_kill(subscriber["addr"])

    await wait_until(lambda: not customer_socket.connected)

    assert not customer_socket.connected


async def test_emit_logs_an_unreachable_redis_without_raising(settings, caplog):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"
    server = create_socket_server(settings.model_copy(update={"redis_url": redis_url}))

    await server.emit("ride:update", {}, to="room")

    assert "event_not_forwarded" in caplog.text
