"""Recognition of two records of one place."""

from functools import cache

from rawan.geo.distance import calculate_distance_km
from rawan.geo.files.places import PlaceRecord
from rawan.geo.geocoding.categories import is_settlement
from rawan.geo.geocoding.matching import build_name_key

POINT_DUPLICATE_RADIUS_KM = 0.5
# Sources disagree more about the position of a settlement or a street.
AREA_DUPLICATE_RADIUS_KM = 3
CITY_DUPLICATE_RADIUS_KM = 15


def build_identity_keys(place: PlaceRecord) -> set[str]:
    return {build_name_key(name).collapsed_letters for name in place.primary_names}


def is_duplicate(place: PlaceRecord, other: PlaceRecord) -> bool:
    if calculate_distance_km(place, other) > _get_radius_km(place.kind, other.kind):
        return False
    return not build_identity_keys(place).isdisjoint(build_identity_keys(other))


@cache
def _get_radius_km(*kinds: str) -> float:
    if not all(kind == "street" or is_settlement(kind) for kind in kinds):
        return POINT_DUPLICATE_RADIUS_KM
    return CITY_DUPLICATE_RADIUS_KM if "city" in kinds else AREA_DUPLICATE_RADIUS_KM
