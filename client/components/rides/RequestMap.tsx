import { type ReactElement, useMemo } from "react";

import type { VehicleType } from "@/api/generated";
import { AppMap, type AppMapMarker } from "@/components/map/AppMap";
import { useBrowsePlace } from "@/hooks/places/useBrowseLocation";
import { useNearbyDrivers } from "@/hooks/rides/useRideQueries";
import type { TripDraft } from "@/hooks/rides/useTripDraft";
import { decodePolyline } from "@/lib/geo";

interface RequestMapProps {
  draft: TripDraft;
  vehicleType: VehicleType;
  polyline: string | undefined;
}

export function RequestMap({ draft, vehicleType, polyline }: RequestMapProps): ReactElement {
  const browsePlace = useBrowsePlace();
  const { lat, lng } = draft.pickup ?? browsePlace;
  const route = useMemo(() => (polyline ? decodePolyline(polyline) : undefined), [polyline]);
  const focusPoints = useMemo(() => route ?? [{ lat, lng }], [route, lat, lng]);
  const driverPositions = useNearbyDrivers({ lat, lng }, vehicleType);

  // The positions are anonymous, so a marker must not keep its id and glide to another driver.
  const markers: AppMapMarker[] = driverPositions.map((position, index) => ({
    id: `${vehicleType}-${index}-${position.lat}-${position.lng}`,
    kind: vehicleType,
    position,
  }));
  for (const kind of ["pickup", "dropoff"] as const) {
    const position = draft[kind];
    if (position) markers.push({ id: kind, kind, position });
  }
  return <AppMap focusPoints={focusPoints} route={route} markers={markers} />;
}
