from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from rawan.core.database import Table, build_enum_type


class PhotoPurpose(StrEnum):
    PROFILE = "profile"
    LISTING = "listing"
    RESTAURANT = "restaurant"
    MENU_ITEM = "menu_item"
    LICENCE = "licence"
    CHAT = "chat"


PRIVATE_PURPOSES = frozenset({PhotoPurpose.LICENCE, PhotoPurpose.CHAT})


class Photo(Table, table=True):
    __tablename__ = "photos"
    __table_args__ = (
        Index(None, "owner_id", "created_at"),
        Index("ix_photos_unattached", "created_at", postgresql_where=text("reference_count = 0")),
        CheckConstraint("reference_count >= 0", name="reference_count"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    owner_id: UUID = Field(foreign_key="users.id")
    purpose: PhotoPurpose = Field(sa_type=build_enum_type(PhotoPurpose))
    reference_count: int = 0
    created_at: datetime
