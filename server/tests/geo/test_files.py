import json

import pytest

from rawan.geo.errors import RegionFileError
from rawan.geo.files.metadata import read_metadata
from rawan.geo.files.places import PlaceRecord, read_places, write_places
from rawan.geo.files.roads import read_roads
from rawan.geo.region import load_region

HEADER = "name_en,name_ur,name_ps,alternate_names,kind,district,lat,lng"
ROW = "Saddar,صدر,,Cantt|Sadr,bus_stop,Peshawar,34.0,71.54"
PLACE = PlaceRecord("Saddar", "صدر", "", ("Cantt", "Sadr"), "bus_stop", "Peshawar", 34.0, 71.54)
LINE = [[71.5, 34.0], [71.6, 34.0]]


@pytest.fixture
def places_path(tmp_path):
    return tmp_path / "places.csv"


@pytest.fixture
def write_feature(tmp_path):
    def write_file(properties, coordinates):
        geometry = {"type": "LineString", "coordinates": coordinates}
        feature = {"type": "Feature", "properties": properties, "geometry": geometry}
        path = tmp_path / "roads.geojson"
        path.write_text(json.dumps({"type": "FeatureCollection", "features": [feature]}))
        return path

    return write_file


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"\ufeff{HEADER}\r\n{ROW}\r\n", id="byte-order mark and CRLF"),
        pytest.param(f"\n{HEADER}\n,,,,,,,\n{ROW}\n\n", id="blank rows"),
        pytest.param(f"{HEADER.title().replace('_', ' ')}\n{ROW}", id="header case"),
        pytest.param(f"notes,{HEADER},,\nchecked,{ROW},,", id="extra columns"),
        pytest.param(f"{HEADER}\n{ROW}".replace(",", " , ").replace("|", " | "), id="padding"),
        pytest.param(f"{HEADER}\n{ROW}".replace("bus_stop", "Bus Stop"), id="kind case"),
        pytest.param(f"{HEADER}\n{ROW}".replace("34.0", "\u200e34.0"), id="direction mark"),
    ],
)
def test_places_load_as_spreadsheets_save_them(places_path, text):
    places_path.write_bytes(text.encode())

    assert read_places(places_path) == [PLACE]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        (f"{HEADER}\n\n{ROW.replace('34.0', 'n/a')}", "row 3: lat is 'n/a'"),
        (f"{HEADER}\n{ROW.replace('34.0', '340')}", "row 2: lat is '340'.* 90"),
        (f"{HEADER}\n,,,,park,Peshawar,34,71", "row 2: name_en, name_ur and name_ps are all empty"),
        (f"{HEADER}\nBazaar, {ROW}", "row 2: 9 cells for 8 columns"),
        (f"{HEADER}\n{ROW.removesuffix(',71.54')}", "row 2: lng: Field required"),
        (f'{HEADER}\n{ROW}\n"{ROW}\n{ROW}', "row 3: invalid quoting"),
        (f"{HEADER.replace('lng', 'lon')}\n{ROW}", "row 1: the header lacks lng"),
        (f"{HEADER},lat\n{ROW},35", "row 1: the header repeats lat"),
        (f"{HEADER}\n{ROW}".replace(",", ";"), "row 1: expected column names separated by commas"),
        (HEADER, "the file has no places"),
    ],
)
def test_invalid_places_error_names_file_row_and_cause(places_path, text, expected_message):
    places_path.write_bytes(text.encode())

    with pytest.raises(RegionFileError, match=rf"places\.csv[,:] {expected_message}"):
        read_places(places_path)


def test_places_in_another_encoding_are_rejected(places_path):
    places_path.write_text(f"{HEADER}\n{ROW}", "utf-16")

    with pytest.raises(RegionFileError, match="not UTF-8"):
        read_places(places_path)


def test_written_places_load_unchanged(places_path):
    write_places(places_path, [PLACE])

    assert read_places(places_path) == [PLACE]


def test_road_properties_are_read(write_feature):
    path = write_feature({"highway": "trunk", "oneway": "yes", "length_m": 900, "lanes": 2}, LINE)

    (road,) = read_roads(path)

    assert (road.highway, road.is_oneway, road.length_m) == ("trunk", True, 900)


@pytest.mark.parametrize(
    ("properties", "coordinates", "expected_message"),
    [
        ({}, LINE, "highway: Field required"),
        ({"highway": "trunk", "length_m": -5}, LINE, "length_m is -5"),
        ({"highway": "trunk"}, [LINE, LINE], "coordinates: expected a LineString"),
        ({"highway": "trunk"}, [[734000, 3765000]] * 2, "coordinates: .* in degrees"),
    ],
)
def test_invalid_road_error_names_feature_and_cause(
    write_feature, properties, coordinates, expected_message
):
    with pytest.raises(RegionFileError, match=rf"roads\.geojson, feature 1: {expected_message}"):
        read_roads(write_feature(properties, coordinates))


def test_unknown_time_zone_is_named(tmp_path):
    path = tmp_path / "region.toml"
    path.write_text('time_zone = "Asia/Peshawar"')

    with pytest.raises(RegionFileError, match="time_zone is 'Asia/Peshawar'"):
        read_metadata(path)


def test_missing_region_file_is_named(tmp_path):
    with pytest.raises(RegionFileError, match=r"region\.toml"):
        load_region(tmp_path)
