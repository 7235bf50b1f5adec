import type { TFunction } from "i18next";

import type { ListingSummaryPublic } from "@/api/generated";
import type { Formatter } from "@/lib/format";

export function formatListingPrice(
  t: TFunction,
  formatter: Formatter,
  price: number | null,
): string {
  if (price === null) return t("market.price.ask");
  return price === 0 ? t("market.price.free") : formatter.formatRupees(price);
}

/** Distances are whole kilometres, because a listing's position is snapped to a 500 m grid. */
export function formatListingLocation(
  t: TFunction,
  formatter: Formatter,
  { locality, distanceKm }: Pick<ListingSummaryPublic, "locality" | "distanceKm">,
): string {
  if (distanceKm === null) return locality;
  const distance =
    distanceKm < 1
      ? t("market.underOneKilometre")
      : formatter.formatDistance(Math.round(distanceKm));
  return formatter.joinParts(locality, distance);
}
