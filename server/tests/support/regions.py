"""Small regions on a grid: `(x, y)` is kilometres east and north of the center."""

import numpy as np

from rawan.geo.files.places import PlaceRecord
from rawan.geo.files.roads import Road
from rawan.geo.projection import Projection
from rawan.geo.schemas import Coordinates

PROJECTION = Projection(Coordinates(lat=34, lng=71.5))


def build_position(x, y):
    lng, lat = PROJECTION.unproject_points(np.array([x, y]))
    return Coordinates(lat=lat, lng=lng)


def build_road(*points, highway="secondary", **properties):
    return Road(PROJECTION.unproject_points(np.array(points)), highway, **properties)


def build_place(name_en, point=(0, 0), **overrides):
    defaults = {"name_ur": "", "name_ps": "", "alternate_names": (), "kind": "", "district": ""}
    return PlaceRecord(name_en, **build_position(*point).model_dump(), **defaults | overrides)
