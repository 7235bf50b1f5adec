import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OrderPublic } from "@/api/generated";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { useCancelOrder } from "@/hooks/food/useCancelOrder";
import { useIsOnline } from "@/hooks/useConnection";
import { useServerClock } from "@/hooks/useServerClock";

const OVERDUE_CHECK_INTERVAL_MS = 10_000;

/** Lets the customer cancel an order that is still placed, or close one that is overdue. */
export function OrderCancellation({ order }: { order: OrderPublic }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cancellation = useCancelOrder(order.id);
  const nowMs = useServerClock(OVERDUE_CHECK_INTERVAL_MS);
  const isOverdue = order.overdueAt !== null && Date.parse(order.overdueAt) <= nowMs;
  if (order.status !== "placed" && !isOverdue) return null;

  const action = isOverdue ? "close" : "cancel";

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`food.${action}.title`),
      message: t(`food.${action}.message`),
      confirmLabel: t(`food.${action}.confirm`),
      dismissLabel: t("food.tracking.keepOrder"),
    });
    if (isConfirmed) cancellation.mutate();
  }

  return (
    <>
      {isOverdue && <Notice icon="time" message={t("food.tracking.overdue")} />}
      <Button
        variant="dangerOutline"
        size="compact"
        label={t(`food.${action}.label`)}
        disabled={!isOnline}
        isLoading={cancellation.isPending}
        onPress={confirmCancellation}
      />
    </>
  );
}
