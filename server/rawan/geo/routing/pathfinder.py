"""The fastest path between snapped positions for one vehicle type."""

import math
from dataclasses import dataclass

import numpy as np

from rawan.geo.projection import FloatArray, IndexArray
from rawan.geo.routing.graph import JunctionGraph, Terminals
from rawan.geo.routing.road_table import RoadTable
from rawan.geo.routing.route import RoadPath
from rawan.geo.routing.snapping import RoadIndex, Snaps
from rawan.geo.routing.speeds import MINUTES_PER_HOUR

# Most city routes are faster than this estimate from the straight-line distance.
ESTIMATED_MIN_PER_KM = 2.8
ESTIMATED_BASE_MIN = 7

# A direction is an `[entry, exit]` pair of road ends, where 0 is the road's start and 1 its end.
FORWARD, BACKWARD = (0, 1), (1, 0)
ENTRY, EXIT = 0, 1


@dataclass(frozen=True)
class SnapTerminals(Terminals):
    """Terminals that each join one snapped position to one end of its road."""

    snap_indexes: IndexArray
    road_ends: IndexArray


class Pathfinder:
    def __init__(self, table: RoadTable, speeds_kmh: FloatArray) -> None:
        self._table = table
        roads = np.flatnonzero(speeds_kmh)
        self.road_index = RoadIndex(table, roads)
        self.durations_min = np.full(len(speeds_kmh), np.inf)
        self.durations_min[roads] = MINUTES_PER_HOUR * table.lengths_km[roads] / speeds_kmh[roads]
        self._arc_roads, self._arc_directions = self._list_through_arcs(roads)
        self._graph = JunctionGraph(
            table.junctions[self._arc_roads[:, np.newaxis], self._arc_directions],
            self.durations_min[self._arc_roads],
            table.junction_count,
        )

    def find_path(self, start: Snaps, end: Snaps) -> RoadPath | None:
        paths = (self._find_single_road_path(start, end), self._find_junction_path(start, end))
        return min(filter(None, paths), key=lambda path: path.duration_min, default=None)

    def _list_directions(self, roads: IndexArray) -> tuple[IndexArray, IndexArray]:
        """Return an index into `roads` and a direction for each legal direction of travel."""
        two_way_indexes = np.flatnonzero(~self._table.is_oneway[roads])
        indexes = np.concatenate([np.arange(len(roads)), two_way_indexes])
        return indexes, np.repeat([FORWARD, BACKWARD], [len(roads), len(two_way_indexes)], axis=0)

    def _list_through_arcs(self, roads: IndexArray) -> tuple[IndexArray, IndexArray]:
        """Return each arc's road and direction, omitting arcs into dead ends: no path uses one."""
        indexes, directions = self._list_directions(roads)
        heads = self._table.junctions[roads[indexes], directions[:, EXIT]]
        is_through_arc = np.bincount(self._table.junctions.ravel())[heads] > 1
        return roads[indexes][is_through_arc], directions[is_through_arc]

    def _build_terminals(self, snaps: Snaps, direction_column: int) -> SnapTerminals:
        indexes, directions = self._list_directions(snaps.roads)
        roads, road_ends = snaps.roads[indexes], directions[:, direction_column]
        spans = np.abs(road_ends - snaps.fractions[indexes])
        return SnapTerminals(
            junctions=self._table.junctions[roads, road_ends],
            costs=snaps.access_durations_min[indexes] + spans * self.durations_min[roads],
            snap_indexes=indexes,
            road_ends=road_ends,
        )

    def _find_junction_path(self, start: Snaps, end: Snaps) -> RoadPath | None:
        sources, targets = self._build_terminals(start, EXIT), self._build_terminals(end, ENTRY)
        estimate_min = ESTIMATED_BASE_MIN + ESTIMATED_MIN_PER_KM * math.dist(start.point, end.point)
        path = self._graph.find_path(sources, targets, estimate_min)
        if path is None:
            return None
        start_index = sources.snap_indexes[path.source_index]
        end_index = targets.snap_indexes[path.target_index]
        first_fractions = [start.fractions[start_index], sources.road_ends[path.source_index]]
        last_fractions = [targets.road_ends[path.target_index], end.fractions[end_index]]
        return RoadPath(
            roads=np.hstack(
                [start.roads[start_index], self._arc_roads[path.arcs], end.roads[end_index]]
            ),
            fractions=np.vstack([first_fractions, self._arc_directions[path.arcs], last_fractions]),
            access_distance_km=start.access_distances_km[start_index]
            + end.access_distances_km[end_index],
            duration_min=path.cost,
        )

    def _find_single_road_path(self, start: Snaps, end: Snaps) -> RoadPath | None:
        """Return the fastest path that stays on a road near both ends and passes no junction."""
        roads, start_indexes, end_indexes = np.intersect1d(
            start.roads, end.roads, assume_unique=True, return_indices=True
        )
        spans = end.fractions[end_indexes] - start.fractions[start_indexes]
        is_legal = (spans >= 0) | ~self._table.is_oneway[roads]
        if not is_legal.any():
            return None
        durations_min = (
            start.access_durations_min[start_indexes]
            + np.abs(spans) * self.durations_min[roads]
            + end.access_durations_min[end_indexes]
        )
        fastest_index = np.where(is_legal, durations_min, np.inf).argmin()
        start_index, end_index = start_indexes[fastest_index], end_indexes[fastest_index]
        return RoadPath(
            roads=roads[[fastest_index]],
            fractions=np.array([[start.fractions[start_index], end.fractions[end_index]]]),
            access_distance_km=start.access_distances_km[start_index]
            + end.access_distances_km[end_index],
            duration_min=float(durations_min[fastest_index]),
        )
