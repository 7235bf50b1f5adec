import { StackActions, useNavigation } from "@react-navigation/native";

import type { RidePublic } from "@/api/generated";
import type { RootStackParamList } from "@/navigation/types";

/** Returns a function that replaces the calling screen with a request for the trip of `ride`. */
export function useRepeatRequest(ride: RidePublic): () => void {
  const navigation = useNavigation();
  // After a trip that ended early, the customer is no longer at its pickup.
  const wasInterrupted = ride.status === "cancelled" && ride.startedAt !== null;
  const params: RootStackParamList["RideRequest"] = {
    pickup: wasInterrupted ? undefined : ride.pickup,
    dropoff: ride.dropoff,
    vehicleType: ride.vehicleType,
  };
  return () => navigation.dispatch(StackActions.replace("RideRequest", params));
}
