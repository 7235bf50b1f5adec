import { storeMessage } from "@/api/chatCache";
import type { MessageEvent, ThreadHeaderPublic } from "@/api/generated";
import { getServerTime } from "@/api/serverTime";
import { isOwnMessage } from "@/lib/chat";
import { createClientId } from "@/lib/clientId";
import type { PhotoService } from "@/services/types";
import type { MessageDraft } from "@/stores/messageDrafts";
import {
  appendQueuedMessage,
  findQueuedMessage,
  removeQueuedMessage,
  updateQueuedMessage,
} from "@/stores/messageQueue";

export function enqueueMessage(header: ThreadHeaderPublic, { text, photoUri }: MessageDraft): void {
  appendQueuedMessage({
    clientId: createClientId(),
    header,
    text: text.trim(),
    photoUri,
    photoId: null,
    queuedAt: new Date(getServerTime()).toISOString(),
    errorMessage: null,
  });
}

export function retryMessage(clientId: string): void {
  updateQueuedMessage(clientId, { errorMessage: null });
}

/** Removes a message from the queue, and its photo from the phone. */
export function dequeueMessage(photos: PhotoService, clientId: string): void {
  const message = findQueuedMessage(clientId);
  if (!message) return;
  removeQueuedMessage(clientId);
  if (message.photoUri) photos.deletePhoto(message.photoUri);
}

/** Handles a stored message. The user's own arrives twice: as a response and as a socket event. */
export function applyMessageEvent(photos: PhotoService, event: MessageEvent): void {
  storeMessage(event);
  if (isOwnMessage(event.message, event.thread)) dequeueMessage(photos, event.message.clientId);
}
