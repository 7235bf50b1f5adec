import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { OrderEndCause, OrderPublic } from "@/api/generated";
import { Notice } from "@/components/ui/Notice";
import { useSocketEvent } from "@/hooks/realtime/useSocketEvent";

const VENDOR_END_CAUSES: OrderEndCause[] = ["rejected_by_vendor", "cancelled_by_vendor"];

/** Reports, one at a time until dismissed, each order that was ended by anyone but the vendor. */
export function EndedOrderNotice(): ReactElement | null {
  const { t } = useTranslation();
  const [endedOrders, setEndedOrders] = useState<OrderPublic[]>([]);
  const [order] = endedOrders;

  useSocketEvent("order:update", (update) => {
    const { viewerRoles, endCause } = update;
    if (viewerRoles.includes("vendor") && endCause && !VENDOR_END_CAUSES.includes(endCause)) {
      setEndedOrders((orders) => [update, ...orders]);
    }
  });

  if (!order) return null;
  const outcome = order.endCause === "not_answered" ? "missed" : "cancelled";
  return (
    <Notice
      tone="danger"
      message={t(`vendor.board.${outcome}`, { number: order.number })}
      action={{
        label: t("common.actions.close"),
        onPress: () => setEndedOrders(endedOrders.filter(({ id }) => id !== order.id)),
      }}
    />
  );
}
