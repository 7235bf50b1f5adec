import type { ReactElement } from "react";

import { RideFallback } from "@/components/rides/RideFallback";
import { RideReceiptView } from "@/components/rides/RideReceiptView";
import { useRide } from "@/hooks/jobs/useJobQueries";
import type { ScreenProps } from "@/navigation/types";

export function RideReceiptScreen({ route }: ScreenProps<"RideReceipt">): ReactElement {
  const query = useRide(route.params.rideId);
  return query.data ? <RideReceiptView ride={query.data} /> : <RideFallback query={query} />;
}
