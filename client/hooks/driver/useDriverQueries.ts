import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import {
  type DriverApplicationCreate,
  type DriverAssignmentPublic,
  type DriverProfilePublic,
  type EarningPublic,
  type EarningsSummaryPublic,
  submitDriverApplication,
  type VehicleType,
} from "@/api/generated";
import {
  getDriverAccountOptions,
  getDriverAssignmentOptions,
  getEarningsSummaryOptions,
  listEarningsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/queryClient";
import { PERSISTED_QUERY_OPTIONS } from "@/api/queryPersistence";
import { useProfile } from "@/hooks/account/useProfile";
import { type PagedQuery, usePagedQuery } from "@/hooks/usePagedQuery";

/** The data is null until the user applies. */
export function useDriverProfile(): UseQueryResult<DriverProfilePublic | null> {
  return useQuery({
    ...getDriverAccountOptions(),
    ...PERSISTED_QUERY_OPTIONS,
    select: (account) => account.profile,
  });
}

export function useVehicleType(): VehicleType {
  return useDriverProfile().data?.vehicleType ?? "car";
}

export async function saveDriverApplication(application: DriverApplicationCreate): Promise<void> {
  const { data: profile } = await submitDriverApplication({ body: application });
  queryClient.setQueryData(getDriverAccountOptions().queryKey, { profile });
}

export function useAssignment(): UseQueryResult<DriverAssignmentPublic> {
  return useQuery({
    ...getDriverAssignmentOptions(),
    ...PERSISTED_QUERY_OPTIONS,
    enabled: useProfile().roles.includes("driver"),
  });
}

export function useEarningsSummary(): UseQueryResult<EarningsSummaryPublic> {
  return useQuery({ ...getEarningsSummaryOptions(), ...PERSISTED_QUERY_OPTIONS });
}

export function useEarnings(): PagedQuery<EarningPublic> {
  return usePagedQuery({ ...listEarningsInfiniteOptions(), ...PERSISTED_QUERY_OPTIONS });
}
