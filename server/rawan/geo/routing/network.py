"""Routes along a region's roads."""

from collections.abc import Sequence

import numpy as np
import shapely

from rawan.geo.distance import Position
from rawan.geo.errors import OutsideServiceAreaError, RouteNotFoundError
from rawan.geo.files.roads import Road
from rawan.geo.projection import Projection
from rawan.geo.routing.pathfinder import Pathfinder
from rawan.geo.routing.road_table import RoadTable
from rawan.geo.routing.route import Route, build_route
from rawan.geo.routing.snapping import MAX_ROAD_DISTANCE_KM, Snaps
from rawan.geo.routing.speeds import URBAN_RADIUS_KM, get_speed_kmh
from rawan.geo.schemas import VehicleType


class RoadNetwork:
    def __init__(self, roads: Sequence[Road], projection: Projection) -> None:
        self._projection = projection
        self.table = RoadTable(roads, projection)
        urban_flags = shapely.dwithin(self.table.lines, shapely.Point(0, 0), URBAN_RADIUS_KM)
        self.pathfinders: dict[VehicleType, Pathfinder] = {}
        for vehicle_type in VehicleType:
            speeds_kmh = [
                get_speed_kmh(road.highway, vehicle_type, is_urban)
                for road, is_urban in zip(roads, urban_flags, strict=True)
            ]
            self.pathfinders[vehicle_type] = Pathfinder(self.table, np.array(speeds_kmh))

    def find_route(self, start: Position, end: Position, vehicle_type: VehicleType) -> Route:
        """Return the fastest route, including the distance from each end to the road."""
        start_snaps = self.snap_position(start, vehicle_type)
        end_snaps = self.snap_position(end, vehicle_type)
        if start_snaps is None or end_snaps is None:
            self.check_in_service_area(start)
            self.check_in_service_area(end)
            raise RouteNotFoundError(f"no {vehicle_type} road is near start or end")
        path = self.pathfinders[vehicle_type].find_path(start_snaps, end_snaps)
        if path is None:
            raise RouteNotFoundError(f"no {vehicle_type} roads connect start to end")
        return build_route(path, start_snaps.point, end_snaps.point, self.table, self._projection)

    def check_in_service_area(self, position: Position) -> None:
        # A car may use every road.
        if self.snap_position(position, VehicleType.CAR) is None:
            raise OutsideServiceAreaError(f"position is over {MAX_ROAD_DISTANCE_KM} km from a road")

    def snap_position(self, position: Position, vehicle_type: VehicleType) -> Snaps | None:
        point = self._projection.project_position(position)
        return self.pathfinders[vehicle_type].road_index.snap_point(point)
