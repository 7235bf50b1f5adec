"""A region's roads as parallel arrays, indexed by road."""

from collections.abc import Sequence

import numpy as np
import shapely

from rawan.geo.distance import METERS_PER_KM
from rawan.geo.files.roads import Road
from rawan.geo.projection import KM_PER_DEGREE, IndexArray, Projection


class RoadTable:
    def __init__(self, roads: Sequence[Road], projection: Projection) -> None:
        self.lines = np.array(
            [
                shapely.linestrings(projection.project_coordinates(road.coordinates))
                for road in roads
            ]
        )
        self.lengths_km = np.array([measure_length_km(road) for road in roads])
        self.is_oneway = np.array([road.is_oneway for road in roads])
        self.junctions = index_junctions(roads)
        self.junction_count = int(self.junctions.max()) + 1


def measure_length_km(road: Road) -> float:
    if road.length_m is not None:
        return road.length_m / METERS_PER_KM
    lng_steps, lat_steps = (road.coordinates[1:] - road.coordinates[:-1]).T
    lng_scales = np.cos(np.radians(road.coordinates[:-1, 1] + lat_steps / 2))
    return float(np.hypot(lng_steps * lng_scales, lat_steps).sum()) * KM_PER_DEGREE


def index_junctions(roads: Sequence[Road]) -> IndexArray:
    """Return one `[start, end]` row of junction indexes per road."""
    end_coordinates = np.concatenate([road.coordinates[[0, -1]] for road in roads])
    _, junctions = np.unique(end_coordinates, axis=0, return_inverse=True)
    return junctions.reshape(-1, 2)
