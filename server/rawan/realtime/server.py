"""The Socket.IO server. Redis forwards its events to the clients of every API process."""

import socketio

from rawan.core.body_limit import MAX_JSON_BYTES
from rawan.core.settings import Settings
from rawan.realtime.redis_manager import RedisManager


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    """Create a server. It subscribes at its first connection, so in a worker it only publishes."""
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=RedisManager(settings.redis_url, f"{settings.redis_namespace}:socketio"),
        # Long polling needs sticky sessions, which uvicorn's workers do not have.
        transports=["websocket"],
        # The handshake needs a token and reads no cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_JSON_BYTES,
    )
