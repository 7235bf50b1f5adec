"""Routes with the rounded distance and duration that users see."""

import polyline

from rawan.dispatch.schemas import Leg
from rawan.fares.calculation import round_distance
from rawan.geo.distance import Position, calculate_distance_km
from rawan.geo.errors import OutsideServiceAreaError, RouteNotFoundError
from rawan.geo.region import Region
from rawan.geo.schemas import VehicleType

OFF_ROAD_MINUTES_PER_KM = 3


def find_leg(region: Region, start: Position, end: Position, vehicle_type: VehicleType) -> Leg:
    route = region.road_network.find_route(start, end, vehicle_type)
    return _build_leg(route.distance_km, route.duration_min, route.polyline)


def estimate_leg(region: Region, start: Position, end: Position, vehicle_type: VehicleType) -> Leg:
    """Like `find_leg`, with a straight line for a driver who is off the road network."""
    try:
        return find_leg(region, start, end, vehicle_type)
    except (OutsideServiceAreaError, RouteNotFoundError):
        distance_km = calculate_distance_km(start, end)
        line = polyline.encode([(start.lat, start.lng), (end.lat, end.lng)])
        return _build_leg(distance_km, distance_km * OFF_ROAD_MINUTES_PER_KM, line)


def _build_leg(distance_km: float, duration_min: float, encoded_points: str) -> Leg:
    return Leg(
        distance_km=float(round_distance(distance_km)),
        duration_min=max(1, round(duration_min)),
        polyline=encoded_points,
    )
