import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errors";
import type { OrderQuotePublic, QuoteProblemCode } from "@/api/generated";
import type { IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { useIsOnline } from "@/hooks/useConnection";

const PROBLEM_ICONS: Record<QuoteProblemCode, IconName> = {
  restaurant_unavailable: "ban",
  restaurant_closed: "time",
  out_of_range: "location",
  below_minimum: "bag-add",
};

interface CheckoutNoticeProps {
  quote: UseQueryResult<OrderQuotePublic>;
  hasUnconfirmedAttempt: boolean;
}

/** Says why the order cannot be placed, or that the last attempt needs repeating. */
export function CheckoutNotice({
  quote,
  hasUnconfirmedAttempt,
}: CheckoutNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const problem = quote.data?.problem;

  if (!isOnline) return <Notice icon="cloud-offline" message={t("food.checkout.offline")} />;
  if (hasUnconfirmedAttempt) return <Notice message={t("food.checkout.unconfirmed")} />;
  if (quote.error) {
    const action = { label: t("common.actions.retry"), onPress: quote.refetch };
    return <Notice tone="danger" message={getErrorMessage(quote.error)} action={action} />;
  }
  return problem ? <Notice icon={PROBLEM_ICONS[problem.code]} message={problem.message} /> : null;
}
