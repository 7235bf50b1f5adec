"""Locality names for the browser preview's map."""

import csv
from pathlib import Path

from rawan.core.translations import Locale
from rawan.geo.schemas import Coordinates

LABELLED_KINDS = {"city", "town", "suburb", "neighbourhood"}


class MapLabel(Coordinates):
    text: str


def load_map_labels(region_directory: Path, locale: Locale) -> list[MapLabel]:
    with (region_directory / "places.csv").open(encoding="utf-8-sig", newline="") as file:
        return [
            MapLabel(
                text=row[f"name_{locale}"] or row["name_en"],
                lat=float(row["lat"]),
                lng=float(row["lng"]),
            )
            for row in csv.DictReader(file)
            if row["kind"] in LABELLED_KINDS
        ]
