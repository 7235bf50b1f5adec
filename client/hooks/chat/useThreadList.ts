import { useQuery } from "@tanstack/react-query";

import type { ThreadHeaderPublic, ThreadPublic } from "@/api/generated";
import {
  countUnreadMessagesOptions,
  listThreadsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { type PagedQuery, usePagedQuery } from "@/hooks/usePagedQuery";
import { getThreadKey } from "@/lib/chat";
import { useMessageQueueStore } from "@/stores/messageQueue";

interface ThreadList {
  query: PagedQuery<ThreadPublic>;
  /** The threads that have queued messages and are absent from `query`, newest first. */
  queuedThreads: ThreadHeaderPublic[];
}

export function useThreadList(): ThreadList {
  const query = usePagedQuery(listThreadsInfiniteOptions());
  const queuedMessages = useMessageQueueStore((state) => state.messages);

  const headersByKey = new Map(queuedMessages.map(({ header }) => [getThreadKey(header), header]));
  for (const thread of query.data?.pages.flatMap((page) => page.items) ?? []) {
    headersByKey.delete(getThreadKey(thread));
  }
  return { query, queuedThreads: [...headersByKey.values()].reverse() };
}

export function useUnreadMessageCount(): number {
  return useQuery(countUnreadMessagesOptions()).data?.count ?? 0;
}
