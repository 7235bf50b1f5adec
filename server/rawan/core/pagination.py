"""Keyset pagination with opaque cursors."""

import base64
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar, cast
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import SQLColumnExpression
from sqlalchemy.orm import Mapped
from sqlmodel import literal, tuple_
from sqlmodel.sql.expression import Select, SelectOfScalar

from rawan.core.errors import BadRequestError
from rawan.core.schemas import Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
MAX_CURSOR_LENGTH = 200

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")
KeyT = TypeVar("KeyT")
StatementT = TypeVar("StatementT", bound=Select[*tuple[Any, ...]] | SelectOfScalar[Any])

# The bounds keep a forged timestamp convertible to UTC.
CursorTime = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]
TIME_KEY_ADAPTER = TypeAdapter(tuple[CursorTime, UUID])


class PageQuery(Schema):
    """Query parameters of a list route. Subclass it to add filters."""

    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def encode_cursor(key: object) -> str:
    return base64.urlsafe_b64encode(to_json(key)).decode()


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise BadRequestError("cursor is malformed") from error


def limit_newest_first(
    statement: StatementT, time_column: Mapped[Any], id_column: Mapped[UUID], query: PageQuery
) -> StatementT:
    """Restrict `statement` to the page that `query` names, plus one row for `build_page`."""
    conditions = []
    if query.cursor is not None:
        time, row_id = decode_cursor(query.cursor, TIME_KEY_ADAPTER)
        conditions.append(tuple_(time_column, id_column) < tuple_(literal(time), literal(row_id)))
    ordered = statement.where(*conditions).order_by(time_column.desc(), id_column.desc())
    return cast(StatementT, ordered.limit(query.limit + 1))


def limit_oldest_first(
    statement: StatementT,
    time_column: SQLColumnExpression[Any],
    id_column: Mapped[UUID],
    query: PageQuery,
) -> StatementT:
    """The ascending counterpart of `limit_newest_first`."""
    ordered = statement.order_by(time_column, id_column).limit(query.limit + 1)
    if query.cursor is not None:
        key = decode_cursor(query.cursor, TIME_KEY_ADAPTER)
        ordered = ordered.where(tuple_(time_column, id_column) > tuple_(*map(literal, key)))
    return cast(StatementT, ordered)


def build_page(
    rows: Sequence[RowT],
    query: PageQuery,
    *,
    build_item: Callable[[RowT], ItemT],
    get_key: Callable[[RowT], object],
) -> Page[ItemT]:
    """Build a page from up to `query.limit + 1` rows; the extra row signals a next page."""
    page_rows = rows[: query.limit]
    next_cursor = encode_cursor(get_key(page_rows[-1])) if len(rows) > query.limit else None
    return Page(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)
