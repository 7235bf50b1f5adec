import { type ReactElement, useMemo } from "react";

import type { RidePublic } from "@/api/generated";
import { AppMap, type AppMapMarker } from "@/components/map/AppMap";
import { useDriverLocation } from "@/hooks/jobs/useDriverLocation";
import { decodePolyline } from "@/lib/geo";
import { findRemainingRoute } from "@/lib/remainingRoute";

export function TrackingMap({ ride }: { ride: RidePublic }): ReactElement {
  const location = useDriverLocation(ride);
  const stopKind = ride.status === "in_progress" ? "dropoff" : "pickup";
  const stop = ride[stopKind];
  const polyline = stopKind === "dropoff" ? ride.polyline : ride.approachPolyline;
  const route = useMemo(() => decodePolyline(polyline ?? ""), [polyline]);
  const remainingRoute = location && findRemainingRoute(route, location);

  // The camera stays still while the driver follows the route, so the user can pan and zoom.
  const offRouteLocation = remainingRoute ? null : location;
  const focusPoints = useMemo(
    () => [stop, ...route, ...(offRouteLocation ? [offRouteLocation] : [])],
    [stop, route, offRouteLocation],
  );

  const markers: AppMapMarker[] = [{ id: stopKind, kind: stopKind, position: stop }];
  if (location) markers.push({ id: "driver", kind: ride.vehicleType, position: location });
  return <AppMap focusPoints={focusPoints} route={remainingRoute ?? route} markers={markers} />;
}
