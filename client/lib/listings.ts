import type { TFunction } from "i18next";

import type { Formatter } from "@/lib/format";

interface ListingPrice {
  price: number | null;
  priceNote?: string;
}

/** Returns the amount, "Free" or "Ask for price", followed by `priceNote` if there is one. */
export function formatListingPrice(
  t: TFunction,
  formatter: Formatter,
  { price, priceNote }: ListingPrice,
): string {
  const amount = formatAmount(t, formatter, price);
  return priceNote ? formatter.joinParts(amount, priceNote) : amount;
}

function formatAmount(t: TFunction, formatter: Formatter, price: number | null): string {
  if (price === null) return t("market.price.ask");
  return price === 0 ? t("market.price.free") : formatter.formatRupees(price);
}
