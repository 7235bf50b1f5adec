import { useIsFocused } from "@react-navigation/native";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import {
  type Coordinates,
  estimateRide,
  type RideOptionPublic,
  type VehicleType,
} from "@/api/generated";
import { listNearbyDriversOptions } from "@/api/generated/@tanstack/react-query.gen";

// An idle driver reports a position at this interval.
const DRIVER_REFETCH_INTERVAL_MS = 30_000;

// The route is a POST, so the generator makes no query for it.
export const RIDE_ESTIMATE_QUERY_KEY = ["estimateRide"];

export function useRideEstimate(
  pickup: Coordinates | undefined,
  dropoff: Coordinates | undefined,
): UseQueryResult<RideOptionPublic[]> {
  const body = pickup &&
    dropoff && {
      pickup: { lat: pickup.lat, lng: pickup.lng },
      dropoff: { lat: dropoff.lat, lng: dropoff.lng },
    };
  return useQuery({
    queryKey: [...RIDE_ESTIMATE_QUERY_KEY, body],
    queryFn: body
      ? async ({ signal }) => (await estimateRide({ body, signal })).data.options
      : skipToken,
    refetchInterval: useIsFocused() && DRIVER_REFETCH_INTERVAL_MS,
  });
}

export function useNearbyDrivers({ lat, lng }: Coordinates, type: VehicleType): Coordinates[] {
  const { data } = useQuery({
    ...listNearbyDriversOptions({ query: { lat, lng, type } }),
    refetchInterval: useIsFocused() && DRIVER_REFETCH_INTERVAL_MS,
  });
  return data?.items ?? [];
}
