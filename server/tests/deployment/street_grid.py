"""A small OpenStreetMap extract: a grid of streets over the center of Peshawar."""

import osmium
from osmium.osm.mutable import Node, Way

SOUTH, WEST = 33.99, 71.53
SPACING_DEGREES = 0.005
GRID_SIZE = 12


def write_street_grid(path):
    node_ids = range(1, GRID_SIZE**2 + 1)
    rows = [node_ids[index * GRID_SIZE : (index + 1) * GRID_SIZE] for index in range(GRID_SIZE)]
    columns = [node_ids[index::GRID_SIZE] for index in range(GRID_SIZE)]
    with osmium.SimpleWriter(path) as writer:
        for index, node_id in enumerate(node_ids):
            row, column = divmod(index, GRID_SIZE)
            location = (WEST + column * SPACING_DEGREES, SOUTH + row * SPACING_DEGREES)
            writer.add_node(Node(id=node_id, location=location))
        for way_id, nodes in enumerate(rows + columns, start=1):
            writer.add_way(Way(id=way_id, nodes=list(nodes), tags={"highway": "secondary"}))
