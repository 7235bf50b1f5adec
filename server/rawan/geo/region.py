"""A region directory, loaded once per process."""

import tomllib
from dataclasses import dataclass
from pathlib import Path
from zoneinfo import ZoneInfo

from rawan.geo.schemas import Coordinates


@dataclass(frozen=True)
class Region:
    name: str
    time_zone: ZoneInfo
    center: Coordinates
    attribution: str


def load_region(region_directory: Path) -> Region:
    metadata = tomllib.loads((region_directory / "region.toml").read_text("utf-8-sig"))
    return Region(
        name=metadata["name"],
        time_zone=ZoneInfo(metadata["time_zone"]),
        center=Coordinates(**metadata["center"]),
        attribution=metadata["attribution"],
    )
