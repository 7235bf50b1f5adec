"""Parsers of the import command's options."""

from zoneinfo import available_timezones

import typer

from rawan.geo.importer.bounding_box import BoundingBox
from rawan.geo.schemas import Coordinates


def parse_bounding_box(text: str) -> BoundingBox:
    try:
        west, south, east, north = map(float, text.split(","))
        return BoundingBox(west, south, east, north)
    except ValueError:
        raise typer.BadParameter(
            f"expected WEST,SOUTH,EAST,NORTH in degrees, such as 71.3,33.8,71.8,34.2; got {text!r}"
        ) from None


def parse_coordinates(text: str) -> Coordinates:
    try:
        lat, lng = map(float, text.split(","))
        return Coordinates(lat=lat, lng=lng)
    except ValueError:
        raise typer.BadParameter(f"expected LAT,LNG, such as 34.01,71.56; got {text!r}") from None


def check_time_zone(key: str) -> str:
    if key not in available_timezones():
        raise typer.BadParameter(f"expected an IANA time zone, such as Asia/Karachi; got {key!r}")
    return key
