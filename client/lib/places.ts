import type { TFunction } from "i18next";

import type { Coordinates, Place, PlaceMatch, SavedPlacePublic } from "@/api/generated";

export function convertMatchToPlace({ label, lat, lng }: PlaceMatch): Place {
  return { label, lat, lng };
}

export function getSavedPlaceName(t: TFunction, saved: SavedPlacePublic): string {
  return saved.kind === "other"
    ? (saved.name ?? saved.place.label)
    : t(`places.kinds.${saved.kind}`);
}

/** Rounds to about 100 m, so that GPS noise does not change a query's cache key. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
