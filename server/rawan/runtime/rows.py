"""Queries that apply to any table."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam
from sqlalchemy.orm import class_mapper
from sqlmodel import func, select
from sqlmodel.sql.expression import SelectOfScalar

from rawan.core.database import Table
from rawan.core.errors import NotFoundError
from rawan.runtime.transaction import Transaction

TableT = TypeVar("TableT", bound=Table)


async def lock_row(
    transaction: Transaction, table: type[TableT], primary_key: UUID | tuple[UUID, ...]
) -> TableT:
    """Lock a row FOR NO KEY UPDATE, which does not block foreign keys to it, and reload it."""
    key_values = primary_key if isinstance(primary_key, tuple) else (primary_key,)
    parameters = {f"key_{index}": value for index, value in enumerate(key_values)}
    row: TableT | None = await transaction.session.scalar(_build_lock_statement(table), parameters)
    if row is None:
        raise NotFoundError(f"{table.__name__} {primary_key} does not exist")
    return row


async def count_rows(transaction: Transaction, *conditions: ColumnElement[bool] | bool) -> int:
    return (await transaction.session.exec(select(func.count()).where(*conditions))).one()


@cache
def _build_lock_statement(table: type[Table]) -> SelectOfScalar[Any]:
    key_columns = class_mapper(table).primary_key
    return (
        select(table)
        .where(*(column == bindparam(f"key_{index}") for index, column in enumerate(key_columns)))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
