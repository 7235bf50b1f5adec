import type { Place } from "@/api/generated";

export type RidesParamList = {
  RideRequest: { pickup?: Place; dropoff?: Place } | undefined;
  RideTracking: { rideId: string };
};
