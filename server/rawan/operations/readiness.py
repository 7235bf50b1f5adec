"""Checks of the services that the API depends on."""

import asyncio
from collections.abc import Awaitable, Callable

import structlog
from redis.asyncio import Redis

from rawan.core.schemas import Schema
from rawan.runtime.context import Runtime
from rawan.runtime.transaction import open_transaction
from rawan.runtime.uptime import find_recent_heartbeat

CHECK_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


class Readiness(Schema):
    database: bool
    redis: bool
    deadline_worker: bool

    @property
    def is_ready(self) -> bool:
        return self.database and self.redis and self.deadline_worker


async def check_readiness(runtime: Runtime) -> Readiness:
    database, redis, deadline_worker = await asyncio.gather(
        _run_check(_ping_database, runtime),
        _run_check(_ping_redis, runtime),
        _run_check(_has_recent_heartbeat, runtime),
    )
    return Readiness(database=database, redis=redis, deadline_worker=deadline_worker)


async def _run_check(check: Callable[[Runtime], Awaitable[bool]], runtime: Runtime) -> bool:
    try:
        async with asyncio.timeout(CHECK_TIMEOUT_SECONDS):
            return await check(runtime)
    except Exception as error:
        logger.warning(
            "readiness_check_failed", check=check.__name__, error_type=type(error).__name__
        )
        return False


async def _ping_database(runtime: Runtime) -> bool:
    async with runtime.engine.connect() as connection:
        await connection.exec_driver_sql("SELECT 1")
    return True


async def _ping_redis(runtime: Runtime) -> bool:
    async with Redis.from_url(runtime.settings.redis_url) as client:
        return await client.ping()


async def _has_recent_heartbeat(runtime: Runtime) -> bool:
    async with open_transaction(runtime) as transaction:
        return await find_recent_heartbeat(transaction) is not None
