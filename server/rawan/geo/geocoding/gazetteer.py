"""Place search and reverse geocoding."""

from collections.abc import Sequence

import numpy as np
from scipy.spatial import KDTree

from rawan.core.translations import Locale, translate_message
from rawan.geo.distance import Position, calculate_distance_km
from rawan.geo.files.places import PlaceRecord
from rawan.geo.geocoding.categories import get_category, is_locality, is_settlement
from rawan.geo.geocoding.duplicates import is_duplicate
from rawan.geo.geocoding.ranking import PlaceRanker
from rawan.geo.projection import Projection
from rawan.geo.schemas import MAX_LABEL_LENGTH, PlaceMatch

# A position farther than this from the nearest place is labelled as near it.
AT_PLACE_RADIUS_KM = 0.06
DISTANCE_DECIMALS = 2


class Gazetteer:
    def __init__(self, places: Sequence[PlaceRecord], projection: Projection) -> None:
        self.places = places
        self._projection = projection
        points = projection.project_positions(places)
        self._place_tree = KDTree(points)

        indexes = np.flatnonzero([is_locality(place.kind) for place in places])
        self._locality_indexes = indexes if len(indexes) else np.arange(len(places))
        self._locality_tree = KDTree(points[self._locality_indexes])
        _, nearest_indexes = self._locality_tree.query(points)
        self._nearest_locality_indexes = self._locality_indexes[np.asarray(nearest_indexes)]
        self._ranker = PlaceRanker(places, points, self._nearest_locality_indexes)

        # A district takes its translations from the most important settlement of the same name.
        districts = {place.district for place in places if place.district}
        seats = [
            place for place in places if place.name_en in districts and is_settlement(place.kind)
        ]
        seats.sort(key=lambda place: get_category(place.kind).importance)
        self._district_seats = {seat.name_en: seat for seat in seats}

    def search_places(
        self, query: str, locale: Locale, origin: Position | None, limit: int
    ) -> list[PlaceMatch]:
        """Without an `origin`, proximity is measured from the region's center."""
        origin_point = np.zeros(2) if origin is None else self._projection.project_position(origin)
        results: dict[int, PlaceRecord] = {}
        for index in self._ranker.rank_places(query, origin_point):
            if len(results) == limit:
                break
            place = self.places[index]
            if not any(is_duplicate(place, result) for result in results.values()):
                results[index] = place
        return [self._build_match(index, locale, origin) for index in results]

    def reverse_geocode(self, position: Position, locale: Locale) -> PlaceMatch:
        """Name `position` after the nearest place, and keep its coordinates."""
        distance_km, index = self._place_tree.query(self._projection.project_position(position))
        match = self._build_match(int(index), locale, origin=None)
        if distance_km > AT_PLACE_RADIUS_KM:
            label = translate_message(locale, "place.near", {"name": match.label})
            match.label = label[:MAX_LABEL_LENGTH]
        match.lat, match.lng = position.lat, position.lng
        match.locality = self.find_locality_name(position, locale)
        return match

    def find_locality_name(self, position: Position, locale: Locale) -> str:
        _, index = self._locality_tree.query(self._projection.project_position(position))
        return self.places[int(self._locality_indexes[index])].get_name(locale)

    def find_locality_names(self, position: Position) -> dict[str, str]:
        """Return the name of the nearest locality by locale."""
        return {locale: self.find_locality_name(position, locale) for locale in Locale}

    def _build_match(self, index: int, locale: Locale, origin: Position | None) -> PlaceMatch:
        place = self.places[index]
        seat = self._district_seats.get(place.district)
        distance_km = None
        if origin is not None:
            distance_km = round(calculate_distance_km(origin, place), DISTANCE_DECIMALS)
        return PlaceMatch(
            lat=place.lat,
            lng=place.lng,
            label=place.get_name(locale)[:MAX_LABEL_LENGTH],
            locality=self.places[self._nearest_locality_indexes[index]].get_name(locale),
            district=place.district if seat is None else seat.get_name(locale),
            kind=get_category(place.kind).kind,
            distance_km=distance_km,
        )
