import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { markNotificationsRead, type NotificationPublic } from "@/api/generated";
import {
  countUnreadNotificationsOptions,
  listNotificationsInfiniteOptions,
  listNotificationsInfiniteQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/queryClient";
import { type PagedQuery, usePagedQuery } from "@/hooks/usePagedQuery";

export function useUnreadNotificationCount(): number {
  return useQuery(countUnreadNotificationsOptions()).data?.count ?? 0;
}

/** Lists the notifications, and marks them read once they have loaded. */
export function useNotificationList(): PagedQuery<NotificationPublic> {
  const query = usePagedQuery({
    ...listNotificationsInfiniteOptions(),
    staleTime: 0,
  });
  const newestUnreadId = query.data?.pages[0]?.items.find((item) => !item.isRead)?.id;

  useEffect(() => {
    if (!newestUnreadId) return;
    void markNotificationsRead({ throwOnError: false }).then(({ error }) => {
      if (!error) updateUnreadCount(() => 0);
    });
  }, [newestUnreadId]);

  return query;
}

export function recordNewNotification(): void {
  updateUnreadCount((count) => count + 1);
  void queryClient.invalidateQueries({ queryKey: listNotificationsInfiniteQueryKey() });
}

function updateUnreadCount(calculateCount: (count: number) => number): void {
  queryClient.setQueryData(countUnreadNotificationsOptions().queryKey, (unread) => ({
    count: calculateCount(unread?.count ?? 0),
  }));
}
