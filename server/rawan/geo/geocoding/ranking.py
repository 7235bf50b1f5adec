"""Ranking of places by name match, importance and distance."""

from collections.abc import Sequence

import numpy as np

from rawan.geo.files.places import PlaceRecord
from rawan.geo.geocoding.categories import get_category
from rawan.geo.geocoding.matching import build_name_key, score_name
from rawan.geo.geocoding.name_index import NameIndex
from rawan.geo.projection import FloatArray, IndexArray

# Importance and proximity are added to a name score between 0 and 1.
IMPORTANCE_WEIGHT = 0.15
PROXIMITY_WEIGHT = 0.2
HALF_PROXIMITY_DISTANCE_KM = 20
MAX_SCORED_NAMES = 80


class PlaceRanker:
    """`points` and `localities` hold the projected position and locality index of each place."""

    def __init__(
        self, places: Sequence[PlaceRecord], points: FloatArray, localities: IndexArray
    ) -> None:
        self._points = points
        self._localities = localities
        self._importances = np.array([get_category(place.kind).importance for place in places])
        self._keys_by_place = [
            tuple(filter(None, dict.fromkeys(map(build_name_key, place.all_names))))
            for place in places
        ]
        self._name_keys = [key for keys in self._keys_by_place for key in keys]
        name_counts = [len(keys) for keys in self._keys_by_place]
        self._name_places = np.repeat(np.arange(len(places)), name_counts)
        self._name_index = NameIndex(self._name_keys)

    def rank_places(self, query: str, origin: FloatArray) -> list[int]:
        """Return the indexes of the places that match `query`, best first."""
        query_key = build_name_key(query)
        names, approximate_scores = self._name_index.find_candidates(query_key)
        places = self._name_places[names]
        boosts = self._calculate_boosts(places, origin)
        best = _select_highest(approximate_scores + boosts, MAX_SCORED_NAMES)

        scores: dict[int, float] = {}
        for name, place, boost in zip(
            names[best].tolist(), places[best].tolist(), boosts[best].tolist(), strict=True
        ):
            locality_key = " ".join(self._keys_by_place[self._localities[place]])
            if name_score := score_name(query_key, self._name_keys[name], locality_key):
                scores[place] = max(scores.get(place, 0), name_score + boost)
        return sorted(scores, key=lambda place: (-scores[place], place))

    def _calculate_boosts(self, places: IndexArray, origin: FloatArray) -> FloatArray:
        distances_km = np.hypot(*(self._points.take(places, axis=0) - origin).T)
        proximities: FloatArray = 1 / (1 + distances_km / HALF_PROXIMITY_DISTANCE_KM)
        importances: FloatArray = self._importances[places]
        return IMPORTANCE_WEIGHT * importances + PROXIMITY_WEIGHT * proximities


def _select_highest(scores: FloatArray, count: int) -> IndexArray:
    if len(scores) <= count:
        return np.arange(len(scores))
    return np.argpartition(scores, -count)[-count:]
