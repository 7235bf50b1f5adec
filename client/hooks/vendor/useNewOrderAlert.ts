import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { getServerTime } from "@/api/serverTime";
import { useAppMode } from "@/hooks/account/useAppMode";
import { useNotificationNavigation } from "@/hooks/notifications/useNotificationNavigation";
import { useServices } from "@/hooks/useServices";
import { useNewOrders } from "@/hooks/vendor/useVendorOrders";
import { showToast } from "@/stores/toast";

/** Rings until every new order is answered or has expired. */
export function useNewOrderAlert(): void {
  const { t } = useTranslation();
  const { attention } = useServices();
  const mode = useAppMode();
  const openTarget = useNotificationNavigation();
  const newOrders = useNewOrders();
  const deadline = Math.max(
    0,
    ...newOrders.map((order) => new Date(order.expiresAt ?? 0).getTime()),
  );
  const [expiredDeadline, setExpiredDeadline] = useState(0);

  // Other modes have no Orders tab, and an order found by a refetch brings no notification.
  const showBoardLink = useEffectEvent(() => {
    if (mode === "vendor") return;
    showToast({
      kind: "notification",
      message: t("vendor.board.seeNewOrders", { count: newOrders.length }),
      onPress: () => openTarget({ target: "vendor_orders", targetId: null }),
    });
  });

  useEffect(() => {
    const remainingMs = deadline - getServerTime();
    if (remainingMs <= 0 || deadline === expiredDeadline) return;
    showBoardLink();
    const stopRinging = attention.startRinging();
    const timer = setTimeout(() => setExpiredDeadline(deadline), remainingMs);
    return () => {
      clearTimeout(timer);
      stopRinging();
    };
  }, [attention, deadline, expiredDeadline]);
}
