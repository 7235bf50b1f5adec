import { type ReactElement, useMemo } from "react";

import type { Coordinates, JobType } from "@/api/generated";
import { AppMap, type AppMapMarker } from "@/components/map/AppMap";
import { useVehicleType } from "@/hooks/driver/useDriverQueries";
import { useBrowsePlace } from "@/hooks/places/useBrowseLocation";
import { calculateBounds, decodePolyline } from "@/lib/geo";
import { useTrackingStore } from "@/stores/driver";

const STOP_MARKERS = {
  ride: { pickup: "pickup", dropoff: "dropoff" },
  delivery: { pickup: "restaurant", dropoff: "home" },
} as const;

interface DriverMapProps {
  stop?: { jobType: JobType; kind: "pickup" | "dropoff"; position: Coordinates };
  /** The route to `stop`. */
  polyline?: string;
}

export function DriverMap({ stop, polyline = "" }: DriverMapProps): ReactElement {
  const vehicleType = useVehicleType();
  const browsePlace = useBrowsePlace();
  const position = useTrackingStore((state) => state.position);
  const route = useMemo(() => decodePolyline(polyline), [polyline]);
  // The camera stays on the route, and follows the driver only outside its bounds.
  const isDriverOutside = position !== null && !isWithinBounds(position, route);
  const { lat, lng } = isDriverOutside ? position : (stop?.position ?? browsePlace);
  const focusPoints = useMemo(() => [...route, { lat, lng }], [route, lat, lng]);

  const markers: AppMapMarker[] = [];
  if (stop) {
    const kind = STOP_MARKERS[stop.jobType][stop.kind];
    markers.push({ id: kind, kind, position: stop.position });
  }
  if (position) markers.push({ id: "driver", kind: vehicleType, position });

  return <AppMap focusPoints={focusPoints} route={stop && route} markers={markers} />;
}

function isWithinBounds({ lat, lng }: Coordinates, points: Coordinates[]): boolean {
  if (points.length === 0) return false;
  const { center, latSpan, lngSpan } = calculateBounds(points);
  return Math.abs(lat - center.lat) <= latSpan / 2 && Math.abs(lng - center.lng) <= lngSpan / 2;
}
