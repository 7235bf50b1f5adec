"""A route and its geometry."""

from dataclasses import dataclass

import numpy as np
import polyline
import shapely
from shapely.ops import substring

from rawan.geo.projection import FloatArray, IndexArray, Projection
from rawan.geo.routing.road_table import RoadTable

# The simplification tolerance grows with the distance, which bounds a long route's payload.
MIN_TOLERANCE_KM = 0.006
TOLERANCE_PER_KM = 0.00015
COORDINATE_DECIMALS = 6


@dataclass(frozen=True)
class Route:
    distance_km: float
    duration_min: float
    # `(lat, lng)` pairs from the start position to the end position.
    points: list[tuple[float, float]]

    @property
    def polyline(self) -> str:
        """`points` in Google's encoded polyline format."""
        encoded_points: str = polyline.encode(self.points)
        return encoded_points


@dataclass(frozen=True)
class RoadPath:
    """The roads of a route in travel order, each with an `[entry, exit]` row of `fractions`."""

    roads: IndexArray
    fractions: FloatArray
    access_distance_km: float
    duration_min: float


def build_route(
    path: RoadPath, start: FloatArray, end: FloatArray, table: RoadTable, projection: Projection
) -> Route:
    """Build the route that joins the projected points `start` and `end` along `path`."""
    spans = path.fractions[:, 1] - path.fractions[:, 0]
    distance_km = float(np.abs(spans) @ table.lengths_km[path.roads] + path.access_distance_km)

    lines = table.lines[path.roads]
    lines[spans < 0] = shapely.reverse(lines[spans < 0])
    for index in (0, -1):
        entry_fraction, exit_fraction = path.fractions[index]
        full_line = table.lines[path.roads[index]]
        lines[index] = substring(full_line, entry_fraction, exit_fraction, normalized=True)
    line = shapely.linestrings(np.vstack([start, shapely.get_coordinates(lines), end]))

    tolerance_km = max(MIN_TOLERANCE_KM, TOLERANCE_PER_KM * distance_km)
    simplified_line = shapely.simplify(line, tolerance_km, preserve_topology=False)
    coordinates = projection.unproject_points(shapely.get_coordinates(simplified_line))
    points = [(lat, lng) for lng, lat in coordinates.round(COORDINATE_DECIMALS).tolist()]
    return Route(distance_km, path.duration_min, points)
