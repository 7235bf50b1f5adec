import { focusManager, onlineManager } from "@tanstack/react-query";
import { isAxiosError } from "axios";

import { isPermanentError } from "@/api/chatErrors";
import { getErrorBody, getErrorMessage } from "@/api/errors";
import { type MessageCreate, sendMessage } from "@/api/generated";
import { applyMessageEvent } from "@/api/messageQueue";
import { uploadLocalPhoto } from "@/api/photos";
import { getThreadReference } from "@/lib/chat";
import type { PhotoService, Unsubscribe } from "@/services/types";
import {
  type QueuedMessage,
  updateQueuedMessage,
  useMessageQueueStore,
} from "@/stores/messageQueue";
import { useSessionStore } from "@/stores/session";

const MIN_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 30_000;

/** Sends the queued messages one at a time, until it is stopped or the current session ends. */
export function startMessageSender(photos: PhotoService): Unsubscribe {
  const { token } = useSessionStore.getState();
  let isStopped = false;
  let isFlushing = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function isActive(): boolean {
    return !isStopped && useSessionStore.getState().token === token;
  }

  // One request per call, so the session and the queue are checked again after an upload.
  async function sendNextRequest(message: QueuedMessage): Promise<void> {
    if (message.photoUri && !message.photoId) {
      const photo = await uploadLocalPhoto(photos, { uri: message.photoUri, purpose: "chat" });
      if (isActive()) updateQueuedMessage(message.clientId, { photoId: photo.id });
    } else {
      const response = await sendMessage({ body: buildRequestBody(message) });
      if (isActive()) applyMessageEvent(photos, response.data);
    }
  }

  function scheduleRetry(): void {
    retryTimer = setTimeout(flushMessageQueue, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  async function flushMessageQueue(): Promise<void> {
    if (isFlushing) return;
    isFlushing = true;
    clearTimeout(retryTimer);
    while (isActive() && onlineManager.isOnline()) {
      const message = findNextMessage();
      if (!message) break;
      try {
        await sendNextRequest(message);
        retryDelayMs = MIN_RETRY_DELAY_MS;
      } catch (error) {
        if (!isActive()) break;
        if (isAxiosError(error) && !isPermanentError(error)) {
          scheduleRetry();
          break;
        }
        recordFailure(message, error);
      }
    }
    isFlushing = false;
  }

  const subscriptions = [
    useMessageQueueStore.subscribe(flushMessageQueue),
    onlineManager.subscribe(flushMessageQueue),
    focusManager.subscribe(flushMessageQueue),
  ];
  void flushMessageQueue();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

function findNextMessage(): QueuedMessage | undefined {
  return useMessageQueueStore.getState().messages.find((message) => message.errorMessage === null);
}

function buildRequestBody({ clientId, header, text, photoId }: QueuedMessage): MessageCreate {
  return { clientId, ...getThreadReference(header), text, photoId };
}

function recordFailure({ clientId, photoId }: QueuedMessage, error: unknown): void {
  // The server deletes an upload that stays unattached for a day, so Retry must upload it again.
  const hasUploadExpired = getErrorBody(error)?.code === "photo_not_found";
  updateQueuedMessage(clientId, {
    errorMessage: getErrorMessage(error),
    photoId: hasUploadExpired ? null : photoId,
  });
}
