import { decode } from "@googlemaps/polyline-codec";

import type { Coordinates } from "@/api/generated";

export interface Bounds {
  center: Coordinates;
  latSpan: number;
  lngSpan: number;
}

export function decodePolyline(polyline: string): Coordinates[] {
  return decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

/** Returns the smallest box around `points`, which must not be empty. */
export function calculateBounds(points: Coordinates[]): Bounds {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    latSpan: north - south,
    lngSpan: east - west,
  };
}
