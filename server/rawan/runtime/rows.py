"""Queries that apply to any table."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import func, select

from rawan.core.database import Table
from rawan.core.errors import NotFoundError
from rawan.runtime.transaction import Transaction

TableT = TypeVar("TableT", bound=Table)


async def lock_row(
    transaction: Transaction, table: type[TableT], primary_key: UUID | tuple[UUID, ...]
) -> TableT:
    """Lock a row FOR NO KEY UPDATE, which does not block foreign keys to it, and reload it."""
    row = await transaction.session.get(
        table, primary_key, with_for_update={"key_share": True}, populate_existing=True
    )
    if row is None:
        raise NotFoundError(f"{table.__name__} {primary_key} does not exist")
    return row


async def count_rows(transaction: Transaction, *conditions: ColumnElement[bool] | bool) -> int:
    return (await transaction.session.exec(select(func.count()).where(*conditions))).one()
