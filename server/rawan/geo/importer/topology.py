"""Conversion of OpenStreetMap ways to a connected network of roads."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import compress, pairwise

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components

from rawan.geo.files.roads import Road
from rawan.geo.routing.road_table import index_junctions


def split_at_junctions(ways: Sequence[Road]) -> list[Road]:
    """Split each way at the points that it shares with another way or with itself."""
    coordinates = np.concatenate([way.coordinates for way in ways])
    _, indexes, counts = np.unique(coordinates, axis=0, return_inverse=True, return_counts=True)
    way_offsets = np.cumsum([len(way.coordinates) for way in ways])[:-1]
    roads: list[Road] = []
    for way, is_junction in zip(ways, np.split(counts[indexes] > 1, way_offsets), strict=True):
        is_junction[[0, -1]] = True
        roads.extend(
            replace(way, coordinates=way.coordinates[start : end + 1])
            for start, end in pairwise(np.flatnonzero(is_junction))
        )
    return roads


def remove_unreachable_roads(roads: Sequence[Road]) -> list[Road]:
    """Keep the largest strongly connected component, in which every car route exists."""
    junctions = index_junctions(roads)
    is_two_way = [not road.is_oneway for road in roads]
    tails, heads = np.concatenate([junctions, junctions[is_two_way, ::-1]]).T
    size = int(junctions.max()) + 1
    matrix = csr_array((np.ones(len(tails)), (tails, heads)), shape=(size, size))
    _, components = connected_components(matrix, connection="strong")
    is_reachable = components[junctions] == np.bincount(components).argmax()
    return list(compress(roads, is_reachable.all(axis=1)))
