"""Assumed average speeds, including stops and traffic. Region files have no speed limits."""

from typing import NamedTuple

from rawan.geo.schemas import VehicleType


class Speeds(NamedTuple):
    urban_kmh: float
    rural_kmh: float


CAR_SPEEDS = {
    "motorway": Speeds(70, 95),
    "trunk": Speeds(28, 55),
    "primary": Speeds(25, 45),
    "secondary": Speeds(23, 38),
    "tertiary": Speeds(21, 30),
    "unclassified": Speeds(18, 24),
    "residential": Speeds(16, 20),
}
MINOR_ROAD_SPEEDS = Speeds(13, 15)
# Applies between a position and the road. It is below every road's speed, so it is no shortcut.
ACCESS_SPEED_KMH = 12
# Urban speeds apply within this distance of the region's center.
URBAN_RADIUS_KM = 14
BIKE_URBAN_SPEED_FACTOR = 1.1
BIKE_MAX_SPEED_KMH = 45
MINUTES_PER_HOUR = 60


def get_speed_kmh(highway: str, vehicle_type: VehicleType, is_urban: bool) -> float:
    """Return 0 for a road that `vehicle_type` may not use."""
    road_class = highway.removesuffix("_link")
    speeds = CAR_SPEEDS.get(road_class, MINOR_ROAD_SPEEDS)
    if vehicle_type == VehicleType.CAR:
        return speeds.urban_kmh if is_urban else speeds.rural_kmh
    if road_class == "motorway":
        return 0
    if is_urban:
        return speeds.urban_kmh * BIKE_URBAN_SPEED_FACTOR
    return min(speeds.rural_kmh, BIKE_MAX_SPEED_KMH)
