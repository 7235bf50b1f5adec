"""Forwarding of socket events between processes, on Socket.IO's base class for message queues.

`socketio.AsyncRedisManager` waits up to 60 s to subscribe again after an outage, and gives clients
no sign that they lost events.
"""

import asyncio
import json
from collections.abc import AsyncIterator
from typing import Any

import structlog
from redis import RedisError
from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from socketio.async_pubsub_manager import AsyncPubSubManager

REDIS_TIMEOUT_SECONDS = 2
RESUBSCRIBE_DELAY_SECONDS = 1

logger = structlog.get_logger()


class RedisManager(AsyncPubSubManager):  # type: ignore[misc]
    def __init__(self, redis_url: str, channel: str) -> None:
        super().__init__(channel=channel)
        pool = BlockingConnectionPool.from_url(
            redis_url,
            client_name=channel,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            # The second attempt replaces a pooled connection from before a restart of Redis.
            retry=Retry(NoBackoff(), retries=1),
        )
        self.redis = Redis.from_pool(pool)

    async def _publish(self, data: dict[str, Any]) -> None:
        try:
            await self.redis.publish(self.channel, json.dumps(data))
        except RedisError as error:
            # The event's transaction has committed, so its request must still succeed.
            logger.warning("event_not_forwarded", error_type=type(error).__name__)

    async def _listen(self) -> AsyncIterator[bytes]:
        is_first_attempt = True
        while True:
            try:
                async with self.redis.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    async for message in subscription.listen():
                        if message["type"] == "message":
                            yield message["data"]
                        elif message["type"] == "subscribe" and not is_first_attempt:
                            await self._close_local_sockets()
                        is_first_attempt = False
            except RedisError as error:
                is_first_attempt = False
                logger.warning("event_subscription_failed", error_type=type(error).__name__)
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _close_local_sockets(self) -> None:
        """Make each app reconnect, which checks its session and refetches what it has missed."""
        for socket_id, _ in list(self.get_participants("/", room=None)):
            await self.server.disconnect(socket_id, ignore_queue=True)
