"""A region directory, loaded once per process."""

from dataclasses import dataclass
from datetime import datetime, time
from pathlib import Path
from zoneinfo import ZoneInfo

from rawan.geo.files.metadata import METADATA_FILE_NAME, read_metadata
from rawan.geo.files.places import PLACES_FILE_NAME, read_places
from rawan.geo.files.roads import ROADS_FILE_NAME, read_roads
from rawan.geo.geocoding.gazetteer import Gazetteer
from rawan.geo.projection import Projection
from rawan.geo.routing.network import RoadNetwork
from rawan.geo.schemas import Coordinates


@dataclass(frozen=True)
class Region:
    name: str
    time_zone: ZoneInfo
    center: Coordinates
    attribution: str
    road_network: RoadNetwork
    gazetteer: Gazetteer

    def get_day_start(self, now: datetime) -> datetime:
        return datetime.combine(now.astimezone(self.time_zone), time.min, self.time_zone)


def load_region(region_directory: Path) -> Region:
    """Read and index the region's files. Raises `RegionFileError` for an invalid file."""
    metadata = read_metadata(region_directory / METADATA_FILE_NAME)
    projection = Projection(metadata.center)
    return Region(
        name=metadata.name,
        time_zone=metadata.time_zone,
        center=metadata.center,
        attribution=metadata.attribution,
        road_network=RoadNetwork(read_roads(region_directory / ROADS_FILE_NAME), projection),
        gazetteer=Gazetteer(read_places(region_directory / PLACES_FILE_NAME), projection),
    )
