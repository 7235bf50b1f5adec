import type { ReactElement } from "react";

import { ActiveRideView } from "@/components/rides/ActiveRideView";
import { CancelledRideView } from "@/components/rides/CancelledRideView";
import { NoDriverView } from "@/components/rides/NoDriverView";
import { RideFallback } from "@/components/rides/RideFallback";
import { RideRatingView } from "@/components/rides/RideRatingView";
import { RideReceiptView } from "@/components/rides/RideReceiptView";
import { useRide } from "@/hooks/jobs/useJobQueries";
import { useOnScreenTarget } from "@/hooks/notifications/useOnScreenTarget";
import type { ScreenProps } from "@/navigation/types";

export function RideTrackingScreen({ route }: ScreenProps<"RideTracking">): ReactElement {
  const { rideId } = route.params;
  const query = useRide(rideId);
  const ride = query.data;
  useOnScreenTarget("ride", rideId);

  if (!ride) return <RideFallback query={query} />;
  if (ride.rating !== null) return <RideReceiptView ride={ride} />;
  // A notification can change `rideId`; the keys keep one ride's state from reaching the next.
  switch (ride.status) {
    case "completed":
      return <RideRatingView key={rideId} ride={ride} />;
    case "no_driver":
      return <NoDriverView key={rideId} ride={ride} />;
    case "cancelled":
      return <CancelledRideView ride={ride} />;
    default:
      return <ActiveRideView key={rideId} ride={ride} />;
  }
}
