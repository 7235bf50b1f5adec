import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/hooks/useFormatter";
import type { FareChange } from "@/lib/fareChange";

/** The reason for a changed fare. The customer and the driver read the same sentence. */
export function FareChangeNotice({ change }: { change: FareChange | null }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatRupees } = useFormatter();
  if (!change) return null;
  const message = t(change.isCapped ? "jobs.fareCapped" : "jobs.fareChanged", {
    travelled: formatDistance(change.recalculation.distanceKm),
    estimated: formatDistance(change.estimatedKm),
    fare: formatRupees(change.estimatedFare),
  });
  return <Notice icon="information-circle" message={message} />;
}
