import type { Place, VehicleType } from "@/api/generated";

export type RidesParamList = {
  RideRequest: { pickup?: Place; dropoff?: Place; vehicleType?: VehicleType } | undefined;
  RideTracking: { rideId: string };
  RideReceipt: { rideId: string };
};
