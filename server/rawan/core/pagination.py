"""The query, response and opaque cursor of a list route."""

import base64
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json

from rawan.core.errors import BadRequestError
from rawan.core.schemas import Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
MAX_CURSOR_LENGTH = 200

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")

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
