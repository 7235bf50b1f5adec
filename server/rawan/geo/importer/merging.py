"""Merging of imported places into a curated list."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace

import numpy as np
from scipy.spatial import KDTree

from rawan.geo.files.places import PlaceRecord
from rawan.geo.geocoding.categories import get_category
from rawan.geo.geocoding.duplicates import build_identity_keys, is_duplicate
from rawan.geo.projection import Projection

MAX_DISTRICT_DISTANCE_KM = 5


def merge_places(
    curated_places: Sequence[PlaceRecord], imported_places: Sequence[PlaceRecord]
) -> list[PlaceRecord]:
    """Keep every curated place, and the most important record of each other place."""
    places = list(curated_places)
    indexes_by_key: defaultdict[str, set[int]] = defaultdict(set)

    def index_place(index: int) -> None:
        for key in build_identity_keys(places[index]):
            indexes_by_key[key].add(index)

    def find_duplicate_index(place: PlaceRecord) -> int | None:
        indexes = (index for key in build_identity_keys(place) for index in indexes_by_key[key])
        return min((index for index in indexes if is_duplicate(places[index], place)), default=None)

    for curated_index in range(len(places)):
        index_place(curated_index)
    for place in sorted(imported_places, key=lambda place: -get_category(place.kind).importance):
        index = find_duplicate_index(place)
        if index is None:
            index = len(places)
            places.append(place)
        else:
            places[index] = _merge_names(places[index], place)
        index_place(index)
    return places


def fill_districts(places: Sequence[PlaceRecord], projection: Projection) -> list[PlaceRecord]:
    """Give a place without a district that of the nearest place that has one, if it is close."""
    references = [place for place in places if place.district]
    if not references:
        return list(places)
    tree = KDTree(projection.project_positions(references))
    _, indexes = tree.query(
        projection.project_positions(places), distance_upper_bound=MAX_DISTRICT_DISTANCE_KM
    )
    # `query` returns `len(references)` for a place with no reference within the bound.
    districts = [*(place.district for place in references), ""]
    return [
        replace(place, district=place.district or districts[index])
        for place, index in zip(places, np.asarray(indexes), strict=True)
    ]


def _merge_names(place: PlaceRecord, duplicate: PlaceRecord) -> PlaceRecord:
    merged = replace(
        place,
        name_en=place.name_en or duplicate.name_en,
        name_ur=place.name_ur or duplicate.name_ur,
        name_ps=place.name_ps or duplicate.name_ps,
    )
    new_names = sorted(set(duplicate.all_names) - set(merged.all_names))
    return replace(merged, alternate_names=(*merged.alternate_names, *new_names))
