from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, RootModel

from rawan.activity.schemas import OrderActivityPublic, RideActivityPublic
from rawan.admin.schemas import ContactPublic
from rawan.core.schemas import Schema
from rawan.geo.schemas import Place, VehicleType
from rawan.orders.schemas import OrderEndCause, OrderLine, OrderStatus
from rawan.rides.models import RideActor, RideStatus


class JobSummaryBase(Schema):
    customer_name: str
    is_overdue: bool
    end_reason: str | None


class AdminRideSummaryPublic(RideActivityPublic, JobSummaryBase):
    pass


class AdminOrderSummaryPublic(OrderActivityPublic, JobSummaryBase):
    pass


class AdminJobSummaryPublic(RootModel[AdminRideSummaryPublic | AdminOrderSummaryPublic]):
    root: Annotated[AdminRideSummaryPublic | AdminOrderSummaryPublic, Field(discriminator="type")]


class JobDetailBase(Schema):
    id: UUID
    customer: ContactPublic
    driver: ContactPublic | None = Field(description="The driver of a ride, or an order's courier")
    plate: str | None
    pickup: Place
    dropoff: Place
    is_overdue: bool
    end_reason: str | None
    created_at: datetime
    ended_at: datetime | None


class AdminRidePublic(JobDetailBase):
    status: RideStatus
    vehicle_type: VehicleType
    distance_km: float
    fare_estimate: int
    final_fare: int | None
    cancelled_by: RideActor | None


class AdminOrderPublic(JobDetailBase):
    status: OrderStatus
    number: int
    vendor: ContactPublic
    restaurant_name: str
    restaurant_phone: str
    lines: list[OrderLine]
    note: str
    subtotal: int
    delivery_fee: int
    total: int
    end_cause: OrderEndCause | None
