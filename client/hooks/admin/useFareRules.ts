import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import {
  calculateExampleFares,
  type FareBreakdown,
  type FareRulePublic,
  type FareRuleUpdate,
  updateFareRule,
  type VehicleType,
} from "@/api/generated";
import { listFareRulesOptions } from "@/api/generated/@tanstack/react-query.gen";
import { useAdminQueryOptions } from "@/hooks/admin/useAdminQueryOptions";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

export function useFareRules(): UseQueryResult<FareRulePublic[]> {
  return useQuery({
    ...listFareRulesOptions(),
    ...useAdminQueryOptions(),
    select: (page) => page.items,
  });
}

/** Asks the server to price example trips with `rates` as they are typed. */
export function useExampleFares(
  vehicleType: VehicleType,
  rates: FareRuleUpdate,
): UseQueryResult<FareBreakdown[]> {
  const request = { path: { vehicle_type: vehicleType }, body: useDebouncedValue(rates) };
  return useQuery({
    queryKey: ["exampleFares", request],
    queryFn: async ({ signal }) => (await calculateExampleFares({ ...request, signal })).data.items,
    placeholderData: keepPreviousData,
  });
}

export async function saveFareRule(vehicleType: VehicleType, rates: FareRuleUpdate): Promise<void> {
  await updateFareRule({ path: { vehicle_type: vehicleType }, body: rates });
}
