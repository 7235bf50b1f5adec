from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Identity, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field

from rawan.core.database import Table, build_enum_type


class ListingType(StrEnum):
    ITEM = "item"
    SERVICE = "service"


class ListingStatus(StrEnum):
    ACTIVE = "active"
    SOLD = "sold"
    REMOVED = "removed"


class ListingCategory(StrEnum):
    PHONES = "phones"
    ELECTRONICS = "electronics"
    VEHICLES = "vehicles"
    HOUSEHOLD = "household"
    FASHION = "fashion"
    LIVESTOCK = "livestock"
    TOOLS = "tools"
    PLUMBING = "plumbing"
    ELECTRICAL = "electrical"
    CONSTRUCTION = "construction"
    TAILORING = "tailoring"
    TUTORING = "tutoring"
    REPAIR = "repair"
    TRANSPORT = "transport"
    OTHER = "other"


CATEGORIES_BY_TYPE = {
    ListingType.ITEM: (
        ListingCategory.PHONES,
        ListingCategory.ELECTRONICS,
        ListingCategory.VEHICLES,
        ListingCategory.HOUSEHOLD,
        ListingCategory.FASHION,
        ListingCategory.LIVESTOCK,
        ListingCategory.TOOLS,
        ListingCategory.OTHER,
    ),
    ListingType.SERVICE: (
        ListingCategory.PLUMBING,
        ListingCategory.ELECTRICAL,
        ListingCategory.CONSTRUCTION,
        ListingCategory.TAILORING,
        ListingCategory.TUTORING,
        ListingCategory.REPAIR,
        ListingCategory.TRANSPORT,
        ListingCategory.OTHER,
    ),
}

# Queries repeat this literal predicate: a bound parameter would not match the partial indexes.
IS_NOT_REMOVED = text("status <> 'removed'")


class Listing(Table, table=True):
    """`lat` and `lng` are a grid point, and `mercator_x` and `mercator_y` are its projection."""

    __tablename__ = "listings"
    __table_args__ = (
        UniqueConstraint("seller_id", "client_id"),
        Index(None, "seller_id", "created_at", "id"),
        Index(
            "ix_listings_feed",
            text("point(mercator_x, mercator_y)"),
            "sequence",
            "category",
            "type",
            "price",
            postgresql_using="gist",
            postgresql_where=IS_NOT_REMOVED,
        ),
        Index(
            None,
            "search_key",
            postgresql_using="gin",
            postgresql_ops={"search_key": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
            postgresql_where=IS_NOT_REMOVED,
        ),
        CheckConstraint("status <> 'sold' OR (type = 'item' AND sold_at IS NOT NULL)", name="sold"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sequence: int = Field(default=None, sa_column_args=[Identity()])
    seller_id: UUID = Field(foreign_key="users.id")
    client_id: UUID
    type: ListingType = Field(sa_type=build_enum_type(ListingType))
    category: ListingCategory = Field(sa_type=build_enum_type(ListingCategory))
    title: str
    description: str
    price: int | None
    price_note: str
    service_area: str
    search_key: str
    photo_ids: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    lat: float
    lng: float
    mercator_x: float
    mercator_y: float
    locality_names: dict[str, str] = Field(sa_type=JSONB)
    status: ListingStatus = Field(
        default=ListingStatus.ACTIVE, sa_type=build_enum_type(ListingStatus)
    )
    created_at: datetime
    sold_at: datetime | None = None

    @property
    def cover_photo_id(self) -> UUID | None:
        return next(iter(self.photo_ids), None)
