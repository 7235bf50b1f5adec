import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type BlockedUserPublic, blockUser, unblockUser } from "@/api/generated";
import { listBlockedUsersInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { invalidateTags } from "@/api/queryClient";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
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

/** Returns a function that blocks `userId` after a confirmation. */
export function useBlockPrompt(userId: string): () => Promise<void> {
  const { t } = useTranslation();
  const { mutate: setBlocked } = useSetBlocked(userId);
  return async () => {
    const isConfirmed = await confirmAction({
      title: t("chat.block.title"),
      message: t("chat.block.message"),
      confirmLabel: t("chat.block.action"),
    });
    if (isConfirmed) setBlocked(true);
  };
}
