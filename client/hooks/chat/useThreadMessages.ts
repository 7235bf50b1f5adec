import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import type { MessagePublic, ThreadHeaderPublic } from "@/api/generated";
import { listMessagesInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { type PagedQuery, usePagedQuery } from "@/hooks/usePagedQuery";
import { isAddressedToThread, isOwnMessage } from "@/lib/chat";
import { type QueuedMessage, useMessageQueueStore } from "@/stores/messageQueue";

/** A stored or queued message, as a thread displays it. */
export interface ThreadMessage {
  clientId: string;
  status: "received" | "sent" | "pending" | "failed";
  text: string | null;
  imageUrl: string | null;
  thumbnailUrl: string | null;
  sentAt: string;
  errorMessage?: string | null;
}

export interface ThreadMessages {
  history: PagedQuery<MessagePublic>;
  /** The stored messages, oldest first, followed by the queued ones. */
  messages: ThreadMessage[];
}

export function useQueuedMessages(header: ThreadHeaderPublic): QueuedMessage[] {
  return useMessageQueueStore(
    useShallow(({ messages }) =>
      messages.filter((message) => isAddressedToThread(message.header, header)),
    ),
  );
}

export function useThreadMessages(header: ThreadHeaderPublic): ThreadMessages {
  const queuedMessages = useQueuedMessages(header);
  const history = usePagedQuery({
    ...listMessagesInfiniteOptions({ path: { thread_id: header.id ?? "" } }),
    enabled: header.id !== null,
  });

  const messages = useMemo(() => {
    const stored = (history.data?.pages ?? [])
      .flatMap((page) => page.items)
      .map((message) => convertStoredMessage(message, header))
      .reverse();
    // After a lost response, a message is in both the history and the queue.
    const storedIds = new Set(stored.map((message) => message.clientId));
    const unsent = queuedMessages.filter((message) => !storedIds.has(message.clientId));
    return [...stored, ...unsent.map(convertQueuedMessage)];
  }, [history.data, queuedMessages, header]);

  return { history, messages };
}

function convertStoredMessage(message: MessagePublic, header: ThreadHeaderPublic): ThreadMessage {
  return { ...message, status: isOwnMessage(message, header) ? "sent" : "received" };
}

function convertQueuedMessage(message: QueuedMessage): ThreadMessage {
  return {
    clientId: message.clientId,
    status: message.errorMessage === null ? "pending" : "failed",
    text: message.text,
    imageUrl: message.photoUri,
    thumbnailUrl: message.photoUri,
    sentAt: message.queuedAt,
    errorMessage: message.errorMessage,
  };
}
