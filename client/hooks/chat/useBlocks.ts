import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { type BlockedUserPublic, blockUser, unblockUser } from "@/api/generated";
import { listBlockedUsersInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { invalidateTags } from "@/api/queryClient";
import { type PagedQuery, usePagedQuery } from "@/hooks/usePagedQuery";

export function useBlockedUsers(): PagedQuery<BlockedUserPublic> {
  return usePagedQuery(listBlockedUsersInfiniteOptions());
}

/** `mutate(true)` blocks `userId`, and `mutate(false)` unblocks. */
export function useSetBlocked(userId: string): UseMutationResult<unknown, Error, boolean> {
  const request = { path: { user_id: userId } };
  return useMutation({
    mutationFn: (isBlocked: boolean) => (isBlocked ? blockUser(request) : unblockUser(request)),
    onSuccess: () => invalidateTags("chat", "reports"),
  });
}
