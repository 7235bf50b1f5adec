import math

import networkx as nx
import numpy as np
import polyline
import pytest
from hypothesis import given
from hypothesis import strategies as st

from benchmarks.routing import END, START, BaselineGraph
from rawan.geo.errors import OutsideServiceAreaError, RouteNotFoundError
from rawan.geo.routing.network import RoadNetwork
from rawan.geo.schemas import Coordinates, VehicleType
from tests.support.regions import PROJECTION, build_position, build_road

STRAIGHT_ROAD = build_road((0, 0), (4, 0))
DETOUR = build_road((0, 0), (0, 1), (4, 1), (4, 0))
MOTORWAY = build_road((0, 0), (4, 0), highway="motorway")
APPROACH_ROADS = [build_road((-1, 0), (0, 0)), build_road((4, 0), (5, 0))]


def find_route(roads, start, end, vehicle_type=VehicleType.CAR):
    network = RoadNetwork(roads, PROJECTION)
    return network.find_route(build_position(*start), build_position(*end), vehicle_type)


def find_distance_km(*arguments):
    return round(find_route(*arguments).distance_km, 2)


@pytest.mark.parametrize(("start", "end"), [((1, 0), (3, 0)), ((3, 0), (1, 0))])
def test_route_within_one_road_passes_no_junction(start, end):
    assert find_distance_km([STRAIGHT_ROAD], start, end) == 2


def test_route_to_the_start_position_has_no_length():
    assert find_distance_km([STRAIGHT_ROAD], (1, 0), (1, 0)) == 0


def test_distance_to_the_road_counts():
    assert find_distance_km([STRAIGHT_ROAD], (1, 0.3), (3, -0.2)) == 2.5


@pytest.mark.parametrize(
    ("start", "end", "expected_km"), [((1, 0), (3, 0), 2), ((3, 0), (1, 0), 8)]
)
def test_oneway_road_is_driven_in_coordinate_order(start, end, expected_km):
    roads = [build_road((0, 0), (4, 0), is_oneway=True), DETOUR]

    assert find_distance_km(roads, start, end) == expected_km


def test_route_uses_the_farther_carriageway_if_its_direction_matches():
    eastbound = build_road((0, 0), (4, 0), is_oneway=True)
    westbound = build_road((4, 0), (4, 0.02), (0, 0.02), (0, 0), is_oneway=True)

    assert find_distance_km([eastbound, westbound], (3, 0), (2, 0)) == 1.04


def test_parallel_roads_cost_as_much_as_the_cheaper_one():
    expected = find_route([STRAIGHT_ROAD, *APPROACH_ROADS], (-1, 0), (5, 0))

    assert find_route([DETOUR, STRAIGHT_ROAD, *APPROACH_ROADS], (-1, 0), (5, 0)) == expected


def test_route_on_a_self_loop_may_cross_its_junction():
    loop = build_road((0, 0), (2, 0), (2, 2), (0, 2), (0, 0))

    assert find_distance_km([loop], (1, 0), (0, 1)) == 2


def test_zero_length_road_is_ignored():
    assert find_distance_km([build_road((0, 0), (0, 0)), STRAIGHT_ROAD], (0, 0), (2, 0)) == 2


def test_declared_length_scales_a_partial_road():
    assert find_distance_km([build_road((0, 0), (4, 0), length_m=6000)], (1, 0), (3, 0)) == 3


@pytest.mark.parametrize(("vehicle_type", "expected_km"), [("car", 6), ("bike", 8)])
def test_only_cars_use_the_motorway(vehicle_type, expected_km):
    roads = [MOTORWAY, DETOUR, *APPROACH_ROADS]

    assert find_distance_km(roads, (-1, 0), (5, 0), VehicleType(vehicle_type)) == expected_km


@pytest.mark.parametrize("roads", [[MOTORWAY], [MOTORWAY, *APPROACH_ROADS]])
def test_bike_has_no_route_where_only_a_motorway_connects(roads):
    with pytest.raises(RouteNotFoundError):
        find_route(roads, (-1, 0), (5, 0), VehicleType.BIKE)


def test_route_is_found_beyond_the_search_limits():
    roads = [build_road((0, 0), (0, 100), (4, 100), (4, 0)), *APPROACH_ROADS]

    assert find_distance_km(roads, (-1, 0), (5, 0)) == pytest.approx(206, abs=0.1)


def test_position_over_three_km_from_a_road_is_outside_the_service_area():
    with pytest.raises(OutsideServiceAreaError):
        find_route([STRAIGHT_ROAD], (0, 0), (2, 3.1))


def test_position_under_three_km_from_a_road_has_a_route():
    assert find_distance_km([STRAIGHT_ROAD], (0, 0), (2, 2.9)) == 4.9


def test_south_pole_is_outside_the_service_area():
    network = RoadNetwork([STRAIGHT_ROAD], PROJECTION)

    with pytest.raises(OutsideServiceAreaError):
        network.check_in_service_area(Coordinates(lat=-90, lng=-180))


def test_city_trip_of_3400_m_takes_nine_minutes():
    assert round(find_route([STRAIGHT_ROAD], (0, 0), (3.4, 0)).duration_min) == 9


def test_rural_road_is_faster_than_an_urban_one():
    urban_route = find_route([STRAIGHT_ROAD], (0, 0), (4, 0))

    rural_route = find_route([build_road((30, 0), (34, 0))], (30, 0), (34, 0))

    assert rural_route.duration_min < urban_route.duration_min


def test_points_run_from_start_to_end_against_coordinate_order():
    corners = [(4.5, -0.1), (4.5, 0), (4, 0), (4, 1), (0, 1), (0, 0), (-0.5, 0)]

    route = find_route([DETOUR, *APPROACH_ROADS], corners[0], corners[-1])

    points = PROJECTION.project_coordinates(np.fliplr(route.points))
    assert points == pytest.approx(np.array(corners), abs=0.001)


def test_points_omit_deviations_below_the_tolerance():
    road = build_road(*[(index / 10, index % 2 / 1000) for index in range(41)])

    assert len(find_route([road], (0, 0), (4, 0)).points) == 2


def test_polyline_encodes_the_points():
    route = find_route([DETOUR], (0, 0), (4, 0))

    assert polyline.decode(route.polyline) == pytest.approx(np.array(route.points), abs=1e-5)


GRID_POINTS = st.tuples(st.integers(0, 2), st.integers(0, 2))
RANDOM_POINTS = st.tuples(*[st.integers(0, 200).map(lambda value: value / 100)] * 2)
RANDOM_ROADS = st.builds(
    build_road,
    GRID_POINTS,
    GRID_POINTS.map(lambda point: (point[0] + 0.13, point[1] + 0.07)),
    GRID_POINTS,
    highway=st.sampled_from(["trunk", "residential"]),
    is_oneway=st.booleans(),
    length_m=st.none() | st.integers(100, 30_000),
)


@given(st.lists(RANDOM_ROADS, min_size=1, max_size=12), RANDOM_POINTS, RANDOM_POINTS)
def test_duration_equals_that_of_networkx(roads, start, end):
    baseline = BaselineGraph(RoadNetwork(roads, PROJECTION), VehicleType.CAR)
    baseline.set_trip(build_position(*start), build_position(*end))
    expected = nx.single_source_dijkstra_path_length(baseline.graph, START).get(END, math.inf)

    try:
        duration_min = find_route(roads, start, end).duration_min
    except RouteNotFoundError:
        duration_min = math.inf

    assert duration_min == pytest.approx(expected)
