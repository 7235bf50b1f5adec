import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { type TrackedJob, useDriverLocation } from "@/hooks/jobs/useDriverLocation";
import { useFormatter } from "@/hooks/useFormatter";
import { useServerClock } from "@/hooks/useServerClock";

const STALE_POSITION_AGE_MS = 60_000;
const AGE_CHECK_INTERVAL_MS = 5000;

/** States the age of the driver's position once it exceeds `STALE_POSITION_AGE_MS`. */
export function StalePositionNotice({ job }: { job: TrackedJob }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const location = useDriverLocation(job);
  const nowMs = useServerClock(AGE_CHECK_INTERVAL_MS);
  if (!location || nowMs - Date.parse(location.sampledAt) < STALE_POSITION_AGE_MS) return null;
  return (
    <Notice
      icon="time"
      message={t("jobs.stalePosition", { age: formatRelativeTime(location.sampledAt) })}
    />
  );
}
