import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type DeletionStatusPublic, requestDeletion, withdrawDeletion } from "@/api/generated";
import {
  getDeletionStatusOptions,
  getDeletionStatusQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { invalidateTags, queryClient } from "@/api/queryClient";
import { showToast } from "@/stores/toast";

export function useDeletionStatus(): UseQueryResult<DeletionStatusPublic> {
  return useQuery(getDeletionStatusOptions());
}

export function useRequestDeletion(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => requestDeletion().then(storeDeletionStatus) });
}

export function useWithdrawDeletion(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => withdrawDeletion().then(storeDeletionStatus),
    onSuccess: () => showToast({ kind: "success", message: t("privacy.deletion.withdrawn") }),
  });
}

function storeDeletionStatus({ data }: { data: DeletionStatusPublic }): void {
  queryClient.setQueryData(getDeletionStatusQueryKey(), data);
  void invalidateTags("profile", "drivers", "dispatch", "restaurants", "listings");
}
