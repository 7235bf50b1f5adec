import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OrderStatus, RideStatus } from "@/api/generated";
import { Badge } from "@/components/ui/Badge";
import type { Tone } from "@/constants/theme";

const STATUS_TONES: Record<RideStatus | OrderStatus, Tone> = {
  requested: "warning",
  placed: "warning",
  accepted: "success",
  arriving: "success",
  in_progress: "success",
  preparing: "success",
  ready: "success",
  on_the_way: "success",
  completed: "success",
  delivered: "success",
  no_driver: "neutral",
  cancelled: "danger",
  rejected: "danger",
};

export function JobStatusBadge({ status }: { status: RideStatus | OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`jobs.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
