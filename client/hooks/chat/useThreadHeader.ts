import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";

import { findCachedHeader } from "@/api/chatCache";
import type { SubjectReference, ThreadHeaderPublic } from "@/api/generated";
import { findThreadOptions, getThreadOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { ThreadReference } from "@/lib/chat";

export function useThreadHeader(reference: ThreadReference): UseQueryResult<ThreadHeaderPublic> {
  const options: unknown =
    "threadId" in reference
      ? getThreadOptions({ path: { thread_id: reference.threadId } })
      : findThreadOptions({ query: reference.subject });
  return useQuery({
    // Both routes return a header, but their generated option types have no common supertype.
    ...(options as UseQueryOptions<ThreadHeaderPublic>),
    initialData: () => findCachedHeader(reference),
    // No event reports a sold or removed listing, so each focus of the screen refetches.
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}

export function useJobUnreadCount(subject: SubjectReference): number {
  return useQuery(findThreadOptions({ query: subject })).data?.unreadCount ?? 0;
}
