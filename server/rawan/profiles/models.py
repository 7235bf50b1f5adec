from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from rawan.core.database import JsonType, Table, build_enum_type
from rawan.geo.schemas import Place


class SavedPlaceKind(StrEnum):
    HOME = "home"
    WORK = "work"
    OTHER = "other"


class SavedPlace(Table, table=True):
    __tablename__ = "saved_places"
    __table_args__ = (
        UniqueConstraint("user_id", "client_id"),
        Index(None, "user_id", "kind", unique=True, postgresql_where=text("kind <> 'other'")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    client_id: UUID
    kind: SavedPlaceKind = Field(sa_type=build_enum_type(SavedPlaceKind))
    name: str | None
    place: Place = Field(sa_type=JsonType(Place))
    created_at: datetime
