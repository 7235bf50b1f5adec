"""Locality names for the browser preview's map."""

from pathlib import Path

from rawan.core.translations import Locale
from rawan.geo.files.places import PLACES_FILE_NAME, read_places
from rawan.geo.schemas import Coordinates

LABELLED_KINDS = {"city", "town", "suburb", "neighbourhood"}


class MapLabel(Coordinates):
    text: str


def load_map_labels(region_directory: Path, locale: Locale) -> list[MapLabel]:
    return [
        MapLabel(text=place.get_name(locale), lat=place.lat, lng=place.lng)
        for place in read_places(region_directory / PLACES_FILE_NAME)
        if place.kind in LABELLED_KINDS
    ]
