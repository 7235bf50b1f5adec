import type { Place } from "@/api/generated";
import { createUserStore } from "@/stores/persistence";

interface BrowseLocationState {
  place: Place | null;
  /** When the user last picked a place by hand, in milliseconds since the epoch. */
  chosenAt: number | null;
}

export const useBrowseLocationStore = createUserStore<BrowseLocationState>("browseLocation", {
  place: null,
  chosenAt: null,
});
