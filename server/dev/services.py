"""Access to the local PostgreSQL and Redis, for development, tests and benchmarks."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import asyncpg
import redis
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY, DevSettings


class ServiceUnreachableError(Exception):
    def __init__(self, service_name: str, url: str, setting_name: str, cause: Exception) -> None:
        # make_url hides a password.
        reason = cause if isinstance(cause, asyncpg.PostgresError) else "connection failed"
        super().__init__(
            f"Cannot use {service_name} at {make_url(url)} ({reason}). "
            f"Start it, or set {setting_name}."
        )


def check_redis(redis_url: str) -> None:
    try:
        with redis.Redis.from_url(redis_url, socket_connect_timeout=3) as client:
            client.ping()
    except redis.RedisError as error:
        raise ServiceUnreachableError("Redis", redis_url, "REDIS_URL", error) from error


def prepare_database(database_url: str) -> None:
    """Create the database if it is absent, and migrate it."""
    try:
        with suppress(asyncpg.DuplicateDatabaseError):
            asyncio.run(_execute_database_command(database_url, "CREATE DATABASE {name}"))
    except (OSError, asyncpg.PostgresError) as error:
        raise ServiceUnreachableError("PostgreSQL", database_url, "DATABASE_URL", error) from error
    command.upgrade(build_alembic_config(database_url), "head")


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


@contextmanager
def create_isolated_settings() -> Iterator[DevSettings]:
    """Yield settings for a temporary migrated database, Redis namespace and upload directory."""
    defaults = DevSettings()
    name = f"rawan_test_{uuid4().hex[:12]}"
    database_url = make_url(defaults.database_url).set(database=name).render_as_string(False)
    check_redis(defaults.redis_url)
    prepare_database(database_url)
    try:
        with TemporaryDirectory(prefix=name) as upload_directory:
            yield DevSettings(
                database_url=database_url,
                redis_namespace=name,
                upload_directory=Path(upload_directory),
            )
    finally:
        asyncio.run(_execute_database_command(database_url, "DROP DATABASE {name} WITH (FORCE)"))
        _delete_redis_namespace(defaults.redis_url, name)


def _delete_redis_namespace(redis_url: str, namespace: str) -> None:
    with redis.Redis.from_url(redis_url) as client:
        for key in client.scan_iter(f"{namespace}:*"):
            client.delete(key)


async def _execute_database_command(database_url: str, template: str) -> None:
    """Run `template` in the maintenance database, with `{name}` as the URL's database."""
    url = make_url(database_url).set(drivername="postgresql")
    connection = await asyncpg.connect(url.render_as_string(False), database="postgres", timeout=5)
    try:
        quoted_name = await connection.fetchval("SELECT quote_ident($1)", url.database)
        await connection.execute(template.format(name=quoted_name))
    finally:
        await connection.close()
