import type { PlaceKind, SavedPlaceKind } from "@/api/generated";
import type { IconName } from "@/components/ui/Icon";

export const SAVED_PLACE_ICONS: Record<SavedPlaceKind, IconName> = {
  home: "home",
  work: "briefcase",
  other: "bookmark",
};

export const PLACE_KIND_ICONS: Record<PlaceKind, IconName> = {
  city: "business",
  locality: "location",
  market: "storefront",
  health: "medkit",
  education: "school",
  transport: "bus",
  airport: "airplane",
  worship: "moon",
  park: "leaf",
  food: "restaurant",
  hotel: "bed",
  office: "briefcase",
  landmark: "flag",
};
