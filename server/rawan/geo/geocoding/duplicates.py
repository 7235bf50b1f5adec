"""Recognition of two records of one place."""

from rawan.geo.distance import calculate_distance_km
from rawan.geo.files.places import PlaceRecord
from rawan.geo.geocoding.categories import is_settlement
from rawan.geo.geocoding.matching import build_name_key, remove_spaces

POINT_DUPLICATE_RADIUS_KM = 0.5
# Sources disagree more about the position of a settlement or a street.
AREA_DUPLICATE_RADIUS_KM = 2


def build_identity_keys(place: PlaceRecord) -> set[str]:
    return {remove_spaces(build_name_key(name)) for name in place.primary_names}


def is_duplicate(place: PlaceRecord, other: PlaceRecord) -> bool:
    are_areas = _is_area(place) and _is_area(other)
    radius_km = AREA_DUPLICATE_RADIUS_KM if are_areas else POINT_DUPLICATE_RADIUS_KM
    if calculate_distance_km(place, other) > radius_km:
        return False
    return not build_identity_keys(place).isdisjoint(build_identity_keys(other))


def _is_area(place: PlaceRecord) -> bool:
    return place.kind == "street" or is_settlement(place.kind)
