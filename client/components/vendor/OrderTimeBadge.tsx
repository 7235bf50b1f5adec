import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OrderPublic } from "@/api/generated";
import { JobStatusBadge } from "@/components/jobs/JobStatusBadge";
import { Badge } from "@/components/ui/Badge";
import { useFormatter } from "@/hooks/useFormatter";
import { useSecondsUntil } from "@/hooks/useServerClock";
import { formatCountdown } from "@/lib/format";
import { getBoardStage } from "@/lib/orderBoard";

const URGENT_THRESHOLD_SECONDS = 120;

/** The time left to answer or to cook an order, and after that its status. */
export function OrderTimeBadge({ order }: { order: OrderPublic }): ReactElement {
  const stage = getBoardStage(order);
  if (stage === "new" && order.expiresAt) return <AnswerCountdown deadline={order.expiresAt} />;
  if (stage === "cooking" && order.estimatedReadyAt) {
    return <PreparationCountdown deadline={order.estimatedReadyAt} />;
  }
  return <JobStatusBadge status={order.status} />;
}

function AnswerCountdown({ deadline }: { deadline: string }): ReactElement {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(deadline);
  const label =
    seconds > 0
      ? t("vendor.order.timeLeft", { time: formatCountdown(seconds) })
      : t("vendor.order.expired");
  return (
    <Badge
      icon="time"
      tone={seconds < URGENT_THRESHOLD_SECONDS ? "danger" : "warning"}
      label={label}
    />
  );
}

function PreparationCountdown({ deadline }: { deadline: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const minutes = Math.ceil(useSecondsUntil(deadline) / 60);
  if (minutes === 0) return <Badge icon="time" tone="danger" label={t("vendor.order.late")} />;
  return <Badge icon="time" label={t("vendor.order.dueIn", { time: formatDuration(minutes) })} />;
}
