"""The `roads.geojson` file."""

import json
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, Any

import numpy as np
from pydantic import Field, PlainValidator, TypeAdapter

from rawan.geo.errors import RegionFileError
from rawan.geo.files.validation import validate_record
from rawan.geo.projection import FloatArray

ROADS_FILE_NAME = "roads.geojson"


def _parse_coordinates(value: object) -> FloatArray:
    coordinates = np.array(value, dtype=np.float64)
    if coordinates.ndim != 2 or min(coordinates.shape) < 2:
        raise ValueError("expected a LineString of at least two [lng, lat] points")
    if not (np.abs(coordinates[:, :2]) <= (180, 90)).all():
        raise ValueError("expected [lng, lat] in degrees")
    return coordinates[:, :2].copy()


@dataclass(frozen=True, slots=True)
class Road:
    """A road between two junctions. `coordinates` has one `[lng, lat]` row per point."""

    coordinates: Annotated[FloatArray, PlainValidator(_parse_coordinates)]
    highway: str
    is_oneway: bool = False
    name: str | None = None
    length_m: Annotated[float, Field(gt=0, allow_inf_nan=False)] | None = None


ROAD_ADAPTER = TypeAdapter(Road)


def read_roads(path: Path) -> list[Road]:
    roads: list[Road] = []

    # Converting each feature during parsing avoids holding every coordinate as a Python float.
    def collect_road(value: dict[str, Any]) -> dict[str, Any] | None:
        if value.get("type") != "Feature":
            return value
        roads.append(_parse_feature(value, f"{path}, feature {len(roads) + 1}"))
        return None

    try:
        json.loads(path.read_bytes(), object_hook=collect_road)
    except (OSError, ValueError) as error:
        raise RegionFileError(f"{path}: {error}") from None
    if not roads:
        raise RegionFileError(f"{path}: the file has no features")
    return roads


def write_roads(path: Path, roads: Iterable[Road]) -> None:
    features = ",\n".join(
        json.dumps(_build_feature(road), ensure_ascii=False, separators=(",", ":"))
        for road in roads
    )
    path.write_text(f'{{"type":"FeatureCollection","features":[\n{features}\n]}}\n', "utf-8")


def _parse_feature(feature: dict[str, Any], location: str) -> Road:
    properties = feature.get("properties") or {}
    values = {
        **properties,
        "coordinates": (feature.get("geometry") or {}).get("coordinates"),
        "is_oneway": properties.get("oneway") == "yes",
    }
    return validate_record(ROAD_ADAPTER, values, location)


def _build_feature(road: Road) -> dict[str, object]:
    properties = {
        "highway": road.highway,
        "name": road.name,
        "oneway": "yes" if road.is_oneway else None,
        "length_m": road.length_m,
    }
    return {
        "type": "Feature",
        "properties": {key: value for key, value in properties.items() if value is not None},
        "geometry": {"type": "LineString", "coordinates": road.coordinates.tolist()},
    }
