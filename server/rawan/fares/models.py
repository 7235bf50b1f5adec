from sqlmodel import Field

from rawan.core.database import Table, build_enum_type
from rawan.geo.schemas import VehicleType


class FareRule(Table, table=True):
    __tablename__ = "fare_rules"

    vehicle_type: VehicleType = Field(sa_type=build_enum_type(VehicleType), primary_key=True)
    base_fare: int
    per_km: int
    per_min: int
    minimum_fare: int
