import type { Query } from "@tanstack/react-query";
import { useEffect } from "react";

import type { OrderPublic, RidePublic } from "@/api/generated";
import {
  listActiveJobsOptions,
  listRecentPlacesQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { storeOrder, storeRide } from "@/api/jobCache";
import { queryClient } from "@/api/queryClient";
import { useProfile } from "@/hooks/account/useProfile";
import { useSocketEvent } from "@/hooks/realtime/useSocketEvent";
import { mergeActiveJob } from "@/lib/activity";

const JOB_OPERATION_IDS = ["getRide", "getOrder"];

export function useJobSync(): void {
  const userId = useProfile().id;
  useSocketEvent("ride:update", storeRide);
  useSocketEvent("order:update", storeOrder);

  // The cache also receives mutation results and refetches, which arrive while the socket is down.
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== "updated" || event.action.type !== "success") return;
        const job = getCachedJob(event.query);
        if (job?.customerId === userId) updateActiveJobs(job);
      }),
    [userId],
  );
}

function getCachedJob(query: Query): RidePublic | OrderPublic | undefined {
  const { _id: operationId } = query.queryKey[0] as { _id: string };
  if (!JOB_OPERATION_IDS.includes(operationId)) return undefined;
  return query.state.data as RidePublic | OrderPublic;
}

function updateActiveJobs(job: RidePublic | OrderPublic): void {
  const { queryKey } = listActiveJobsOptions();
  const state = queryClient.getQueryState(queryKey);
  const cachedItems = state?.data?.items ?? [];
  const items = mergeActiveJob(cachedItems, job);
  // Keeping `updatedAt` lets the other jobs of the list become stale on time.
  queryClient.setQueryData(queryKey, { items }, { updatedAt: state?.dataUpdatedAt });

  // A response in flight may predate `job`, and a list that never loaded may lack other jobs.
  const isCurrent = state?.data && state.fetchStatus === "idle" && !state.isInvalidated;
  if (!isCurrent) void queryClient.invalidateQueries({ queryKey });
  if (items.length > cachedItems.length) {
    void queryClient.invalidateQueries({ queryKey: listRecentPlacesQueryKey() });
  }
}
