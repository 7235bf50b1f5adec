import { useTranslation } from "react-i18next";

import type { RestaurantPublic } from "@/api/generated";
import { useFormatter } from "@/hooks/useFormatter";

type DeliveryTerms = Pick<RestaurantPublic, "deliveryFee" | "minOrder">;

interface DeliveryTermsFormatter {
  formatDeliveryFee: (terms: DeliveryTerms) => string;
  /** The delivery fee and the minimum order. */
  formatDeliveryTerms: (terms: DeliveryTerms) => string;
}

export function useDeliveryTerms(): DeliveryTermsFormatter {
  const { t } = useTranslation();
  const { formatRupees, joinParts } = useFormatter();

  function formatDeliveryFee({ deliveryFee }: DeliveryTerms): string {
    if (deliveryFee === 0) return t("food.restaurants.freeDelivery");
    return t("food.restaurants.deliveryFee", { amount: formatRupees(deliveryFee) });
  }

  function formatDeliveryTerms(terms: DeliveryTerms): string {
    const minimum = t("food.restaurants.minimum", { amount: formatRupees(terms.minOrder) });
    return joinParts(formatDeliveryFee(terms), terms.minOrder > 0 && minimum);
  }

  return { formatDeliveryFee, formatDeliveryTerms };
}
