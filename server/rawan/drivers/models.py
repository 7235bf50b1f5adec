from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from rawan.core.database import Table, build_enum_type
from rawan.geo.schemas import VehicleType


class DriverStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class DriverProfile(Table, table=True):
    __tablename__ = "driver_profiles"
    __table_args__ = (
        Index(None, "status", "applied_at", "user_id"),
        Index("ix_driver_profiles_online", "vehicle_type", postgresql_where=text("online")),
        CheckConstraint("NOT online OR status = 'approved'", name="online_requires_approval"),
    )

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    vehicle_type: VehicleType = Field(sa_type=build_enum_type(VehicleType))
    vehicle_model: str
    vehicle_color: str
    plate: str
    encrypted_cnic: bytes
    licence_photo_id: UUID
    status: DriverStatus = Field(sa_type=build_enum_type(DriverStatus))
    status_reason: str | None = None
    applied_at: datetime
    online: bool = False
    consecutive_timeout_count: int = 0
    rating_sum: int = 0
    rating_count: int = 0

    @property
    def rating(self) -> float | None:
        return round(self.rating_sum / self.rating_count, 1) if self.rating_count else None


class DriverLocation(Table, table=True):
    """A driver's newest sample. It has no secondary index, so that updates stay cheap."""

    __tablename__ = "driver_locations"

    driver_id: UUID = Field(
        foreign_key="driver_profiles.user_id", ondelete="CASCADE", primary_key=True
    )
    lat: float
    lng: float
    sampled_at: datetime
