import { useEffect, useSyncExternalStore } from "react";

import { getCachedAssignment, storeOffer } from "@/api/driverAssignment";
import type { DriverAssignmentPublic } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { useAssignment } from "@/hooks/driver/useDriverQueries";
import { useLocationTracking } from "@/hooks/driver/useLocationTracking";
import { useOfferAlert } from "@/hooks/driver/useOfferAlert";
import { useSocketEvent } from "@/hooks/realtime/useSocketEvent";
import type { Unsubscribe } from "@/services/types";
import { useDriverStore } from "@/stores/driver";

/** Receives a driver's offers and sends their location, on every screen and in every mode. */
export function useDriverSession(): void {
  const assignment = useImmediateAssignment();
  const assignedJob = assignment?.job;

  useSocketEvent("ride:offer", storeOffer);
  useOfferAlert(assignment?.offer);
  useLocationTracking(assignment);

  useEffect(() => {
    if (!assignedJob) return;
    useDriverStore.setState(({ displayedJob }) => ({ displayedJob: displayedJob ?? assignedJob }));
  }, [assignedJob]);
}

/**
 * `useQuery` re-renders from a timer, and Android pauses timers in the background, where an offer
 * must still ring. The cache calls its own listeners synchronously.
 */
function useImmediateAssignment(): DriverAssignmentPublic | undefined {
  useAssignment();
  return useSyncExternalStore(subscribeToQueryCache, getCachedAssignment);
}

function subscribeToQueryCache(listener: () => void): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    // The other event types also occur during a render, when React allows no update.
    if (event.type === "updated") listener();
  });
}
