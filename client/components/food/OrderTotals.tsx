import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OrderPublic } from "@/api/generated";
import { Divider } from "@/components/ui/Divider";
import { Column } from "@/components/ui/Layout";
import { ValueRow } from "@/components/ui/ValueRow";
import { useFormatter } from "@/hooks/useFormatter";

interface OrderTotalsProps {
  order: Pick<OrderPublic, "subtotal" | "deliveryFee" | "total">;
}

export function OrderTotals({ order }: OrderTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatRupees } = useFormatter();
  return (
    <Column gap="sm">
      <ValueRow label={t("food.totals.subtotal")} value={formatRupees(order.subtotal)} />
      <ValueRow label={t("food.totals.deliveryFee")} value={formatRupees(order.deliveryFee)} />
      <Divider />
      <ValueRow isTotal label={t("food.totals.total")} value={formatRupees(order.total)} />
    </Column>
  );
}
