import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/hooks/useFormatter";
import type { FareChange } from "@/lib/driverJob";

export function FareChangeNotice({ change }: { change: FareChange }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatRupees } = useFormatter();
  const message = t(change.isCapped ? "driver.result.fareCapped" : "driver.result.fareChanged", {
    travelled: formatDistance(change.travelledKm),
    estimated: formatDistance(change.estimatedKm),
    fare: formatRupees(change.estimatedFare),
  });
  return <Notice icon="information-circle" message={message} />;
}
