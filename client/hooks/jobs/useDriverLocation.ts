import { useState } from "react";

import type { DriverLocationPublic, OrderPublic, RidePublic } from "@/api/generated";
import { useRoom } from "@/hooks/realtime/useRoom";
import { useSocketEvent } from "@/hooks/realtime/useSocketEvent";

export type TrackedJob = RidePublic | OrderPublic;

interface DriverSample {
  driverId: string | null;
  location: DriverLocationPublic | null;
}

/**
 * Returns the newest location of the driver or courier of an active `job`. Every location event
 * re-renders the caller, so call it in the component that draws the position, not in a screen.
 */
export function useDriverLocation(job: TrackedJob): DriverLocationPublic | null {
  const isRide = "driverId" in job;
  const { driverId, location }: DriverSample = isRide
    ? { driverId: job.driverId, location: job.driverLocation }
    : { driverId: job.courierId, location: job.courierLocation };
  const isTracked = driverId !== null && job.endedAt === null;
  const [received, setReceived] = useState<DriverSample>();
  const receivedLocation = received?.driverId === driverId ? received.location : null;
  // With equal timestamps the job wins: a status change gives the same sample a new `etaMin`.
  const newestLocation =
    receivedLocation && isNewer(receivedLocation, location) ? receivedLocation : location;

  useRoom(isRide ? "ride" : "order", isTracked ? job.id : null);
  useSocketEvent("driver:location", (event) => {
    if (event.jobId === job.id && isNewer(event, newestLocation)) {
      setReceived({ driverId, location: event });
    }
  });

  return isTracked ? newestLocation : null;
}

function isNewer(sample: DriverLocationPublic, other: DriverLocationPublic | null): boolean {
  return !other || Date.parse(sample.sampledAt) > Date.parse(other.sampledAt);
}
