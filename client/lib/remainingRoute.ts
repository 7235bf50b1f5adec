import type { Coordinates } from "@/api/generated";

const METERS_PER_DEGREE = 111_320;
const MAX_ROUTE_DEVIATION_METERS = 150;

/** Returns the part of `route` ahead of `position`, or null if `position` is off the route. */
export function findRemainingRoute(
  route: Coordinates[],
  position: Coordinates,
): Coordinates[] | null {
  let nearest: { index: number; distanceMeters: number } | undefined;
  for (const [index, end] of route.entries()) {
    const distanceMeters = measureSegmentDistance(position, route[index - 1] ?? end, end);
    if (distanceMeters < (nearest?.distanceMeters ?? MAX_ROUTE_DEVIATION_METERS)) {
      nearest = { index, distanceMeters };
    }
  }
  return nearest ? [position, ...route.slice(nearest.index)] : null;
}

/** Measures in metres, on a plane whose origin is `point`. */
function measureSegmentDistance(point: Coordinates, start: Coordinates, end: Coordinates): number {
  const lngScale = Math.cos((point.lat * Math.PI) / 180);
  const [startX, startY] = [(start.lng - point.lng) * lngScale, start.lat - point.lat];
  const [deltaX, deltaY] = [(end.lng - start.lng) * lngScale, end.lat - start.lat];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY) * METERS_PER_DEGREE;
}
