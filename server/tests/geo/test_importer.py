import pytest
import typer
from typer.testing import CliRunner

from rawan.geo.files.places import write_places
from rawan.geo.importer.command import import_region
from rawan.geo.region import load_region
from rawan.geo.schemas import VehicleType
from tests.support.osm import ExtractBuilder
from tests.support.regions import PROJECTION, build_place, build_position

# The ring's west and east sides are 8 km apart along the ring, and 4 km apart across it.
WEST, EAST = (-2, 0), (2, 0)
RING = [WEST, (-2, 2), (2, 2), EAST, (2, -2), (-2, -2), WEST]


@pytest.fixture
def extract():
    builder = ExtractBuilder()
    builder.add_way(*RING, highway="primary")
    builder.add_node((0, 1), place="suburb", name="Saddar")
    return builder


@pytest.fixture
def output_directory(tmp_path):
    return tmp_path / "mardan"


@pytest.fixture
def run_command(output_directory):
    app = typer.Typer(rich_markup_mode=None)
    app.command()(import_region)

    def invoke_command(path, *options):
        arguments = [path, "--bbox=71.4,33.9,71.6,34.1", "--output-directory", output_directory]
        return CliRunner().invoke(app, [str(argument) for argument in (*arguments, *options)])

    return invoke_command


@pytest.fixture
def run_import(extract, run_command, tmp_path):
    def import_extract(*options, file_name="extract.osm.pbf"):
        extract.write_file(tmp_path / file_name)
        return run_command(tmp_path / file_name, *options)

    return import_extract


@pytest.fixture
def build_region(run_import, output_directory):
    def import_and_load(*options, **keywords):
        result = run_import(*options, **keywords)
        assert result.exit_code == 0, (result.output, result.exception)
        return load_region(output_directory)

    return import_and_load


def measure_crossings_km(region):
    """Return the eastbound and the westbound distance between the sides of the ring."""
    west, east = build_position(*WEST), build_position(*EAST)
    return tuple(
        round(region.road_network.find_route(start, end, VehicleType.CAR).distance_km)
        for start, end in ((west, east), (east, west))
    )


@pytest.mark.parametrize("file_name", ["extract.osm", "extract.osm.pbf"])
def test_ways_are_split_at_shared_nodes(extract, build_region, file_name):
    extract.add_way((-3, 0), WEST, EAST, (3, 0), highway="primary")

    assert measure_crossings_km(build_region(file_name=file_name)) == (4, 4)


@pytest.mark.parametrize(
    ("tags", "expected_km"),
    [
        ({"oneway": "yes"}, (4, 8)),
        ({"oneway": "-1"}, (8, 4)),
        ({"junction": "roundabout"}, (4, 8)),
        ({"highway": "motorway"}, (4, 8)),
        ({"highway": "motorway", "oneway": "no"}, (4, 4)),
        ({"access": "private"}, (8, 8)),
        ({"access": "no", "motor_vehicle": "yes"}, (4, 4)),
        ({"highway": "footway"}, (8, 8)),
    ],
)
def test_tags_decide_the_directions_of_a_way(extract, build_region, tags, expected_km):
    extract.add_way(WEST, EAST, **{"highway": "primary"} | tags)

    assert measure_crossings_km(build_region()) == expected_km


@pytest.mark.parametrize(
    "points",
    [pytest.param([(5, 5), (6, 6)], id="isolated"), pytest.param([EAST, (5, 0)], id="no exit")],
)
def test_unreachable_road_is_dropped(extract, build_region, points):
    extract.add_way(*points, highway="primary", oneway="yes")

    assert round(build_region().road_network.table.lengths_km.sum()) == 16


def test_way_is_clipped_to_the_bounding_box(extract, build_region):
    extract.add_way(EAST, (5, 0), (50, 0), highway="primary")

    assert round(build_region().road_network.table.lengths_km.sum()) == 19


def test_place_keeps_its_names_in_each_language(extract, build_region):
    names = {"name": "پشاور", "name:en": "Peshawar", "name:ps": "پېښور", "alt_name": "A; B"}
    extract.add_node((1, 1), place="city", **names)

    assert build_region().gazetteer.places[0].all_names == ["Peshawar", "پشاور", "پېښور", "A", "B"]


def test_outline_becomes_a_place_at_its_center(extract, build_region):
    extract.add_way((3, 3), (5, 3), (5, 5), (3, 5), (3, 3), amenity="hospital", name="Hospital")

    hospital = build_region().gazetteer.places[-1]

    assert PROJECTION.project_position(hospital) == pytest.approx([4, 4], abs=0.001)


def test_segments_of_one_street_give_one_place(extract, build_region):
    extract.add_way(WEST, (0, 0), highway="primary", name="Mall Road")
    extract.add_way((0, 0), EAST, highway="primary", name="Mall Road")

    assert [place.name_en for place in build_region().gazetteer.places] == ["Saddar", "Mall Road"]


def test_curated_place_replaces_its_imported_duplicate(build_region, tmp_path):
    curated_place = build_place("Saddar", (0, 1.4), name_ur="صدر", kind="suburb")
    write_places(tmp_path / "curated.csv", [curated_place])

    assert build_region("--places", tmp_path / "curated.csv").gazetteer.places == [curated_place]


def test_imported_place_takes_the_district_of_a_nearby_curated_place(build_region, tmp_path):
    write_places(tmp_path / "curated.csv", [build_place("Fort", district="Peshawar")])

    region = build_region("--places", tmp_path / "curated.csv")

    assert region.gazetteer.places[-1].district == "Peshawar"


def test_name_option_with_quotes_round_trips(build_region):
    assert build_region("--name", 'مردان "City"').name == 'مردان "City"'


def test_summary_counts_roads(run_import):
    assert "Roads: 1 (16 km), 0 one-way; 0 unreachable dropped" in run_import().output


@pytest.mark.parametrize(
    ("option", "expected_message"),
    [
        ("--bbox=71.6,33.9,71.4,34.1", "expected WEST,SOUTH,EAST,NORTH"),
        ("--bbox=33.9,71.4,34.1,71.6", "no drivable road"),
        ("--center=34", "expected LAT,LNG"),
        ("--center=71.5,34", "outside --bbox"),
        ("--time-zone=Peshawar", "expected an IANA time zone"),
    ],
)
def test_invalid_option_is_reported(run_import, option, expected_message):
    assert expected_message in run_import(option).stderr


def test_corrupt_extract_is_reported(run_command, tmp_path):
    path = tmp_path / "extract.osm.pbf"
    path.write_text("<html>Not found</html>")

    assert "not a valid .osm.pbf or .osm file" in run_command(path).stderr


def test_existing_region_is_not_overwritten(run_import, output_directory):
    output_directory.mkdir()
    (output_directory / "places.csv").write_text("edited")

    run_import()

    assert (output_directory / "places.csv").read_text() == "edited"
