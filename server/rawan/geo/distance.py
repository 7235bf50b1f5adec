"""Straight-line distance."""

import math
from typing import Protocol

EARTH_RADIUS_KM = 6371.0088
METERS_PER_KM = 1000


class Position(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


def calculate_distance_km(start: Position, end: Position) -> float:
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    lng_difference = math.radians(end.lng - start.lng)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(lng_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1.0, math.sqrt(haversine)))


def calculate_distance_m(start: Position, end: Position) -> float:
    return calculate_distance_km(start, end) * METERS_PER_KM
