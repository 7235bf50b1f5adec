import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { OrderPublic, RidePublic } from "@/api/generated";
import { getOrderOptions, getRideOptions } from "@/api/generated/@tanstack/react-query.gen";
import { PERSISTED_QUERY_OPTIONS } from "@/api/queryPersistence";
import { ACTIVE_JOB_REFETCH_INTERVAL_MS } from "@/constants/network";

export function useRide(rideId: string): UseQueryResult<RidePublic> {
  return useQuery({
    ...getRideOptions({ path: { ride_id: rideId } }),
    ...PERSISTED_QUERY_OPTIONS,
    refetchInterval: (query) => getRefetchInterval(query.state.data),
  });
}

export function useOrder(orderId: string): UseQueryResult<OrderPublic> {
  return useQuery({
    ...getOrderOptions({ path: { order_id: orderId } }),
    ...PERSISTED_QUERY_OPTIONS,
    refetchInterval: (query) => getRefetchInterval(query.state.data),
  });
}

function getRefetchInterval(job: RidePublic | OrderPublic | undefined): number | false {
  return job?.endedAt ? false : ACTIVE_JOB_REFETCH_INTERVAL_MS;
}
