"""The grid that hides a seller's address, and the plane on which the feed is ordered."""

import math

from rawan.geo.distance import EARTH_RADIUS_KM, Position
from rawan.geo.schemas import Coordinates

GRID_SIZE_KM = 0.5
LATITUDE_STEP = math.degrees(GRID_SIZE_KM / EARTH_RADIUS_KM)
COORDINATE_DECIMALS = 5


def snap_to_grid(position: Position) -> Coordinates:
    lat = _round_to_step(position.lat, LATITUDE_STEP)
    longitude_step = LATITUDE_STEP / math.cos(math.radians(lat))
    return Coordinates(lat=lat, lng=_round_to_step(position.lng, longitude_step))


def project_to_mercator(position: Position) -> tuple[float, float]:
    """Mercator scales both axes equally, so plane distance orders nearby points in any region."""
    return math.radians(position.lng), math.asinh(math.tan(math.radians(position.lat)))


def _round_to_step(degrees: float, step: float) -> float:
    return round(round(degrees / step) * step, COORDINATE_DECIMALS)
