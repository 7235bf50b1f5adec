"""The icon group and search importance of each value in the `kind` column of `places.csv`."""

from typing import NamedTuple

from rawan.geo.schemas import PlaceKind


class Category(NamedTuple):
    kind: PlaceKind
    # From 0 to 1.
    importance: float


CATEGORY_VALUES = {
    Category(PlaceKind.CITY, 1.0): "city",
    Category(PlaceKind.CITY, 0.8): "town",
    Category(PlaceKind.LOCALITY, 0.8): "suburb",
    Category(PlaceKind.LOCALITY, 0.6): "neighbourhood quarter",
    Category(PlaceKind.LOCALITY, 0.4): "village residential_area",
    Category(PlaceKind.LOCALITY, 0.2): "hamlet locality populated_place",
    Category(PlaceKind.MARKET, 0.6): "bazaar market marketplace mall",
    Category(PlaceKind.MARKET, 0.2): "supermarket",
    Category(PlaceKind.HEALTH, 0.6): "hospital",
    Category(PlaceKind.HEALTH, 0.2): "clinic pharmacy",
    Category(PlaceKind.EDUCATION, 0.7): "university",
    Category(PlaceKind.EDUCATION, 0.5): "college",
    Category(PlaceKind.EDUCATION, 0.2): "school kindergarten library",
    Category(PlaceKind.TRANSPORT, 0.6): "bus_station railway_station",
    Category(PlaceKind.TRANSPORT, 0.3): "bus_stop taxi",
    Category(PlaceKind.AIRPORT, 1.0): "airport",
    Category(PlaceKind.WORSHIP, 0.3): "place_of_worship shrine",
    Category(PlaceKind.PARK, 0.5): "park stadium zoo theme_park",
    Category(PlaceKind.PARK, 0.2): "garden playground",
    Category(PlaceKind.FOOD, 0.2): "restaurant fast_food food_court cafe bakery",
    Category(PlaceKind.HOTEL, 0.3): "hotel motel guest_house hostel",
    Category(PlaceKind.OFFICE, 0.4): "courthouse townhall public_building",
    Category(PlaceKind.OFFICE, 0.2): "bank police post_office fire_station community_centre",
    Category(PlaceKind.LANDMARK, 0.5): "junction attraction castle monument museum",
    Category(PlaceKind.LANDMARK, 0.3): "landmark street bridge cinema ruins",
    Category(PlaceKind.LANDMARK, 0.1): "fuel cemetery",
}
CATEGORIES = {
    value: category for category, values in CATEGORY_VALUES.items() for value in values.split()
}
DEFAULT_CATEGORY = Category(PlaceKind.LANDMARK, 0.2)


def get_category(kind: str) -> Category:
    return CATEGORIES.get(kind, DEFAULT_CATEGORY)


def is_settlement(kind: str) -> bool:
    return get_category(kind).kind in (PlaceKind.CITY, PlaceKind.LOCALITY)


def is_locality(kind: str) -> bool:
    """Return whether a place of `kind` gives its name to the surrounding area."""
    return kind == "bazaar" or is_settlement(kind)
