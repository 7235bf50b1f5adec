import { useTranslation } from "react-i18next";

import type { DriverCardPublic, RidePublic } from "@/api/generated";
import { useLinks } from "@/hooks/useLinks";

/** Returns a function that opens the phone's share sheet with the trip as text. */
export function useShareTrip(ride: RidePublic, driver: DriverCardPublic): () => Promise<void> {
  const { t } = useTranslation();
  const { shareText } = useLinks();
  return () =>
    shareText(
      t("rides.safety.shareText", {
        pickup: ride.pickup.label,
        dropoff: ride.dropoff.label,
        name: driver.name,
        vehicle: `${driver.vehicleColor} ${driver.vehicleModel}`,
        plate: driver.plate,
      }),
    );
}
