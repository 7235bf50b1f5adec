import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type {
  AdminJobSummaryPublic,
  AdminOrderPublic,
  AdminRidePublic,
  OverviewPublic,
} from "@/api/generated";
import {
  getAdminOrderOptions,
  getAdminOverviewOptions,
  getAdminRideOptions,
  listAdminCancelledJobsInfiniteOptions,
  listAdminLiveJobsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { type AdminQueryOptions, useAdminQueryOptions } from "@/hooks/admin/useAdminQueryOptions";
import { type PagedQuery, usePagedQuery } from "@/hooks/usePagedQuery";

// No socket event announces other users' jobs to an admin, so these queries poll.
const REFETCH_INTERVAL_MS = 15_000;

export type JobFilter = "live" | "cancelled";

export function useOverview(): UseQueryResult<OverviewPublic> {
  return useQuery({ ...getAdminOverviewOptions(), ...usePollingOptions() });
}

export function useAdminJobs(filter: JobFilter): PagedQuery<AdminJobSummaryPublic> {
  const options =
    filter === "live"
      ? listAdminLiveJobsInfiniteOptions()
      : listAdminCancelledJobsInfiniteOptions();
  return usePagedQuery({ ...options, ...usePollingOptions() });
}

export function useAdminRide(rideId: string): UseQueryResult<AdminRidePublic> {
  const options = getAdminRideOptions({ path: { ride_id: rideId } });
  return useQuery({ ...options, ...usePollingOptions() });
}

export function useAdminOrder(orderId: string): UseQueryResult<AdminOrderPublic> {
  const options = getAdminOrderOptions({ path: { order_id: orderId } });
  return useQuery({ ...options, ...usePollingOptions() });
}

function usePollingOptions(): AdminQueryOptions & { refetchInterval: number } {
  return { ...useAdminQueryOptions(), refetchInterval: REFETCH_INTERVAL_MS };
}
