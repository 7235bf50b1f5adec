"""Interpretation of OpenStreetMap tags."""

from collections.abc import Mapping

from rawan.core.text import clean_text
from rawan.geo.files.places import PlaceRecord
from rawan.geo.geocoding.categories import CATEGORIES
from rawan.geo.routing.speeds import CAR_SPEEDS

Tags = Mapping[str, str]

DRIVABLE_HIGHWAYS = {*CAR_SPEEDS, "living_street", "service", "road", "track"}
# Most specific first: the first key that is present decides.
ACCESS_KEYS = ("motorcar", "motor_vehicle", "vehicle", "access")
RESTRICTED_ACCESS_VALUES = {"no", "private", "military", "agricultural", "forestry", "emergency"}

PLACE_KEYS = ("place", "amenity", "shop", "tourism", "leisure", "historic", "office")
KINDS_BY_TAG = {
    ("aeroway", "aerodrome"): "airport",
    ("railway", "station"): "railway_station",
    ("highway", "bus_stop"): "bus_stop",
    ("junction", "yes"): "junction",
    ("landuse", "residential"): "residential_area",
}
RELEVANT_KEYS = {*PLACE_KEYS, *(key for key, _ in KINDS_BY_TAG)}
ALTERNATE_NAME_KEYS = ("name", "alt_name", "short_name", "old_name", "official_name", "loc_name")


def is_drivable(tags: Tags) -> bool:
    access = next((tags[key] for key in ACCESS_KEYS if key in tags), "yes")
    return (
        tags.get("highway", "").removesuffix("_link") in DRIVABLE_HIGHWAYS
        and tags.get("area") != "yes"
        and access not in RESTRICTED_ACCESS_VALUES
    )


def is_reversed(tags: Tags) -> bool:
    return tags.get("oneway") in ("-1", "reverse")


def is_oneway(tags: Tags) -> bool:
    if "oneway" in tags:
        return tags["oneway"] in ("yes", "true", "1") or is_reversed(tags)
    return tags.get("junction") in ("roundabout", "circular") or tags["highway"] == "motorway"


def build_place(tags: Tags, lng: float, lat: float) -> PlaceRecord | None:
    """Return None for an object that has no name or is not a destination."""
    kind = _find_place_kind(tags)
    name, name_en, name_ur, name_ps = (
        clean_text(tags.get(key, "")) for key in ("name", "name:en", "name:ur", "name:ps")
    )
    if _has_arabic_script(name):
        name_ur = name_ur or name
    else:
        name_en = name_en or name
    if kind is None or not (name_en or name_ur or name_ps):
        return None
    names = (
        clean_text(name) for key in ALTERNATE_NAME_KEYS for name in tags.get(key, "").split(";")
    )
    alternate_names = sorted(set(names) - {"", name_en, name_ur, name_ps})
    district = tags.get("addr:district", "")
    return PlaceRecord(name_en, name_ur, name_ps, tuple(alternate_names), kind, district, lat, lng)


def _find_place_kind(tags: Tags) -> str | None:
    for (key, value), kind in KINDS_BY_TAG.items():
        if tags.get(key) == value:
            return kind
    values = [tags[key] for key in PLACE_KEYS if key in tags]
    if values:
        return next((value for value in values if value in CATEGORIES), "point_of_interest")
    return "street" if is_drivable(tags) else None


def _has_arabic_script(text: str) -> bool:
    return any("\u0600" <= character <= "\u06ff" for character in text)
