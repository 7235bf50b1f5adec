import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { storeThread } from "@/api/chatCache";
import type { ThreadHeaderPublic } from "@/api/generated";
import {
  countUnreadMessagesQueryKey,
  markThreadReadMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { INLINE_ERROR_OPTIONS, queryClient } from "@/api/queryClient";
import { useIsOnline } from "@/hooks/useConnection";

/** Marks the messages up to `sequence` read while the user can see them. */
export function useMarkThreadRead(
  { id, unreadCount }: ThreadHeaderPublic,
  sequence: number | undefined,
): void {
  const isScreenFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isEnabled = useIsOnline() && isScreenFocused && isInForeground;
  const { mutate: markRead } = useMutation({
    ...markThreadReadMutation(),
    // A failure needs no toast: the thread stays unread until its next message or visit.
    ...INLINE_ERROR_OPTIONS,
    onSuccess: (thread) => {
      storeThread(thread);
      void queryClient.invalidateQueries({ queryKey: countUnreadMessagesQueryKey() });
    },
  });

  useEffect(() => {
    if (!isEnabled || !id || !sequence || unreadCount === 0) return;
    markRead({ path: { thread_id: id }, body: { sequence } });
  }, [isEnabled, id, sequence, unreadCount, markRead]);
}
