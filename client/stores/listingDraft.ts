import type { ListingFormValues } from "@/lib/listingForm";
import { createUserStore } from "@/stores/persistence";

interface ListingDraftState {
  values: ListingFormValues | null;
  /** Set by the first attempt to post `values`, and reused by every later attempt. */
  clientId: string | null;
}

const EMPTY_DRAFT: ListingDraftState = { values: null, clientId: null };

export const useListingDraftStore = createUserStore("listingDraft", EMPTY_DRAFT);

export function clearListingDraft(): void {
  useListingDraftStore.setState(EMPTY_DRAFT);
}
