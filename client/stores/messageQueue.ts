import type { ThreadHeaderPublic } from "@/api/generated";
import { createUserStore } from "@/stores/persistence";

export interface QueuedMessage {
  clientId: string;
  /** The thread when the message was written. The server may not have it yet. */
  header: ThreadHeaderPublic;
  text: string;
  photoUri: string | null;
  /** Set after the upload, so that a retry does not repeat it. */
  photoId: string | null;
  queuedAt: string;
  /** Why the server rejected the message. The sender skips it while this is set. */
  errorMessage: string | null;
}

/** Unsent messages of all threads, oldest first. */
export const useMessageQueueStore = createUserStore<{ messages: QueuedMessage[] }>("messageQueue", {
  messages: [],
});

export function findQueuedMessage(clientId: string): QueuedMessage | undefined {
  return useMessageQueueStore.getState().messages.find((message) => message.clientId === clientId);
}

export function appendQueuedMessage(message: QueuedMessage): void {
  useMessageQueueStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function updateQueuedMessage(clientId: string, changes: Partial<QueuedMessage>): void {
  useMessageQueueStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.clientId === clientId ? { ...message, ...changes } : message,
    ),
  }));
}

export function removeQueuedMessage(clientId: string): void {
  useMessageQueueStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.clientId !== clientId),
  }));
}
