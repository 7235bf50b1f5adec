from hypothesis import given
from hypothesis import strategies as st

from rawan.geo.distance import calculate_distance_km
from rawan.geo.schemas import Coordinates
from rawan.listings.grid import snap_to_grid

HALF_CELL_DIAGONAL_KM = 0.356

positions = st.builds(Coordinates, lat=st.floats(23, 38), lng=st.floats(60, 78))


@given(positions)
def test_grid_point_is_within_half_a_cell_diagonal(position):
    assert calculate_distance_km(position, snap_to_grid(position)) < HALF_CELL_DIAGONAL_KM


@given(positions)
def test_snapping_is_idempotent(position):
    grid_point = snap_to_grid(position)

    assert snap_to_grid(grid_point) == grid_point


@given(positions, st.floats(-0.002, 0.002), st.floats(-0.002, 0.002))
def test_positions_in_one_cell_share_a_grid_point(position, lat_offset, lng_offset):
    grid_point = snap_to_grid(position)
    offset_position = Coordinates(lat=grid_point.lat + lat_offset, lng=grid_point.lng + lng_offset)

    assert snap_to_grid(offset_position) == grid_point
