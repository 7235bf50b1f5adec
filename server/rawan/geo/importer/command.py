"""The `rawan import-region` command."""

import sys
from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

import typer

from rawan.geo.errors import RegionFileError
from rawan.geo.files.metadata import METADATA_FILE_NAME, RegionMetadata, write_metadata
from rawan.geo.files.places import PLACES_FILE_NAME, read_places, write_places
from rawan.geo.files.roads import ROADS_FILE_NAME, write_roads
from rawan.geo.importer.bounding_box import BoundingBox
from rawan.geo.importer.extract import Extract, collect_extract, read_objects
from rawan.geo.importer.merging import fill_districts, merge_places
from rawan.geo.importer.options import check_time_zone, parse_bounding_box, parse_coordinates
from rawan.geo.importer.topology import remove_unreachable_roads, split_at_junctions
from rawan.geo.projection import Projection
from rawan.geo.routing.road_table import measure_length_km
from rawan.geo.schemas import Coordinates

ATTRIBUTION = "© OpenStreetMap contributors (ODbL)"
PROGRESS_STEP = 1000


def import_region(
    extract: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="An .osm.pbf or .osm file.")
    ],
    bbox: Annotated[
        BoundingBox,
        typer.Option(
            parser=parse_bounding_box, metavar="WEST,SOUTH,EAST,NORTH", help="The area to import."
        ),
    ],
    output_directory: Annotated[
        Path, typer.Option(file_okay=False, help="A new or empty directory.")
    ],
    places: Annotated[
        Path | None,
        typer.Option(exists=True, dir_okay=False, help="A curated places.csv to merge."),
    ] = None,
    name: Annotated[
        str | None, typer.Option(help="The name that users see.", show_default="directory name")
    ] = None,
    center: Annotated[
        Coordinates | None,
        typer.Option(
            parser=parse_coordinates,
            metavar="LAT,LNG",
            help="The city center.",
            show_default="center of --bbox",
        ),
    ] = None,
    time_zone: Annotated[
        str, typer.Option(callback=check_time_zone, help="An IANA time zone.")
    ] = "Asia/Karachi",
) -> None:
    """Build a region directory from an OpenStreetMap extract."""
    if center is not None and not bbox.contains_point(center.lng, center.lat):
        raise typer.BadParameter(f"{center} is outside --bbox", param_hint="--center")
    metadata = RegionMetadata(
        name=name or output_directory.resolve().name.title(),
        time_zone=ZoneInfo(time_zone),
        center=center or bbox.center,
        attribution=ATTRIBUTION,
    )
    try:
        _convert_extract(extract, places, bbox, metadata, output_directory)
    except (RegionFileError, OSError) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from None


def _convert_extract(
    extract_path: Path,
    curated_path: Path | None,
    bounding_box: BoundingBox,
    metadata: RegionMetadata,
    output_directory: Path,
) -> None:
    if any(output_directory.glob("*")):
        raise RegionFileError(f"{output_directory}: --output-directory is not empty")
    curated_places = read_places(curated_path) if curated_path else []
    extract = _read_extract(extract_path, bounding_box)
    places = merge_places(curated_places, extract.places)
    if not places:
        raise RegionFileError(f"{extract_path}: no named place is in --bbox; pass --places")
    all_roads = split_at_junctions(extract.ways)
    roads = remove_unreachable_roads(all_roads)
    if not roads:
        raise RegionFileError(f"{extract_path}: the roads in --bbox form no connected network")

    output_directory.mkdir(parents=True, exist_ok=True)
    write_metadata(output_directory / METADATA_FILE_NAME, metadata)
    write_roads(output_directory / ROADS_FILE_NAME, roads)
    projection = Projection(metadata.center)
    write_places(output_directory / PLACES_FILE_NAME, fill_districts(places, projection))

    typer.echo(
        f"Roads: {len(roads):,} ({sum(map(measure_length_km, roads)):,.0f} km), "
        f"{sum(road.is_oneway for road in roads):,} one-way; "
        f"{len(all_roads) - len(roads):,} unreachable dropped\n"
        f"Places: {len(places):,} ({len(curated_places):,} curated), "
        f"{sum(bool(place.name_ur) for place in places):,} with an Urdu name, "
        f"{sum(bool(place.name_ps) for place in places):,} with a Pashto name\n"
        f"Set REGION_DIRECTORY={output_directory.resolve()} and restart the server."
    )


def _read_extract(path: Path, bounding_box: BoundingBox) -> Extract:
    try:
        with typer.progressbar(
            read_objects(path),
            label=f"Reading {path.name}",
            show_pos=True,
            file=sys.stderr,
            update_min_steps=PROGRESS_STEP,
        ) as osm_objects:
            extract = collect_extract(osm_objects, bounding_box)
    except RuntimeError as error:
        raise RegionFileError(f"{path}: not a valid .osm.pbf or .osm file: {error}") from None
    if not extract.ways:
        raise RegionFileError(f"{path}: no drivable road is in {bounding_box}")
    return extract
