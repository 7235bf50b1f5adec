import { useEffect } from "react";

import { storeOffer } from "@/api/driverAssignment";
import { useAssignment } from "@/hooks/driver/useDriverQueries";
import { useLocationTracking } from "@/hooks/driver/useLocationTracking";
import { useOfferAlert } from "@/hooks/driver/useOfferAlert";
import { useSocketEvent } from "@/hooks/realtime/useSocketEvent";
import { useDriverStore } from "@/stores/driver";

/** Receives a driver's offers and sends their location, on every screen and in every mode. */
export function useDriverSession(): void {
  const assignment = useAssignment().data;
  const assignedJob = assignment?.job;

  useSocketEvent("ride:offer", storeOffer);
  useOfferAlert(assignment?.offer);
  useLocationTracking(assignment);

  useEffect(() => {
    if (!assignedJob) return;
    useDriverStore.setState(({ displayedJob }) => ({ displayedJob: displayedJob ?? assignedJob }));
  }, [assignedJob]);
}
