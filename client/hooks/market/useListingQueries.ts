import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import {
  type Coordinates,
  type GetListingResponse,
  type ListingSummaryPublic,
  listListings,
} from "@/api/generated";
import {
  getListingOptions,
  listListingsInfiniteOptions,
  listMyListingsInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { PERSISTED_QUERY_OPTIONS } from "@/api/queryPersistence";
import { type PagedQuery, usePagedQuery } from "@/hooks/usePagedQuery";
import { countFilters, EMPTY_FILTERS, type ListingFilters } from "@/lib/listingFilters";
import { roundCoordinates } from "@/lib/places";
import { useBrowseLocationStore } from "@/stores/browseLocation";

/** Undefined without a browse place: the server then sorts from the centre and omits distances. */
export function useListingOrigin(): Coordinates | undefined {
  const place = useBrowseLocationStore((state) => state.place);
  return place ? roundCoordinates(place) : undefined;
}

export function useListingFeed(
  searchText = "",
  filters = EMPTY_FILTERS,
): PagedQuery<ListingSummaryPublic> {
  const query = {
    ...useListingOrigin(),
    ...filters,
    ...buildPriceQuery(filters),
    q: searchText || undefined,
  };
  const isUnfiltered = searchText === "" && countFilters(filters) === 0;
  return usePagedQuery({
    ...listListingsInfiniteOptions({ query }),
    ...(isUnfiltered && PERSISTED_QUERY_OPTIONS),
    // Home keeps this query active, and a refetch downloads every loaded page.
    refetchOnWindowFocus: false,
    refetchOnMount: "always",
  });
}

/** Rejects with the server's field errors if it cannot parse a price of `filters`. */
export async function validatePriceRange(filters: ListingFilters): Promise<void> {
  if (!filters.minPrice && !filters.maxPrice) return;
  await listListings({ query: { ...buildPriceQuery(filters), limit: 1 } });
}

function buildPriceQuery({ minPrice, maxPrice }: ListingFilters): {
  minPrice?: string;
  maxPrice?: string;
} {
  return { minPrice: minPrice || undefined, maxPrice: maxPrice || undefined };
}

export function useOwnListings(): PagedQuery<ListingSummaryPublic> {
  return usePagedQuery({ ...listMyListingsInfiniteOptions(), ...PERSISTED_QUERY_OPTIONS });
}

export function useListing(listingId: string): UseQueryResult<GetListingResponse> {
  return useQuery({
    ...getListingOptions({ path: { listing_id: listingId }, query: useListingOrigin() }),
    ...PERSISTED_QUERY_OPTIONS,
    // No socket event reports that a listing was sold or removed.
    refetchOnMount: "always",
  });
}
