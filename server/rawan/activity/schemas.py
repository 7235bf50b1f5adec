from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from rawan.core.schemas import Schema
from rawan.geo.schemas import VehicleType
from rawan.orders.schemas import OrderStatus
from rawan.rides.models import RideStatus


class ActivityBase(Schema):
    id: UUID
    version: int
    title: str = Field(description="The drop-off of a ride, or the restaurant of an order")
    amount: int
    created_at: datetime


class RideActivityPublic(ActivityBase):
    type: Literal["ride"]
    status: RideStatus
    vehicle_type: VehicleType
    pickup_label: str


class OrderActivityPublic(ActivityBase):
    type: Literal["order"]
    status: OrderStatus
    number: int
    address_label: str
    estimated_arrival_at: datetime | None


JobActivity = RideActivityPublic | OrderActivityPublic


class ActivityPublic(RootModel[JobActivity]):
    root: Annotated[JobActivity, Field(discriminator="type")]
