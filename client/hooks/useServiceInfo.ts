import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";

import type { ServiceInfo } from "@/api/generated";
import { getServiceInfoOptions } from "@/api/generated/@tanstack/react-query.gen";
import { STARTUP_QUERY_OPTIONS } from "@/api/queryPersistence";

export const ServiceInfoContext = createContext<ServiceInfo | null>(null);

export function useServiceInfoQuery(): UseQueryResult<ServiceInfo> {
  return useQuery({ ...getServiceInfoOptions(), ...STARTUP_QUERY_OPTIONS });
}

/** The region and the operator's details. Every signed-in screen can use it. */
export function useServiceInfo(): ServiceInfo {
  const serviceInfo = use(ServiceInfoContext);
  if (!serviceInfo) throw new Error("useServiceInfo requires a SessionDataProvider");
  return serviceInfo;
}
