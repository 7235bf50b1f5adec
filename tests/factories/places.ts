import type { Place, PlaceMatch } from "@/api/generated";

export const SADDAR: Place = { label: "Saddar", lat: 33.9985, lng: 71.544 };
export const QISSA_KHWANI: Place = { label: "Qissa Khwani Bazaar", lat: 34.0083, lng: 71.5697 };

export function buildPlaceMatch(overrides: Partial<PlaceMatch> = {}): PlaceMatch {
  return {
    ...QISSA_KHWANI,
    locality: "Old City",
    district: "Peshawar",
    kind: "market",
    distanceKm: 2.6,
    ...overrides,
  };
}
