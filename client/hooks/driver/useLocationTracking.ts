import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { getCachedAssignment, removeExpiredOffer } from "@/api/driverAssignment";
import type { DriverAssignmentPublic } from "@/api/generated";
import { enqueueSamples, flushLocationQueue } from "@/api/locationQueue";
import { useSocket } from "@/hooks/realtime/useSocket";
import { useServices } from "@/hooks/useServices";
import type {
  AppServices,
  PositionSample,
  RealtimeSocket,
  TrackingOptions,
} from "@/services/types";
import { retryTracking, useTrackingStore } from "@/stores/driver";

const JOB_INTERVAL_MS = 5000;
const IDLE_INTERVAL_MS = 30_000;

/** Sends the phone's position while the driver is online or has a job. */
export function useLocationTracking(assignment: DriverAssignmentPublic | undefined): void {
  const { t } = useTranslation();
  const services = useServices();
  const socket = useSocket();
  const hasFailed = useTrackingStore((state) => state.hasFailed);
  const intervalMs = assignment && getTrackingInterval(assignment);
  const isTracking = Boolean(intervalMs);
  const isOffline = intervalMs === null;

  useEffect(() => {
    if (!intervalMs) return;
    // Android refuses to start tracking from the background, so a failure is retried on return.
    if (hasFailed) return focusManager.subscribe((isFocused) => isFocused && retryTracking());

    const controller = new AbortController();
    const options: TrackingOptions = {
      intervalMs,
      notificationTitle: t("driver.tracking.notificationTitle"),
      notificationBody: t("driver.tracking.notificationBody"),
      onSamples: (positions) => handlePositions(positions, socket),
    };
    startTracking(services, options, controller.signal).catch(() => {
      if (!controller.signal.aborted) useTrackingStore.setState({ hasFailed: true });
    });
    return () => controller.abort();
  }, [intervalMs, hasFailed, services, socket, t]);

  useEffect(() => {
    // The system resumes the tracking of an earlier launch, even if the driver is offline by now.
    if (isOffline) stopTracking(services);
    return isTracking ? () => stopTracking(services) : undefined;
  }, [isOffline, isTracking, services]);
}

function getTrackingInterval({ job, online }: DriverAssignmentPublic): number | null {
  if (job) return JOB_INTERVAL_MS;
  return online ? IDLE_INTERVAL_MS : null;
}

async function startTracking(
  { location, permissions }: AppServices,
  options: TrackingOptions,
  signal: AbortSignal,
): Promise<void> {
  const status = await permissions.getStatus("location");
  if (status !== "granted") throw new Error(`location permission status is ${status}`);
  if (!signal.aborted) await location.startTracking(options);
}

function stopTracking({ location }: AppServices): void {
  useTrackingStore.setState(useTrackingStore.getInitialState());
  void location.stopTracking();
}

async function handlePositions(
  positions: PositionSample[],
  socket: RealtimeSocket | null,
): Promise<void> {
  const assignment = getCachedAssignment();
  const position = positions.at(-1);
  if (!position || !assignment || !getTrackingInterval(assignment)) return;

  // In the background, no timer ends the ringing of an offer whose closing event was lost.
  removeExpiredOffer();
  useTrackingStore.setState({ position });
  enqueueSamples(positions, assignment.job !== null);
  // Unsent samples stay queued, and go with the next ones.
  await flushLocationQueue(socket).catch(() => undefined);
}
