import type { Coordinates } from "@/api/generated";
import { calculateBounds } from "@/lib/geo";

export interface Size {
  width: number;
  height: number;
}

export interface MapViewport {
  center: Coordinates;
  latPerPixel: number;
  lngPerPixel: number;
}

// The top padding clears the buttons that float over the map.
const PADDING = { top: 110, bottom: 64, horizontal: 52 };
const MIN_CONTENT_PIXELS = 60;
const STREET_LEVEL_LAT_PER_PIXEL = 0.00004;

/** Returns the closest view of `points` on a map of `size`. A single point is centred exactly. */
export function fitViewport(points: Coordinates[], size: Size): MapViewport {
  const { center, latSpan, lngSpan } = calculateBounds(points);
  const lngScale = Math.cos((center.lat * Math.PI) / 180);
  const contentWidth = Math.max(size.width - 2 * PADDING.horizontal, MIN_CONTENT_PIXELS);
  const contentHeight = Math.max(size.height - PADDING.top - PADDING.bottom, MIN_CONTENT_PIXELS);
  const latPerPixel = Math.max(
    latSpan / contentHeight,
    (lngSpan * lngScale) / contentWidth,
    STREET_LEVEL_LAT_PER_PIXEL,
  );
  const offsetPixels = points.length > 1 ? (PADDING.top - PADDING.bottom) / 2 : 0;
  return {
    center: { lat: center.lat + offsetPixels * latPerPixel, lng: center.lng },
    latPerPixel,
    lngPerPixel: latPerPixel / lngScale,
  };
}
