import { getCachedAssignment } from "@/api/driverAssignment";
import type { Coordinates } from "@/api/generated";
import { getOrderOptions, getRideOptions } from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/queryClient";
import { convertOrderToJob, convertRideToJob, type DriverJob } from "@/lib/driverJob";
import { decodePolyline } from "@/lib/geo";
import type { LocationService, PositionSample } from "@/services/types";

export const SADDAR: Coordinates = { lat: 33.9985, lng: 71.544 };

// At most 100 km/h. The server discards a sample that implies more than 150 km/h.
const SPEED_DEGREES_PER_SECOND = 0.00025;

/**
 * A position inside the bundled region, wherever the developer is. Unless `getFixedPosition` gives
 * one, it follows the route of a driver's job, and is Saddar at any other time.
 */
export function createSimulatedLocation(
  getFixedPosition?: () => Coordinates | undefined,
): LocationService {
  let timer: ReturnType<typeof setInterval> | undefined;
  let polyline: string | undefined;
  let remainingRoute: Coordinates[] = [];

  function getPosition(): Coordinates {
    return remainingRoute[0] ?? SADDAR;
  }

  function takeSample(): PositionSample {
    return { ...(getFixedPosition?.() ?? getPosition()), accuracyMeters: 5, timestamp: Date.now() };
  }

  function followRoute(elapsedMs: number): PositionSample {
    const jobPolyline = getAssignedJob()?.polyline;
    if (jobPolyline !== polyline) {
      polyline = jobPolyline;
      remainingRoute = polyline ? [getPosition(), ...decodePolyline(polyline)] : [];
    }
    remainingRoute = trimRoute(remainingRoute, (SPEED_DEGREES_PER_SECOND * elapsedMs) / 1000);
    return takeSample();
  }

  return {
    getCurrentPosition: async () => takeSample(),
    startTracking: async ({ intervalMs, onSamples }) => {
      clearInterval(timer);
      timer = setInterval(() => void onSamples([followRoute(intervalMs)]), intervalMs);
      void onSamples([followRoute(0)]);
    },
    stopTracking: async () => clearInterval(timer),
  };
}

function getAssignedJob(): DriverJob | undefined {
  const job = getCachedAssignment()?.job;
  if (!job) return undefined;
  if (job.type === "ride") {
    const ride = queryClient.getQueryData(getRideOptions({ path: { ride_id: job.id } }).queryKey);
    return ride && convertRideToJob(ride);
  }
  const order = queryClient.getQueryData(getOrderOptions({ path: { order_id: job.id } }).queryKey);
  return order && convertOrderToJob(order);
}

/** Removes `distanceDegrees` from the start of `route`. The last point always remains. */
function trimRoute(route: Coordinates[], distanceDegrees: number): Coordinates[] {
  const [start, end] = route;
  if (!start || !end) return route;
  const [latSpan, lngSpan] = [end.lat - start.lat, end.lng - start.lng];
  const length = Math.hypot(latSpan, lngSpan);
  if (length <= distanceDegrees) return trimRoute(route.slice(1), distanceDegrees - length);
  const fraction = distanceDegrees / length;
  const position = { lat: start.lat + latSpan * fraction, lng: start.lng + lngSpan * fraction };
  return [position, ...route.slice(1)];
}
