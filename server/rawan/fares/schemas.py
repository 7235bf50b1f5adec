from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from rawan.core.fields import ParsePrice
from rawan.core.schemas import Schema
from rawan.geo.schemas import VehicleType

FARE_STEP = 10
MAX_RATE = 10_000


def check_fare_step(amount: int) -> int:
    if amount % FARE_STEP:
        raise PydanticCustomError("fare_step", "expected a multiple of {step}", {"step": FARE_STEP})
    return amount


Rate = Annotated[int, Field(ge=0, le=MAX_RATE, strict=True), ParsePrice]


class FareRuleUpdate(Schema):
    base_fare: Rate
    per_km: Rate
    per_min: Rate
    minimum_fare: Annotated[Rate, AfterValidator(check_fare_step)]


class FareRulePublic(Schema):
    vehicle_type: VehicleType
    base_fare: int
    per_km: int
    per_min: int
    minimum_fare: int


class FareBreakdown(Schema):
    """The five amounts add up to `total`."""

    distance_km: float
    duration_min: int
    base_fare: int
    distance_fare: int
    time_fare: int
    minimum_fare_adjustment: int
    rounding_adjustment: int
    total: int
