from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rawan.core.schemas import Schema
from rawan.geo.schemas import Coordinates, Place, VehicleType


class JobType(StrEnum):
    RIDE = "ride"
    DELIVERY = "delivery"


class OfferStatus(StrEnum):
    """`released`: the driver left a job that continues. `finished`: the accepted job ended."""

    OPEN = "open"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"
    WITHDRAWN = "withdrawn"
    RELEASED = "released"
    FINISHED = "finished"


class Leg(Schema):
    distance_km: float
    duration_min: int
    polyline: str


class JobSummary(Schema):
    """What a driver needs to decide on a ride or delivery."""

    pickup: Place
    dropoff: Place
    trip: Leg
    earning: int
    cash_to_collect: int
    cash_to_pay: int = Field(description="What a courier pays the restaurant at pickup")
    restaurant_name: str | None


class OfferPublic(JobSummary):
    """The payload of `ride:offer`, sent when an offer opens and whenever its status changes."""

    id: UUID
    job_type: JobType
    job_id: UUID
    status: OfferStatus
    vehicle_type: VehicleType
    approach: Leg = Field(description="From the driver to the pickup")
    created_at: datetime
    expires_at: datetime


class JobReference(Schema):
    type: JobType
    id: UUID


class DriverAssignmentPublic(Schema):
    """At most one of `offer` and `job` is set."""

    online: bool
    offer: OfferPublic | None
    job: JobReference | None


class DriverAvailabilityUpdate(Schema):
    online: bool


class DriverLocationPublic(Coordinates):
    """The payload of the `driver:location` event that a customer receives."""

    job_type: JobType
    job_id: UUID
    sampled_at: datetime
    eta_min: int = Field(description="To the pickup, and after pickup to the drop-off")


class NearbyDriversQuery(Coordinates):
    type: VehicleType


class EarningPublic(Schema):
    id: UUID
    job_type: JobType
    job_id: UUID
    amount: int
    label: str
    distance_km: float
    at: datetime


class EarningsTotal(Schema):
    amount: int
    ride_count: int
    delivery_count: int


class DailyEarnings(EarningsTotal):
    date: date


class EarningsSummaryPublic(Schema):
    today: DailyEarnings
    week: EarningsTotal
    days: list[DailyEarnings] = Field(description="Monday to Sunday in the region's time zone")
