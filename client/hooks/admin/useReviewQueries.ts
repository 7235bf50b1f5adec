import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type {
  AdminDeletionRequestPublic,
  AdminDriverPublic,
  AdminDriverSummaryPublic,
  AdminReportPublic,
  AdminRestaurantDetailPublic,
  AdminRestaurantPublic,
  DriverStatus,
  ReportStatus,
  RestaurantStatus,
} from "@/api/generated";
import {
  getAdminDriverOptions,
  getAdminRestaurantOptions,
  listAdminDriversInfiniteOptions,
  listAdminReportsInfiniteOptions,
  listAdminRestaurantsInfiniteOptions,
  listDeletionRequestsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { useAdminQueryOptions } from "@/hooks/admin/useAdminQueryOptions";
import { type PagedQuery, usePagedQuery } from "@/hooks/usePagedQuery";

export function useAdminDrivers(status: DriverStatus): PagedQuery<AdminDriverSummaryPublic> {
  const options = listAdminDriversInfiniteOptions({ query: { status } });
  return usePagedQuery({ ...options, ...useAdminQueryOptions() });
}

export function useAdminDriver(driverId: string): UseQueryResult<AdminDriverPublic> {
  const options = getAdminDriverOptions({ path: { driver_id: driverId } });
  return useQuery({ ...options, ...useAdminQueryOptions() });
}

export function useAdminRestaurants(status: RestaurantStatus): PagedQuery<AdminRestaurantPublic> {
  const options = listAdminRestaurantsInfiniteOptions({ query: { status } });
  return usePagedQuery({ ...options, ...useAdminQueryOptions() });
}

export function useAdminRestaurant(
  restaurantId: string,
): UseQueryResult<AdminRestaurantDetailPublic> {
  const options = getAdminRestaurantOptions({ path: { restaurant_id: restaurantId } });
  return useQuery({ ...options, ...useAdminQueryOptions() });
}

export function useAdminReports(status: ReportStatus): PagedQuery<AdminReportPublic> {
  const options = listAdminReportsInfiniteOptions({ query: { status } });
  return usePagedQuery({ ...options, ...useAdminQueryOptions() });
}

export function useDeletionRequests(): PagedQuery<AdminDeletionRequestPublic> {
  return usePagedQuery({ ...listDeletionRequestsInfiniteOptions(), ...useAdminQueryOptions() });
}
