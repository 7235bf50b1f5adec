from datetime import datetime
from uuid import UUID

from pydantic import Field

from rawan.core.fields import MAX_PRICE, Reason
from rawan.core.schemas import Schema
from rawan.dispatch.schemas import DriverLocationPublic
from rawan.drivers.schemas import DriverCardPublic
from rawan.fares.schemas import FareBreakdown, FareRulePublic
from rawan.geo.schemas import Coordinates, Place, VehicleType
from rawan.rides.models import RideActor, RideCancelCause, RideStatus

MAX_RATING = 5


class RideEstimateCreate(Schema):
    pickup: Coordinates
    dropoff: Coordinates


class RideOptionPublic(Schema):
    vehicle_type: VehicleType
    distance_km: float
    duration_min: int
    polyline: str
    fare_estimate: int
    fare_breakdown: FareBreakdown
    fare_rule: FareRulePublic
    pickup_eta_min: int | None = Field(description="null if no driver is free nearby")


class RideEstimatePublic(Schema):
    options: list[RideOptionPublic]


class RideCreate(Schema):
    client_id: UUID
    vehicle_type: VehicleType
    pickup: Place
    dropoff: Place
    expected_fare: int = Field(ge=0, le=MAX_PRICE)
    driver_may_call: bool | None = Field(default=None, description="null keeps the last choice")


class RideCancellationCreate(Schema):
    reason: Reason


class RideRatingCreate(Schema):
    rating: int = Field(ge=1, le=MAX_RATING, strict=True)


class RideCustomerPublic(Schema):
    id: UUID
    name: str
    photo_url: str | None
    phone: str | None = Field(description="Set while the ride is active, if driverMayCall")


class RidePublic(Schema):
    """A ride as one of its parties sees it. It is also the payload of `ride:update`."""

    id: UUID
    version: int
    status: RideStatus
    vehicle_type: VehicleType
    customer_id: UUID
    customer: RideCustomerPublic
    driver_id: UUID | None
    driver: DriverCardPublic | None
    driver_location: DriverLocationPublic | None
    driver_may_call: bool

    pickup: Place
    dropoff: Place
    distance_km: float
    duration_min: int
    polyline: str = Field(description="Empty for the driver once the ride has ended")
    approach_polyline: str | None = Field(description="The driver's route, until pickup")

    fare_rule: FareRulePublic
    fare_estimate: int
    fare_breakdown: FareBreakdown = Field(description="The parts of fareEstimate")
    fare_recalculation: FareBreakdown | None = Field(
        description="Set if the trip was over 20% longer. A lower finalFare means it was capped"
    )
    final_fare: int | None

    cancelled_by: RideActor | None
    cancel_cause: RideCancelCause | None
    cancel_reason: str | None = Field(description="Written by the driver or an admin")
    rating: int | None = Field(description="Always null for the driver")

    search_expires_at: datetime | None
    no_show_at: datetime | None = Field(description="From then the driver may report a no-show")
    overdue_at: datetime | None = Field(description="From then the customer may close the ride")
    created_at: datetime
    updated_at: datetime
    started_at: datetime | None
    ended_at: datetime | None
