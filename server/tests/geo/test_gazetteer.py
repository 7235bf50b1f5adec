import pytest
from hypothesis import given
from hypothesis import strategies as st

from rawan.core.translations import Locale
from rawan.geo.geocoding.gazetteer import Gazetteer
from rawan.geo.schemas import MAX_LABEL_LENGTH, PlaceKind
from tests.support.regions import PROJECTION, build_place, build_position

PLACES = [
    build_place("Peshawar", name_ur="پشاور", name_ps="پېښور", kind="city"),
    build_place("Saddar", (-2, 0), name_ur="صدر", kind="suburb", district="Peshawar"),
    build_place("Hayatabad", (-10, 0), name_ur="حیات آباد", kind="suburb"),
    build_place("Karak", (0, -100), name_ur="کرک", kind="town"),
    build_place("Lady Reading Hospital", (0.5, 0), alternate_names=("LRH",), kind="hospital"),
    build_place("University of Peshawar", (-5, 0), kind="university"),
    build_place("Tatara Park", (-11, 0), kind="park"),
    build_place("", (5, 5), name_ur="نہر روڈ", kind="street"),
]
GAZETTEER = Gazetteer(PLACES, PROJECTION)


def search_places(query, places=PLACES, locale=Locale.ENGLISH, origin=None, limit=10):
    return Gazetteer(places, PROJECTION).search_places(query, locale, origin, limit)


def search_labels(*arguments, **options):
    return [match.label for match in search_places(*arguments, **options)]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("پیښور", "Peshawar"),
        ("sadaar", "Saddar"),
        ("hayat abad", "Hayatabad"),
        ("حیاتاباد", "Hayatabad"),
        ("كرك", "Karak"),
        ("kraak", "Karak"),
        ("t", "Tatara Park"),
        ("haya", "Hayatabad"),
        ("reading hosp", "Lady Reading Hospital"),
        ("lady reeding", "Lady Reading Hospital"),
        ("lrh", "Lady Reading Hospital"),
        ("peshawar university", "University of Peshawar"),
        ("tatara park, hayatabad", "Tatara Park"),
        ("نـہـر", "نہر روڈ"),
    ],
)
def test_query_finds_the_intended_place_first(query, expected_label):
    assert search_labels(query)[0] == expected_label


@pytest.mark.parametrize("query", ["", " ", "%", "_", "zzzzqq", "islamabad"])
def test_unrelated_query_matches_nothing(query):
    assert search_labels(query) == []


@given(st.text(max_size=100))
def test_any_query_returns_at_most_the_limit(query):
    assert len(GAZETTEER.search_places(query, Locale.URDU, None, 1)) <= 1


def test_nearer_place_of_one_name_ranks_first():
    places = [build_place("Garhi", (0, 0)), build_place("Garhi", (40, 0))]

    matches = search_places("garhi", places, origin=build_position(39, 0))

    assert [match.distance_km for match in matches] == [1, 39]


def test_more_important_place_ranks_first():
    places = [build_place("Khyber Pump", kind="fuel"), build_place("Khyber Mall", kind="mall")]

    assert search_labels("khyber", places) == ["Khyber Mall", "Khyber Pump"]


def test_exact_name_ranks_above_a_longer_one():
    places = [build_place("Kohat Road"), build_place("Kohat", (5, 0))]

    assert search_labels("kohat", places) == ["Kohat", "Kohat Road"]


def test_adjacent_records_of_one_name_give_one_result():
    places = [build_place("Qissa Khwani Bazaar"), build_place("qisa khwani bazar", (0.2, 0))]

    assert search_labels("qissa", places) == ["Qissa Khwani Bazaar"]


def test_adjacent_places_with_different_numerals_are_both_listed():
    places = [build_place("Phase I"), build_place("Phase II", (0.2, 0))]

    assert search_labels("phase", places) == ["Phase I", "Phase II"]


def test_missing_pashto_name_falls_back_to_urdu():
    assert search_labels("saddar", locale=Locale.PASHTO) == ["صدر"]


def test_district_is_translated_through_its_seat():
    assert search_places("saddar", locale=Locale.PASHTO)[0].district == "پېښور"


def test_match_names_the_nearest_locality():
    assert search_places("tatara")[0].locality == "Hayatabad"


def test_unknown_kind_is_a_landmark():
    places = [build_place("Clock Tower", kind="clock")]

    assert search_places("clock", places)[0].kind == PlaceKind.LANDMARK


@pytest.mark.parametrize(
    ("point", "locale", "expected_label"),
    [
        ((-2, 0.02), Locale.ENGLISH, "Saddar"),
        ((-2, 0.3), Locale.ENGLISH, "Near Saddar"),
        ((-2, 0.3), Locale.URDU, "صدر کے قریب"),
    ],
)
def test_reverse_geocode_labels_by_the_nearest_place(point, locale, expected_label):
    assert GAZETTEER.reverse_geocode(build_position(*point), locale).label == expected_label


def test_reverse_geocode_keeps_the_coordinates():
    position = build_position(-2, 0.3)

    match = GAZETTEER.reverse_geocode(position, Locale.ENGLISH)

    assert (match.lat, match.lng) == (position.lat, position.lng)


def test_reverse_geocode_label_fits_a_place():
    gazetteer = Gazetteer([build_place("Long name " * 30)], PROJECTION)

    match = gazetteer.reverse_geocode(build_position(1, 0), Locale.ENGLISH)

    assert len(match.label) == MAX_LABEL_LENGTH


def test_locality_name_skips_nearer_places_of_other_kinds():
    assert GAZETTEER.find_locality_name(build_position(-11, 0), Locale.URDU) == "حیات آباد"
