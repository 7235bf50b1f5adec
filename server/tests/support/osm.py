"""OpenStreetMap extracts on the grid of `tests.support.regions`."""

import osmium
from osmium.osm.mutable import Node, Way

from tests.support.regions import build_position


class ExtractBuilder:
    def __init__(self):
        self._tags_by_point = {}
        self._ways = []

    def add_node(self, point, **tags):
        self._tags_by_point.setdefault(point, {}).update(tags)

    def add_way(self, *points, **tags):
        for point in points:
            self.add_node(point)
        self._ways.append((points, tags))

    def write_file(self, path):
        node_ids = {point: index for index, point in enumerate(self._tags_by_point, start=1)}
        with osmium.SimpleWriter(path) as writer:
            for point, tags in self._tags_by_point.items():
                position = build_position(*point)
                location = (position.lng, position.lat)
                writer.add_node(Node(id=node_ids[point], location=location, tags=tags))
            for way_id, (points, tags) in enumerate(self._ways, start=1):
                writer.add_way(
                    Way(id=way_id, nodes=[node_ids[point] for point in points], tags=tags)
                )
