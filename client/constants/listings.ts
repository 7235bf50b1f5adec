import type { ListingCategory, ListingType } from "@/api/generated";
import type { IllustrationName } from "@/constants/illustrations";

export const MAX_LISTING_PHOTO_COUNT = 6;

export const CATEGORIES_BY_TYPE: Record<ListingType, ListingCategory[]> = {
  item: [
    "phones",
    "vehicles",
    "household",
    "livestock",
    "electronics",
    "fashion",
    "tools",
    "other",
  ],
  service: [
    "plumbing",
    "electrical",
    "construction",
    "tailoring",
    "tutoring",
    "repair",
    "transport",
    "other",
  ],
};

export const CATEGORY_ILLUSTRATIONS: Record<ListingCategory, IllustrationName> = {
  phones: "phone",
  electronics: "laptop",
  vehicles: "bike",
  household: "sofa",
  fashion: "shirt",
  livestock: "goat",
  tools: "toolbox",
  plumbing: "tap",
  electrical: "bulb",
  construction: "brick",
  tailoring: "thread",
  tutoring: "books",
  repair: "wrench",
  transport: "truck",
  other: "parcel",
};
