"""The `region.toml` file."""

import json
import tomllib
from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import BaseModel, TypeAdapter

from rawan.geo.errors import RegionFileError
from rawan.geo.files.validation import validate_record
from rawan.geo.schemas import Coordinates

METADATA_FILE_NAME = "region.toml"


class RegionMetadata(BaseModel):
    name: str
    time_zone: ZoneInfo
    center: Coordinates
    attribution: str


METADATA_ADAPTER = TypeAdapter(RegionMetadata)


def read_metadata(path: Path) -> RegionMetadata:
    try:
        values = tomllib.loads(path.read_text("utf-8-sig"))
    except (OSError, ValueError) as error:
        raise RegionFileError(f"{path}: {error}") from None
    return validate_record(METADATA_ADAPTER, values, str(path))


def write_metadata(path: Path, metadata: RegionMetadata) -> None:
    # A JSON string is also a valid TOML basic string.
    path.write_text(
        f"name = {json.dumps(metadata.name, ensure_ascii=False)}\n"
        f'time_zone = "{metadata.time_zone.key}"\n'
        f"center = {{ lat = {metadata.center.lat}, lng = {metadata.center.lng} }}\n"
        f"attribution = {json.dumps(metadata.attribution, ensure_ascii=False)}\n",
        "utf-8",
    )
