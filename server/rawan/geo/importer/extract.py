"""One pass over an OpenStreetMap extract."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from itertools import groupby
from pathlib import Path

import numpy as np
import osmium
from osmium.osm import Node, Way

from rawan.geo.files.places import PlaceRecord
from rawan.geo.files.roads import Road
from rawan.geo.importer.bounding_box import BoundingBox
from rawan.geo.importer.tags import (
    RELEVANT_KEYS,
    Tags,
    build_place,
    is_drivable,
    is_oneway,
    is_reversed,
)

OSM_COORDINATE_DECIMALS = 7

# `(lng, lat)`.
Point = tuple[float, float]


@dataclass(frozen=True)
class Extract:
    ways: list[Road] = field(default_factory=list)
    places: list[PlaceRecord] = field(default_factory=list)


def read_objects(path: Path) -> Iterator[Node | Way]:
    """Yield the nodes and ways that may be roads or places. Each is valid until the next."""
    processor = osmium.FileProcessor(path, osmium.osm.NODE | osmium.osm.WAY).with_locations()
    for osm_object in processor.with_filter(osmium.filter.KeyFilter(*RELEVANT_KEYS)):
        if isinstance(osm_object, Node | Way):
            yield osm_object


def collect_extract(osm_objects: Iterable[Node | Way], bounding_box: BoundingBox) -> Extract:
    extract = Extract()
    for osm_object in osm_objects:
        parts = _clip_object(osm_object, bounding_box)
        if not parts:
            continue
        tags = {tag.k: tag.v for tag in osm_object.tags}
        if is_drivable(tags):
            extract.ways.extend(_build_way(tags, points) for points in parts if len(points) > 1)
        if place := build_place(tags, *_find_label_point(max(parts, key=len))):
            extract.places.append(place)
    return extract


def _clip_object(osm_object: Node | Way, bounding_box: BoundingBox) -> list[list[Point]]:
    """Return each run of consecutive points that are in the extract and in `bounding_box`."""

    def is_included(location: osmium.osm.Location) -> bool:
        return location.valid() and bounding_box.contains_point(location.lon, location.lat)

    if isinstance(osm_object, Node):
        locations = [osm_object.location]
    else:
        locations = [node.location for node in osm_object.nodes]
    return [
        [(location.lon, location.lat) for location in run]
        for is_run_included, run in groupby(locations, is_included)
        if is_run_included
    ]


def _build_way(tags: Tags, points: list[Point]) -> Road:
    coordinates = np.array(points[::-1] if is_reversed(tags) else points)
    return Road(coordinates, tags["highway"], is_oneway(tags), tags.get("name"))


def _find_label_point(points: list[Point]) -> Point:
    """Return the mean of a closed outline, or the middle point of a line."""
    if len(points) == 1 or points[0] != points[-1]:
        return points[len(points) // 2]
    lng, lat = np.mean(points[1:], axis=0).round(OSM_COORDINATE_DECIMALS).tolist()
    return lng, lat
