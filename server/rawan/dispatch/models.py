from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, col

from rawan.core.database import JsonType, Table, build_enum_type
from rawan.dispatch.schemas import JobSummary, JobType, Leg, OfferStatus
from rawan.geo.schemas import Place, VehicleType

ACTIVE_PREDICATE = text("closed_at IS NULL")


class Offer(Table, table=True):
    """A job offered to one driver. Once accepted, the row is that driver's assignment.

    It is active, with a null `closed_at`, while its status is `open` or `accepted`.
    """

    __tablename__ = "offers"
    __table_args__ = (
        Index("uq_offers_driver", "driver_id", unique=True, postgresql_where=ACTIVE_PREDICATE),
        Index("uq_offers_job", "job_id", unique=True, postgresql_where=ACTIVE_PREDICATE),
        UniqueConstraint("job_id", "driver_id", "search_round"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    job_type: JobType = Field(sa_type=build_enum_type(JobType))
    job_id: UUID
    search_round: int
    customer_id: UUID = Field(foreign_key="users.id")
    driver_id: UUID = Field(foreign_key="users.id")
    vehicle_type: VehicleType = Field(sa_type=build_enum_type(VehicleType))
    status: OfferStatus = Field(default=OfferStatus.OPEN, sa_type=build_enum_type(OfferStatus))
    summary: JobSummary = Field(sa_type=JsonType(JobSummary))
    approach: Leg = Field(sa_type=JsonType(Leg))
    eta_min: int
    eta_calculated_at: datetime
    created_at: datetime
    expires_at: datetime
    accepted_at: datetime | None = None
    picked_up_at: datetime | None = None
    closed_at: datetime | None = Field(default=None, index=True)

    @property
    def destination(self) -> Place:
        return self.summary.pickup if self.picked_up_at is None else self.summary.dropoff


IS_OFFER_ACTIVE = col(Offer.closed_at).is_(None)


class Earning(Table, table=True):
    __tablename__ = "earnings"
    __table_args__ = (Index(None, "driver_id", "at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    driver_id: UUID = Field(foreign_key="users.id")
    job_type: JobType = Field(sa_type=build_enum_type(JobType))
    job_id: UUID = Field(unique=True)
    amount: int
    label: str
    distance_km: float
    at: datetime
