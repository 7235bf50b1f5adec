"""Keyset pagination of a statement. A module builds its paginators once, at import."""

from collections.abc import Callable, Sequence
from typing import Any, TypeVar

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Integer, Select, SQLColumnExpression, bindparam, tuple_

from rawan.core.database import AnyRow
from rawan.core.pagination import TIME_KEY_ADAPTER, Page, PageQuery, decode_cursor, encode_cursor
from rawan.runtime.transaction import Transaction

ItemT = TypeVar("ItemT")


class Paginator:
    """Pages `statement` by `sort_key`, which must be unique and match `key_adapter`."""

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        sort_key: Sequence[SQLColumnExpression[Any]],
        *,
        descending: bool = True,
        key_adapter: TypeAdapter[Any] = TIME_KEY_ADAPTER,
    ) -> None:
        self.descending = descending
        self._key_adapter = key_adapter
        self._cursor_names = [f"cursor_{index}" for index in range(len(sort_key))]

        columns: list[ColumnElement[Any]] = [
            column.label(f"sort_{index}") for index, column in enumerate(sort_key)
        ]
        self._first_page_statement = (
            statement.add_columns(*columns)
            .order_by(*(column.desc() if descending else column for column in columns))
            .limit(bindparam("row_limit", type_=Integer))
        )
        key = tuple_(*sort_key)
        cursor = tuple_(
            *(
                bindparam(name, type_=column.type)
                for name, column in zip(self._cursor_names, columns, strict=True)
            )
        )
        is_after_cursor = key < cursor if descending else key > cursor
        self._next_page_statement = self._first_page_statement.where(is_after_cursor)

    async def fetch_page(
        self,
        transaction: Transaction,
        query: PageQuery,
        build_item: Callable[[AnyRow], ItemT],
        *filters: ColumnElement[bool],
        **parameters: object,
    ) -> Page[ItemT]:
        """`filters` are optional conditions. `parameters` fill the statement's `bindparam`s."""
        rows = await self.fetch_rows(transaction, query, *filters, **parameters)
        return self.build_page(rows, query, build_item)

    async def fetch_rows(
        self,
        transaction: Transaction,
        query: PageQuery,
        *filters: ColumnElement[bool],
        **parameters: object,
    ) -> Sequence[AnyRow]:
        """Fetch up to `query.limit + 1` rows; the extra row signals a next page."""
        statement = self._first_page_statement
        if query.cursor is not None:
            statement = self._next_page_statement
            key = decode_cursor(query.cursor, self._key_adapter)
            parameters.update(zip(self._cursor_names, key, strict=True))
        if filters:
            statement = statement.where(*filters)
        return await transaction.fetch_rows(statement, row_limit=query.limit + 1, **parameters)

    def build_page(
        self, rows: Sequence[AnyRow], query: PageQuery, build_item: Callable[[AnyRow], ItemT]
    ) -> Page[ItemT]:
        page_rows = rows[: query.limit]
        has_next_page = len(rows) > query.limit
        next_cursor = encode_cursor(self.get_sort_key(page_rows[-1])) if has_next_page else None
        return Page(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)

    def get_sort_key(self, row: AnyRow) -> tuple[Any, ...]:
        return tuple(row[-len(self._cursor_names) :])


async def fetch_merged_page(
    transaction: Transaction,
    paginators: Sequence[Paginator],
    query: PageQuery,
    build_item: Callable[[AnyRow], ItemT],
    **parameters: object,
) -> Page[ItemT]:
    """Merge the rows of `paginators`, which must have the same key types and direction."""
    rows: list[AnyRow] = []
    for paginator in paginators:
        rows += await paginator.fetch_rows(transaction, query, **parameters)
    rows.sort(key=paginators[0].get_sort_key, reverse=paginators[0].descending)
    return paginators[0].build_page(rows, query, build_item)
