import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OrderPublic } from "@/api/generated";
import { EtaBadge } from "@/components/jobs/EtaBadge";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Layout";
import { useDriverLocation } from "@/hooks/jobs/useDriverLocation";
import { useFormatter } from "@/hooks/useFormatter";
import { useSecondsUntil } from "@/hooks/useServerClock";
import { formatCountdown } from "@/lib/format";

/** The status of an active order, with its answer countdown or its arrival estimate. */
export function OrderStatusHeader({ order }: { order: OrderPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, joinParts } = useFormatter();
  const courierLocation = useDriverLocation(order);
  const deadline = order.estimatedArrivalAt ?? order.expiresAt ?? order.createdAt;
  const remainingSeconds = useSecondsUntil(deadline);
  // Before pickup, the courier's `etaMin` is the time to the restaurant.
  const liveMinutes = order.status === "on_the_way" ? courierLocation?.etaMin : undefined;
  const minutes = liveMinutes ?? Math.ceil(remainingSeconds / 60);

  function describeTiming(): string {
    if (order.status === "placed") {
      return t("food.tracking.answerWithin", { countdown: formatCountdown(remainingSeconds) });
    }
    if (liveMinutes !== undefined) return order.restaurant.name;
    if (remainingSeconds === 0) return t("food.tracking.late");
    return t("food.tracking.arrivesBy", { time: formatTime(deadline) });
  }

  return (
    <Row>
      <Column flex>
        <AppText role="heading" variant="title">
          {t(`food.statusTitles.${order.status}`)}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {joinParts(t("food.orderNumber", { number: order.number }), describeTiming())}
        </AppText>
      </Column>
      {order.status !== "placed" && minutes > 0 && <EtaBadge minutes={minutes} />}
    </Row>
  );
}
