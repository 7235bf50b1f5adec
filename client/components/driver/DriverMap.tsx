import { type ReactElement, useMemo } from "react";

import type { Coordinates, JobType } from "@/api/generated";
import { AppMap, type AppMapMarker } from "@/components/map/AppMap";
import { useVehicleType } from "@/hooks/driver/useDriverQueries";
import { useBrowsePlace } from "@/hooks/places/useBrowseLocation";
import { decodePolyline } from "@/lib/geo";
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
  const { lat, lng } = stop?.position ?? position ?? browsePlace;
  const route = useMemo(() => decodePolyline(polyline), [polyline]);
  const focusPoints = useMemo(() => [...route, { lat, lng }], [route, lat, lng]);

  const markers: AppMapMarker[] = [];
  if (stop) {
    const kind = STOP_MARKERS[stop.jobType][stop.kind];
    markers.push({ id: kind, kind, position: stop.position });
  }
  if (position) markers.push({ id: "driver", kind: vehicleType, position });

  return <AppMap focusPoints={focusPoints} route={stop && route} markers={markers} />;
}
