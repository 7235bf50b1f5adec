"""The transaction boundary that routes, socket handlers and tasks share."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy import Executable
from sqlalchemy.orm import Session
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from rawan.core.database import POOL_TIMEOUT_SECONDS, AnyRow
from rawan.realtime.events import EventBuffer
from rawan.runtime.context import Runtime

AUTOCOMMIT_OPTIONS = {"isolation_level": "AUTOCOMMIT"}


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

    async def fetch_rows(self, statement: Executable, **parameters: object) -> Sequence[AnyRow]:
        """Return read-only rows of columns, which cost far less than model instances.

        Define a frequent `statement` at module level, with a `bindparam` for each of `parameters`:
        building a statement takes about as long as running it.
        """

        def execute_statement(session: Session) -> Sequence[AnyRow]:
            session.flush()
            return session.connection().execute(statement, parameters).all()

        return await self.session.run_sync(execute_statement)

    async def acquire_lock(self, key: str) -> None:
        """Serialize transactions that use `key`, where no row exists to lock."""
        await self.session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


@asynccontextmanager
async def open_transaction(
    runtime: Runtime, *, autocommit: bool = False
) -> AsyncIterator[Transaction]:
    """Commit when the block ends. An exception rolls back and discards the queued events.

    `autocommit` omits BEGIN and COMMIT, for a block that neither writes nor locks. Its results are
    the same: under READ COMMITTED, each statement has its own snapshot anyway.
    """
    async with AsyncSession(runtime.engine, expire_on_commit=False) as session:
        transaction = Transaction(runtime, session, runtime.get_time())
        await _check_out_connection(session, runtime.checkout_lock, autocommit)
        yield transaction
        await transaction.commit()


async def _check_out_connection(
    session: AsyncSession, checkout_lock: asyncio.Lock, autocommit: bool
) -> None:
    """Take connections in arrival order.

    The pool lets a new caller overtake a waiting one, so under overload some callers starve.
    """
    async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
        await checkout_lock.acquire()
    try:
        await session.connection(execution_options=AUTOCOMMIT_OPTIONS if autocommit else None)
    finally:
        checkout_lock.release()
