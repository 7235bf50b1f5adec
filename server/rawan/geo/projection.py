"""Planar coordinates for spatial indexes."""

import math
from collections.abc import Iterable

import numpy as np
from numpy.typing import ArrayLike, NDArray

from rawan.geo.distance import EARTH_RADIUS_KM, Position

FloatArray = NDArray[np.float64]
IndexArray = NDArray[np.intp]

KM_PER_DEGREE = math.radians(EARTH_RADIUS_KM)


class Projection:
    """An equirectangular projection between `[lng, lat]` and kilometres from `center`.

    The east-west scale is off by about 1% per 100 km north or south of `center`.
    """

    def __init__(self, center: Position) -> None:
        self._origin = np.array([center.lng, center.lat])
        self._scale = KM_PER_DEGREE * np.array([math.cos(math.radians(center.lat)), 1])

    def project_coordinates(self, coordinates: ArrayLike) -> FloatArray:
        points: FloatArray = (np.asarray(coordinates) - self._origin) * self._scale
        return points

    def project_position(self, position: Position) -> FloatArray:
        return self.project_coordinates([position.lng, position.lat])

    def project_positions(self, positions: Iterable[Position]) -> FloatArray:
        return self.project_coordinates([(position.lng, position.lat) for position in positions])

    def unproject_points(self, points: FloatArray) -> FloatArray:
        coordinates: FloatArray = points / self._scale + self._origin
        return coordinates
