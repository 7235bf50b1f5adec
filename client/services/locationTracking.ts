import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import { lightColors } from "@/constants/theme";
import { convertLocation, requireLocationServices } from "@/services/location";
import type { PositionSample, TrackingOptions } from "@/services/types";

const TASK_NAME = "driver-location";
// Android rejects new task options in the background and iOS ignores `timeInterval`, so the task
// always runs at the shortest interval in use and `throttleSamples` applies `intervalMs`.
const TASK_INTERVAL_MS = 5000;
const INTERVAL_TOLERANCE_MS = 750;

let activeOptions: TrackingOptions | null = null;
let lastSampleTimestamp = 0;
let pendingUpdate = Promise.resolve();

export async function startTracking(options: TrackingOptions): Promise<void> {
  const wasTracking = activeOptions !== null;
  activeOptions = options;
  if (wasTracking) return enqueueTaskUpdate();
  try {
    await requireLocationServices();
    await enqueueTaskUpdate();
  } catch (error) {
    await stopTracking();
    throw error;
  }
}

export function stopTracking(): Promise<void> {
  activeOptions = null;
  lastSampleTimestamp = 0;
  return enqueueTaskUpdate();
}

// Updates run one at a time, so that a slow stop cannot undo the start that follows it.
function enqueueTaskUpdate(): Promise<void> {
  pendingUpdate = pendingUpdate.then(updateTask, updateTask);
  return pendingUpdate;
}

async function updateTask(): Promise<void> {
  if (activeOptions) {
    if (AppState.currentState === "background") return;
    await Location.startLocationUpdatesAsync(TASK_NAME, buildTaskOptions(activeOptions));
  } else if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

function buildTaskOptions(options: TrackingOptions): Location.LocationTaskOptions {
  return {
    accuracy: Location.Accuracy.Highest,
    timeInterval: TASK_INTERVAL_MS,
    // With the defaults of these two, a stationary driver's location would become stale.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: options.notificationTitle,
      notificationBody: options.notificationBody,
      notificationColor: lightColors.primary,
      killServiceOnDestroy: true,
    },
  };
}

function throttleSamples(samples: PositionSample[], intervalMs: number): PositionSample[] {
  const dueSamples: PositionSample[] = [];
  for (const sample of samples) {
    // The absolute value keeps samples coming after the clock is set back.
    const elapsedMs = Math.abs(sample.timestamp - lastSampleTimestamp);
    if (elapsedMs < intervalMs - INTERVAL_TOLERANCE_MS) continue;
    lastSampleTimestamp = sample.timestamp;
    dueSamples.push(sample);
  }
  return dueSamples;
}

// At module scope, because the system also runs the task without mounting the app.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  // The registration outlives a killed app, whose samples have no receiver.
  if (!activeOptions) return stopTracking();
  if (error) return;
  const samples = throttleSamples(data.locations.map(convertLocation), activeOptions.intervalMs);
  if (samples.length > 0) await activeOptions.onSamples(samples);
});

// Applies an update that was skipped in the background. The next return retries a failure.
AppState.addEventListener("change", (state) => {
  if (state === "active" && activeOptions) enqueueTaskUpdate().catch(console.warn);
});
