import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type {
  MenuItemPublic,
  RestaurantCardPublic,
  RestaurantPublic,
  RestaurantSort,
} from "@/api/generated";
import {
  getMenuOptions,
  getRestaurantOptions,
  listRestaurantsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { PERSISTED_QUERY_OPTIONS } from "@/api/queryPersistence";
import { useBrowsePlace } from "@/hooks/places/useBrowseLocation";
import { type PagedQuery, usePagedQuery } from "@/hooks/usePagedQuery";
import { roundCoordinates } from "@/lib/places";

export interface RestaurantFilters {
  q: string;
  sort: RestaurantSort;
  openOnly: boolean;
}

export const DEFAULT_FILTERS: RestaurantFilters = { q: "", sort: "nearest", openOnly: false };

export function useRestaurants(filters: RestaurantFilters): PagedQuery<RestaurantCardPublic> {
  const position = roundCoordinates(useBrowsePlace());
  return usePagedQuery({
    ...listRestaurantsInfiniteOptions({ query: { ...position, ...filters } }),
    ...(filters.q === "" && PERSISTED_QUERY_OPTIONS),
  });
}

export function useRestaurant(restaurantId: string): UseQueryResult<RestaurantPublic> {
  const position = roundCoordinates(useBrowsePlace());
  return useQuery({
    ...getRestaurantOptions({ path: { restaurant_id: restaurantId }, query: position }),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useMenu(restaurantId: string): UseQueryResult<MenuItemPublic[]> {
  return useQuery({
    ...getMenuOptions({ path: { restaurant_id: restaurantId } }),
    ...PERSISTED_QUERY_OPTIONS,
    select: (page) => page.items,
  });
}
