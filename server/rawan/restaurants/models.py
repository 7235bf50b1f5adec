from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from rawan.core.database import JsonType, Table, build_enum_type
from rawan.geo.schemas import Place


class RestaurantStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class Restaurant(Table, table=True):
    """`lat`, `lng` and `locality_names` are derived from `location`, for the public list."""

    __tablename__ = "restaurants"
    __table_args__ = (
        Index(None, "status", "applied_at", "id"),
        CheckConstraint("status = 'approved' OR NOT is_open", name="open_only_if_approved"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    owner_id: UUID = Field(foreign_key="users.id", unique=True)
    name: str
    search_key: str
    phone: str
    photo_id: UUID | None
    location: Place = Field(sa_type=JsonType(Place))
    lat: float
    lng: float
    locality_names: dict[str, str] = Field(sa_type=JSONB)
    delivery_fee: int
    min_order: int
    delivery_radius_km: int
    is_open: bool = False
    missed_order_count: int = 0
    status: RestaurantStatus = Field(
        default=RestaurantStatus.PENDING, sa_type=build_enum_type(RestaurantStatus)
    )
    status_reason: str | None = None
    applied_at: datetime


class MenuItem(Table, table=True):
    """A menu is ordered by `category_index`, which a category's items share, then `item_index`."""

    __tablename__ = "menu_items"
    __table_args__ = (
        UniqueConstraint("restaurant_id", "client_id"),
        Index(
            None,
            "search_key",
            postgresql_using="gin",
            postgresql_ops={"search_key": "gin_trgm_ops"},
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    restaurant_id: UUID = Field(foreign_key="restaurants.id")
    client_id: UUID
    category: str
    category_index: int
    item_index: int
    name: str
    description: str
    search_key: str
    price: int
    photo_id: UUID | None
    available: bool
