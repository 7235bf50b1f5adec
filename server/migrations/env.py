"""Alembic's entry. It reads `DATABASE_URL` unless the caller sets the `database_url` attribute."""

import asyncio
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection

from rawan.core.database import JsonType, create_database_engine
from rawan.core.settings import DatabaseSettings, check_environment
from rawan.tables import metadata


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render `JsonType` as its storage type, so that migrations import no application code."""
    if kind == "type" and isinstance(item, JsonType):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


def read_database_url() -> str:
    check_environment(DatabaseSettings)
    return DatabaseSettings().database_url


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url") or read_database_url()
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database())
