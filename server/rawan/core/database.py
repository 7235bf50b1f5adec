"""Engine creation, the base class of all tables and shared column types."""

from enum import StrEnum
from typing import Any, Generic, TypeVar

from pydantic import TypeAdapter
from pydantic_core import from_json
from sqlalchemy import DateTime, Dialect, Enum, MetaData, Row, TypeDecorator, bindparam, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import SQLModel

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
MAX_ENUM_VALUE_LENGTH = 40
# The API has more distinct statements than the default of 100.
PREPARED_STATEMENT_CACHE_SIZE = 500

ValueT = TypeVar("ValueT")
AnyRow = Row[*tuple[Any, ...]]

# Stands for `transaction.now` in a statement that is built at import.
NOW_PARAMETER = bindparam("now", type_=DateTime(timezone=True))


class Table(SQLModel):
    # Deterministic constraint names let a later migration alter or drop them.
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )


class JsonType(TypeDecorator[ValueT], Generic[ValueT]):
    """A JSONB column that holds a Pydantic-validated value. Assign it; do not mutate it."""

    impl = JSONB
    cache_ok = True

    def __init__(self, value_type: type[ValueT]) -> None:
        super().__init__(none_as_null=True)
        self.value_type = value_type
        self._adapter = TypeAdapter(value_type)

    def process_bind_param(self, value: ValueT | None, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> ValueT | None:
        return None if value is None else self._adapter.validate_python(value)


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the values of `enum_class` as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=MAX_ENUM_VALUE_LENGTH,
        values_callable=lambda members: [member.value for member in members],
    )


def convert_row_to_dict(row: AnyRow) -> dict[str, Any]:
    """Pydantic validates a dictionary several times faster than the attributes of a row."""
    return dict(zip(row._fields, row, strict=True))


def create_database_engine(database_url: str, pool_size: int = 1) -> AsyncEngine:
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Statement parameters hold users' data, which must not reach a log through an exception.
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "prepared_statement_cache_size": PREPARED_STATEMENT_CACHE_SIZE,
        },
    )
