from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, col

from rawan.core.database import JsonType, Table, build_enum_type
from rawan.dispatch.transitions import TransitionTable
from rawan.fares.schemas import FareBreakdown, FareRulePublic
from rawan.geo.schemas import Place, VehicleType

NO_SHOW_DELAY = timedelta(minutes=5)
IS_RIDE_CANCELLED_AFTER_PICKUP = text("started_at IS NOT NULL AND cancelled_by IS NOT NULL")


class RideStatus(StrEnum):
    REQUESTED = "requested"
    ACCEPTED = "accepted"
    ARRIVING = "arriving"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    NO_DRIVER = "no_driver"


RIDE_TRANSITIONS: TransitionTable[RideStatus] = {
    RideStatus.REQUESTED: {RideStatus.ACCEPTED, RideStatus.NO_DRIVER, RideStatus.CANCELLED},
    RideStatus.ACCEPTED: {RideStatus.ARRIVING, RideStatus.REQUESTED, RideStatus.CANCELLED},
    RideStatus.ARRIVING: {RideStatus.IN_PROGRESS, RideStatus.REQUESTED, RideStatus.CANCELLED},
    RideStatus.IN_PROGRESS: {RideStatus.COMPLETED, RideStatus.CANCELLED},
}


class RideActor(StrEnum):
    CUSTOMER = "customer"
    DRIVER = "driver"
    ADMIN = "admin"


class RideCancelCause(StrEnum):
    NO_SHOW = "no_show"
    OVERDUE = "overdue"


class Ride(Table, table=True):
    """A ride is active while `ended_at` is null. Each deadline is null unless it applies."""

    __tablename__ = "rides"
    __table_args__ = (
        UniqueConstraint("customer_id", "client_id"),
        Index(
            "uq_rides_active", "customer_id", unique=True, postgresql_where=text("ended_at IS NULL")
        ),
        Index(None, "customer_id", "created_at", "id"),
        Index(None, "driver_id", "created_at", "id"),
        Index(None, "created_at", "id"),
        Index("ix_rides_cancelled", "ended_at", postgresql_where=IS_RIDE_CANCELLED_AFTER_PICKUP),
        Index(None, "search_expires_at", postgresql_where=text("search_expires_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    client_id: UUID
    customer_id: UUID = Field(foreign_key="users.id")
    driver_id: UUID | None = Field(default=None, foreign_key="users.id")
    driver_may_call: bool
    vehicle_type: VehicleType = Field(sa_type=build_enum_type(VehicleType))
    status: RideStatus = Field(default=RideStatus.REQUESTED, sa_type=build_enum_type(RideStatus))
    version: int = 1

    pickup: Place = Field(sa_type=JsonType(Place))
    dropoff: Place = Field(sa_type=JsonType(Place))
    distance_km: float
    duration_min: int
    polyline: str

    fare_rule: FareRulePublic = Field(sa_type=JsonType(FareRulePublic))
    fare_estimate: int
    fare_recalculation: FareBreakdown | None = Field(default=None, sa_type=JsonType(FareBreakdown))
    final_fare: int | None = None

    decline_count: int = 0
    cancelled_by: RideActor | None = Field(default=None, sa_type=build_enum_type(RideActor))
    cancel_cause: RideCancelCause | None = Field(
        default=None, sa_type=build_enum_type(RideCancelCause)
    )
    cancel_reason: str | None = None
    rating: int | None = None

    search_expires_at: datetime | None
    no_show_at: datetime | None = None
    overdue_at: datetime | None = None
    created_at: datetime
    updated_at: datetime
    started_at: datetime | None = None
    ended_at: datetime | None = None


IS_RIDE_ACTIVE = col(Ride.ended_at).is_(None)


class FormerRideDriver(Table, table=True):
    """A driver who left a ride before pickup. Its notifications still quote that driver."""

    __tablename__ = "former_ride_drivers"

    driver_id: UUID = Field(foreign_key="users.id", primary_key=True)
    ride_id: UUID = Field(foreign_key="rides.id", primary_key=True)


class RideSample(Table, table=True):
    """A location sample of a ride in progress. The primary key drops a repeated one."""

    __tablename__ = "ride_samples"

    ride_id: UUID = Field(foreign_key="rides.id", primary_key=True)
    recorded_at: datetime = Field(primary_key=True)
    sampled_at: datetime
    lat: float
    lng: float
    accuracy_m: float
