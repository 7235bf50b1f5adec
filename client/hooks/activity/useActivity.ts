import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import type { ActivityPublic } from "@/api/generated";
import {
  listActiveJobsOptions,
  listActivityInfiniteOptions,
  listActivityInfiniteQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/queryClient";
import { PERSISTED_QUERY_OPTIONS } from "@/api/queryPersistence";
import { ACTIVE_JOB_REFETCH_INTERVAL_MS } from "@/constants/network";
import { type PagedQuery, usePagedQuery } from "@/hooks/usePagedQuery";

/** The unfinished rides and orders in which the user is the customer. */
export function useActiveJobs(): ActivityPublic[] {
  const isFocused = useIsFocused();
  const { data } = useQuery({
    ...listActiveJobsOptions(),
    ...PERSISTED_QUERY_OPTIONS,
    refetchInterval: (query) =>
      isFocused && query.state.data?.items.length ? ACTIVE_JOB_REFETCH_INTERVAL_MS : false,
  });
  return data?.items ?? [];
}

export function useJobHistory(activeJobCount: number): PagedQuery<ActivityPublic> {
  useEffect(() => {
    // `activeJobCount` is a dependency because a job that ends moves into the history.
    void queryClient.invalidateQueries({ queryKey: listActivityInfiniteQueryKey() });
  }, [activeJobCount]);

  return usePagedQuery({ ...listActivityInfiniteOptions(), ...PERSISTED_QUERY_OPTIONS });
}
