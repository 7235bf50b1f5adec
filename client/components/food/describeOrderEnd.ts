import type { TFunction } from "i18next";

import type { OrderPublic } from "@/api/generated";

/** Explains why an order was not delivered, in words that suit any party. */
export function describeOrderEnd(
  t: TFunction,
  { endCause, endReason }: Pick<OrderPublic, "endCause" | "endReason">,
): string | undefined {
  if (!endCause) return undefined;
  const cause = t(`food.endCauses.${endCause}`);
  return endReason ? t("food.endCauseWithReason", { cause, reason: endReason }) : cause;
}
