"""The road positions at which a route can start or end."""

from dataclasses import dataclass

import numpy as np
import shapely

from rawan.geo.projection import FloatArray, IndexArray
from rawan.geo.routing.road_table import RoadTable
from rawan.geo.routing.speeds import ACCESS_SPEED_KMH, MINUTES_PER_HOUR

MAX_ROAD_DISTANCE_KM = 3
# The nearest road alone is often the wrong carriageway, so roads slightly farther compete with it.
SNAP_RADIUS_FACTOR = 2
SNAP_RADIUS_MARGIN_KM = 0.04


@dataclass(frozen=True)
class Snaps:
    """The nearest position on each road near `point`, as parallel arrays."""

    point: FloatArray
    roads: IndexArray
    # 0 is the start of the road and 1 its end.
    fractions: FloatArray
    access_distances_km: FloatArray

    @property
    def access_durations_min(self) -> FloatArray:
        return self.access_distances_km * (MINUTES_PER_HOUR / ACCESS_SPEED_KMH)


class RoadIndex:
    """A spatial index of the `roads` of `table` that one vehicle type may use."""

    def __init__(self, table: RoadTable, roads: IndexArray) -> None:
        # A position has no fraction along a line of zero length.
        self._roads = roads[shapely.length(table.lines[roads]) > 0]
        self._tree = shapely.STRtree(table.lines[self._roads])

    def snap_point(self, point: FloatArray) -> Snaps | None:
        """Return None if no road is within `MAX_ROAD_DISTANCE_KM` of the projected `point`."""
        geometry = shapely.Point(point)
        _, nearest_distances_km = self._tree.query_nearest(
            geometry, return_distance=True, all_matches=False
        )
        nearest_distance_km = nearest_distances_km.min(initial=np.inf)
        if nearest_distance_km > MAX_ROAD_DISTANCE_KM:
            return None
        radius_km = SNAP_RADIUS_FACTOR * nearest_distance_km + SNAP_RADIUS_MARGIN_KM
        indexes = self._tree.query(geometry, "dwithin", radius_km)
        lines = self._tree.geometries[indexes]
        return Snaps(
            point=point,
            roads=self._roads[indexes],
            fractions=shapely.line_locate_point(lines, geometry, normalized=True),
            access_distances_km=shapely.distance(lines, geometry),
        )
