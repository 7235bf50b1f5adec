import { create } from "zustand";

import type { Coordinates, JobReference, LocationSampleCreate } from "@/api/generated";
import { createUserStore } from "@/stores/persistence";

interface DriverState {
  /** The job on the Drive tab. It outlasts the assignment, until the driver dismisses its result. */
  displayedJob: JobReference | null;
  /** True from going online until going offline by choice. */
  hasChosenOnline: boolean;
}

export const useDriverStore = createUserStore<DriverState>("driver", {
  displayedJob: null,
  hasChosenOnline: false,
});

/** The samples that the server has not acknowledged, oldest first. */
export const useLocationQueueStore = createUserStore<{ samples: LocationSampleCreate[] }>(
  "locationQueue",
  { samples: [] },
);

interface TrackingState {
  position: Coordinates | null;
  hasFailed: boolean;
}

export const useTrackingStore = create<TrackingState>(() => ({ position: null, hasFailed: false }));

export function retryTracking(): void {
  useTrackingStore.setState({ hasFailed: false });
}
