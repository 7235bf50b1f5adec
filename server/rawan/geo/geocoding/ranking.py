"""Ranking of places by name match, importance and distance."""

from collections import defaultdict
from collections.abc import Sequence

import numpy as np

from rawan.geo.files.places import PlaceRecord
from rawan.geo.geocoding.categories import get_category
from rawan.geo.geocoding.matching import NameScorer, build_name_key
from rawan.geo.geocoding.name_index import NameIndex
from rawan.geo.projection import FloatArray, IndexArray

# Importance and proximity are added to a name score between 0 and 1.
IMPORTANCE_WEIGHT = 0.15
PROXIMITY_WEIGHT = 0.2
HALF_PROXIMITY_DISTANCE_KM = 20
# Each further place of one name ranks lower, so that a common name does not fill the list.
REPEATED_NAME_PENALTY = 0.08
ALTERNATE_NAME_PENALTY = 0.05
MAX_SCORED_NAMES = 40


class PlaceRanker:
    """`points` and `locality_indexes` have one entry for each of `places`."""

    def __init__(
        self, places: Sequence[PlaceRecord], points: FloatArray, locality_indexes: IndexArray
    ) -> None:
        self._points = points
        self._importances = np.array([get_category(place.kind).importance for place in places])
        locality_keys = {
            index: build_name_key(" ".join(places[index].primary_names))
            for index in set(locality_indexes.tolist())
        }
        self._locality_keys = [locality_keys[index] for index in locality_indexes.tolist()]

        self._name_keys = [build_name_key(name) for place in places for name in place.all_names]
        self._is_alternate_name = np.array(
            [name not in place.primary_names for place in places for name in place.all_names]
        )
        name_counts = [len(place.all_names) for place in places]
        self._place_indexes = np.repeat(np.arange(len(places)), name_counts)
        self._name_index = NameIndex(self._name_keys)

    def rank_places(self, query: str, origin: FloatArray) -> list[int]:
        """Return the indexes of the places that match `query`, best first."""
        query_key = build_name_key(query)
        name_indexes, approximate_scores = self._name_index.find_candidates(query_key)
        place_indexes = self._place_indexes[name_indexes]
        boosts = self._calculate_boosts(place_indexes, origin)
        boosts -= ALTERNATE_NAME_PENALTY * self._is_alternate_name[name_indexes]
        top_indexes = _select_highest(approximate_scores + boosts, MAX_SCORED_NAMES)
        top_indexes = top_indexes[np.argsort(-boosts[top_indexes])]

        scorer = NameScorer(query_key)
        scores: dict[int, float] = {}
        place_indexes_by_name: defaultdict[str, set[int]] = defaultdict(set)
        for name_index, place_index, boost in zip(
            name_indexes[top_indexes].tolist(),
            place_indexes[top_indexes].tolist(),
            boosts[top_indexes].tolist(),
            strict=True,
        ):
            name_key = self._name_keys[name_index]
            if name_score := scorer.score_name(name_key, self._locality_keys[place_index]):
                same_name_indexes = place_indexes_by_name[name_key.collapsed_letters]
                same_name_indexes.add(place_index)
                repeat_count = len(same_name_indexes) - 1
                score = name_score + boost - REPEATED_NAME_PENALTY * repeat_count
                scores[place_index] = max(scores.get(place_index, score), score)
        return sorted(scores, key=lambda index: (-scores[index], index))

    def _calculate_boosts(self, place_indexes: IndexArray, origin: FloatArray) -> FloatArray:
        distances_km = np.hypot(*(self._points.take(place_indexes, axis=0) - origin).T)
        proximities: FloatArray = 1 / (1 + distances_km / HALF_PROXIMITY_DISTANCE_KM)
        importances: FloatArray = self._importances[place_indexes]
        return IMPORTANCE_WEIGHT * importances + PROXIMITY_WEIGHT * proximities


def _select_highest(scores: FloatArray, count: int) -> IndexArray:
    if len(scores) <= count:
        return np.arange(len(scores))
    return np.argpartition(scores, -count)[-count:]
