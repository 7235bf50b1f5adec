import { AppState } from "react-native";

import { refetchAssignment } from "@/api/driverAssignment";
import { getErrorBody } from "@/api/errors";
import {
  type ErrorBody,
  type LocationBatchCreate,
  type LocationSampleCreate,
  sendDriverLocations,
} from "@/api/generated";
import type { PositionSample, RealtimeSocket } from "@/services/types";
import { useLocationQueueStore } from "@/stores/driver";

const MAX_BATCH_SIZE = 200;
// Almost three hours of a job without a connection.
const MAX_QUEUE_LENGTH = 2000;
// The server shows a position of this accuracy, but leaves it out of the fare.
const UNKNOWN_ACCURACY_METERS = 1000;
const PERMANENT_ERROR_CODES = ["driver_offline", "driver_not_approved", "validation_failed"];

// One flush per transport: a socket acknowledgement cannot time out in the background, where timers
// do not run, and must not block HTTP.
const activeFlushes: Partial<Record<"socket" | "http", Promise<void>>> = {};

/** A job needs every sample for its fare. Dispatch needs only the newest. */
export function enqueueSamples(positions: PositionSample[], hasJob: boolean): void {
  const maxLength = hasJob ? MAX_QUEUE_LENGTH : 1;
  useLocationQueueStore.setState(({ samples }) => ({
    samples: [...samples, ...positions.map(convertPositionToSample)].slice(-maxLength),
  }));
}

/** Sends the queue in order, over `socket` if it is usable. Rejects if samples remain queued. */
export function flushLocationQueue(socket: RealtimeSocket | null = null): Promise<void> {
  const usableSocket = socket?.connected && AppState.currentState !== "background" ? socket : null;
  const transport = usableSocket ? "socket" : "http";
  activeFlushes[transport] ??= sendQueuedSamples(usableSocket).finally(
    () => delete activeFlushes[transport],
  );
  return activeFlushes[transport];
}

async function sendQueuedSamples(socket: RealtimeSocket | null): Promise<void> {
  while (useLocationQueueStore.getState().samples.length > 0) {
    const samples = useLocationQueueStore.getState().samples.slice(0, MAX_BATCH_SIZE);
    // `sentAt` uses the phone's clock, as `recordedAt` does: the server needs only their difference.
    const batch = { samples, sentAt: new Date().toISOString() };
    const error = await (socket ? emitBatch(socket, batch) : postBatch(batch));
    if (error && !PERMANENT_ERROR_CODES.includes(error.code)) {
      throw new Error(`location batch failed with code ${error.code}`);
    }
    if (error?.code === "driver_offline") refetchAssignment();
    useLocationQueueStore.setState((queue) => ({
      samples: queue.samples.filter((sample) => !samples.includes(sample)),
    }));
  }
}

function emitBatch(socket: RealtimeSocket, batch: LocationBatchCreate): Promise<ErrorBody | null> {
  return socket.emitWithAck("driver:location", batch) as Promise<ErrorBody | null>;
}

async function postBatch(batch: LocationBatchCreate): Promise<ErrorBody | null> {
  try {
    await sendDriverLocations({ body: batch });
    return null;
  } catch (error) {
    const body = getErrorBody(error);
    if (!body) throw error;
    return body;
  }
}

function convertPositionToSample(position: PositionSample): LocationSampleCreate {
  return {
    lat: position.lat,
    lng: position.lng,
    accuracyM: position.accuracyMeters ?? UNKNOWN_ACCURACY_METERS,
    recordedAt: new Date(position.timestamp).toISOString(),
  };
}
