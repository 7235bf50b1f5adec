import { type InfiniteData, useMutation, type UseMutationResult } from "@tanstack/react-query";

import {
  deleteListing,
  type GetListingResponse,
  type ListingPublic,
  type ListingUpdate,
  markListingSold,
  type PageListingSummaryPublic,
  updateListing,
} from "@/api/generated";
import {
  getListingQueryKey,
  listListingsInfiniteQueryKey,
  listMyListingsInfiniteQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { INLINE_ERROR_OPTIONS, invalidateTags, queryClient } from "@/api/queryClient";
import { useListingOrigin } from "@/hooks/market/useListingQueries";

/** Returns a function that shows a changed listing in its detail and lists before they refetch. */
export function useStoreListing(): (listing: GetListingResponse) => void {
  const origin = useListingOrigin();
  return (listing) => {
    const detailKey = getListingQueryKey({ path: { listing_id: listing.id }, query: origin });
    queryClient.setQueryData(detailKey, listing);
    for (const queryKey of [listListingsInfiniteQueryKey(), listMyListingsInfiniteQueryKey()]) {
      queryClient.setQueriesData<InfiniteData<PageListingSummaryPublic>>(
        { queryKey },
        (list) =>
          list && { ...list, pages: list.pages.map((page) => replaceListing(page, listing)) },
      );
    }
    void invalidateTags("listings", "chat");
  };
}

function replaceListing(
  page: PageListingSummaryPublic,
  listing: GetListingResponse,
): PageListingSummaryPublic {
  if (listing.status === "removed") {
    return { ...page, items: page.items.filter((item) => item.id !== listing.id) };
  }
  const items = page.items.map((item) =>
    item.id === listing.id ? { ...listing, distanceKm: item.distanceKm } : item,
  );
  return { ...page, items };
}

export function useUpdateListing(
  listingId: string,
): UseMutationResult<unknown, Error, ListingUpdate> {
  const storeListing = useStoreListing();
  return useMutation({
    ...INLINE_ERROR_OPTIONS,
    mutationFn: (body: ListingUpdate) => updateListing({ path: { listing_id: listingId }, body }),
    onSuccess: (response) => storeListing(response.data),
  });
}

export function useMarkListingSold(listingId: string): UseMutationResult<unknown, Error, void> {
  const storeListing = useStoreListing();
  return useMutation({
    mutationFn: () => markListingSold({ path: { listing_id: listingId } }),
    onSuccess: (response) => storeListing(response.data),
  });
}

/** Storing the removed listing unmounts the caller, so a callback of `mutate` would not run. */
export function useDeleteListing(
  { id, title }: ListingPublic,
  onDeleted: () => void,
): UseMutationResult<unknown, Error, void> {
  const storeListing = useStoreListing();
  return useMutation({
    mutationFn: () => deleteListing({ path: { listing_id: id } }),
    onSuccess: () => {
      storeListing({ id, title, status: "removed" });
      onDeleted();
    },
  });
}
