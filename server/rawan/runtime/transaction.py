"""The transaction boundary that routes, socket handlers and tasks share."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from rawan.realtime.events import EventBuffer
from rawan.runtime.context import Runtime


@dataclass(frozen=True)
class Transaction:
    """The first parameter of every service function. `now` is its only source of time."""

    runtime: Runtime
    session: AsyncSession
    now: datetime
    events: EventBuffer = field(default_factory=EventBuffer)

    async def commit(self) -> None:
        """Commit, then emit the queued socket events."""
        await self.session.commit()
        await self.events.flush_events(self.runtime.socket_server)

    async def acquire_lock(self, key: str) -> None:
        """Serialize transactions that use `key`, where no row exists to lock."""
        await self.session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


@asynccontextmanager
async def open_transaction(runtime: Runtime) -> AsyncIterator[Transaction]:
    """Commit when the block ends. An exception rolls back and discards the queued events."""
    async with AsyncSession(runtime.engine, expire_on_commit=False) as session:
        transaction = Transaction(runtime, session, runtime.get_time())
        yield transaction
        await transaction.commit()
