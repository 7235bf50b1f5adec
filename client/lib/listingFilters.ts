import type { ListingCategory, ListingType } from "@/api/generated";
import { CATEGORIES_BY_TYPE } from "@/constants/listings";

export interface ListingFilters {
  type: ListingType | null;
  category: ListingCategory | null;
  /** As typed; the server parses both prices. */
  minPrice: string;
  maxPrice: string;
}

export const EMPTY_FILTERS: ListingFilters = {
  type: null,
  category: null,
  minPrice: "",
  maxPrice: "",
};

export function countFilters({ type, category, minPrice, maxPrice }: ListingFilters): number {
  return [type, category, minPrice || maxPrice].filter(Boolean).length;
}

/** Returns the categories of `type`, or of both types if it is null. */
export function listCategories(type: ListingType | null): ListingCategory[] {
  if (type) return CATEGORIES_BY_TYPE[type];
  const { item, service } = CATEGORIES_BY_TYPE;
  return [...item.filter((category) => !service.includes(category)), ...service];
}

/** Returns `category` if it belongs to `type`, and otherwise null. */
export function restrictCategory(
  category: ListingCategory | null,
  type: ListingType | null,
): ListingCategory | null {
  return listCategories(type).find((option) => option === category) ?? null;
}
