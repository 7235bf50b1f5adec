"""Building blocks of the tasks that Celery beat schedules."""

from collections.abc import Awaitable, Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import TypeVar
from uuid import UUID

import structlog
from sqlalchemy.orm import Mapped
from sqlmodel.sql.expression import SelectOfScalar

from rawan.runtime.context import Runtime
from rawan.runtime.transaction import Transaction, open_transaction

DEADLINE_INTERVAL = timedelta(seconds=1)
RETENTION_INTERVAL = timedelta(hours=1)
MAX_ROWS_PER_RUN = 500

RowT = TypeVar("RowT")

logger = structlog.get_logger()


class TaskQueue(StrEnum):
    """`DEADLINES` has workers of its own, so that a slow external sender cannot delay it."""

    DEADLINES = "deadlines"
    DEFAULT = "default"


@dataclass(frozen=True)
class PeriodicTask:
    function: Callable[[Runtime], Coroutine[None, None, None]]
    interval: timedelta
    queue: TaskQueue = TaskQueue.DEFAULT

    @property
    def name(self) -> str:
        return f"{self.function.__module__}.{self.function.__name__}"


async def process_due_rows(
    runtime: Runtime,
    statement: SelectOfScalar[RowT],
    id_column: Mapped[UUID],
    process_row: Callable[[Transaction, RowT], Awaitable[None]],
) -> None:
    """Call `process_row` for each row of `statement`, locked in a transaction of its own.

    A row that is locked elsewhere, or whose processing fails, is left for the next run.
    """
    async with runtime.engine.connect() as connection:
        id_statement = statement.with_only_columns(id_column).limit(MAX_ROWS_PER_RUN)
        row_ids = (await connection.scalars(id_statement)).all()

    for row_id in row_ids:
        row_statement = statement.where(id_column == row_id).with_for_update(
            skip_locked=True, key_share=True, of=id_column
        )
        try:
            async with open_transaction(runtime) as transaction:
                row = (await transaction.session.exec(row_statement)).first()
                if row is not None:
                    await process_row(transaction, row)
        except Exception:
            logger.exception("row_processing_failed", task=process_row.__name__, row_id=str(row_id))
