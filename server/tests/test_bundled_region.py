"""The contents of the starter region in `regions/peshawar`."""

import re
from collections import Counter
from pathlib import Path

import pytest

from rawan.core.translations import Locale
from rawan.geo.distance import calculate_distance_km
from rawan.geo.errors import OutsideServiceAreaError, RouteNotFoundError
from rawan.geo.files.places import PlaceRecord
from rawan.geo.region import Region, load_region
from rawan.geo.schemas import Coordinates, VehicleType
from tests.support.restaurants import NAMAK_MANDI

REGION_DIRECTORY = Path(__file__).parents[1] / "regions" / "peshawar"
ARABIC_SCRIPT_NAME = re.compile(r"[\u0600-\u06ff][\u0600-\u06ff0-9 ]*")


@pytest.fixture(scope="module")
def bundled_region() -> Region:
    return load_region(REGION_DIRECTORY)


@pytest.fixture(scope="module")
def places_by_name(bundled_region) -> dict[str, PlaceRecord]:
    return {place.name_en: place for place in bundled_region.gazetteer.places}


def has_route(
    region: Region, start: PlaceRecord, end: PlaceRecord, vehicle_type: VehicleType
) -> bool:
    try:
        region.road_network.find_route(start, end, vehicle_type)
    except (OutsideServiceAreaError, RouteNotFoundError):
        return False
    return True


def test_every_place_has_three_names(bundled_region):
    places = bundled_region.gazetteer.places

    assert [place for place in places if len(place.primary_names) != 3] == []


@pytest.mark.parametrize("locale", [Locale.URDU, Locale.PASHTO])
def test_translated_names_use_arabic_script(bundled_region, locale):
    names = [place.get_name(locale) for place in bundled_region.gazetteer.places]

    assert [name for name in names if not ARABIC_SCRIPT_NAME.fullmatch(name)] == []


def test_english_names_are_unique(bundled_region):
    name_counts = Counter(place.name_en for place in bundled_region.gazetteer.places)

    assert [name for name, count in name_counts.items() if count > 1] == []


@pytest.mark.parametrize("vehicle_type", VehicleType)
def test_every_place_is_routable_from_saddar(bundled_region, places_by_name, vehicle_type):
    unroutable_names = [
        name
        for name, place in places_by_name.items()
        if not has_route(bundled_region, places_by_name["Saddar"], place, vehicle_type)
    ]

    assert unroutable_names == []


def test_route_from_saddar_to_qissa_khwani_has_no_long_detour(bundled_region, places_by_name):
    start, end = places_by_name["Saddar"], places_by_name["Qissa Khwani Bazaar"]

    route = bundled_region.road_network.find_route(start, end, VehicleType.CAR)

    assert 1 < route.distance_km / calculate_distance_km(start, end) < 1.5


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("Pekhawar", "Peshawar"),
        ("پشاور", "Peshawar"),
        ("پېښور", "Peshawar"),
        ("sadar", "Saddar"),
        ("hayat abad", "Hayatabad"),
        pytest.param("کرک", "Karak", id="keheh-U+06A9"),
        pytest.param("كرك", "Karak", id="kaf-U+0643"),
        ("kissa khwani", "Qissa Khwani Bazaar"),
        ("LRH", "Lady Reading Hospital"),
        ("KTH", "Khyber Teaching Hospital"),
    ],
)
def test_search_ranks_expected_place_first(bundled_region, query, expected_label):
    matches = bundled_region.gazetteer.search_places(query, Locale.ENGLISH, origin=None, limit=1)

    assert [match.label for match in matches] == [expected_label]


def test_bazaar_is_the_locality_of_its_surroundings(bundled_region):
    position = Coordinates(**NAMAK_MANDI)

    assert bundled_region.gazetteer.find_locality_name(position, Locale.ENGLISH) == "Namak Mandi"
