import type { VehicleType } from "@/api/generated";
import { createUserStore } from "@/stores/persistence";

/** The vehicle type of the last booking, which the next request starts with. */
export const useRideDefaultsStore = createUserStore<{ vehicleType: VehicleType }>("rideDefaults", {
  vehicleType: "bike",
});
