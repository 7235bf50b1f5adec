import { type ReactElement, useMemo } from "react";

import type { OrderPublic } from "@/api/generated";
import { AppMap, type AppMapMarker } from "@/components/map/AppMap";
import { useDriverLocation } from "@/hooks/jobs/useDriverLocation";
import { decodePolyline } from "@/lib/geo";

export function OrderMap({ order }: { order: OrderPublic }): ReactElement {
  const { address, trip } = order;
  const pickup = order.restaurant.location;
  const courierLocation = useDriverLocation(order);
  const route = useMemo(() => (trip ? decodePolyline(trip.polyline) : []), [trip]);
  const focusPoints = useMemo(
    () => [pickup, ...route, address ?? pickup],
    [pickup, route, address],
  );

  const markers: AppMapMarker[] = [{ id: "restaurant", kind: "restaurant", position: pickup }];
  if (address) markers.push({ id: "address", kind: "home", position: address });
  if (courierLocation) {
    const kind = order.courier?.vehicleType === "car" ? "car" : "scooter";
    markers.push({ id: "courier", kind, position: courierLocation });
  }
  return <AppMap focusPoints={focusPoints} route={route} markers={markers} />;
}
