import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RidePublic } from "@/api/generated";
import { TripStops } from "@/components/jobs/TripStops";
import { useFormatter } from "@/hooks/useFormatter";

export function RideStops({ ride }: { ride: RidePublic }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, joinParts } = useFormatter();
  const { pickup, dropoff } = ride;
  const { distanceKm, durationMin } = ride.fareRecalculation ?? ride;
  return (
    <TripStops
      pickup={{ title: pickup.label, subtitle: pickup.note || t("jobs.pickup") }}
      dropoff={{
        title: dropoff.label,
        subtitle: joinParts(formatDistance(distanceKm), formatDuration(durationMin), dropoff.note),
      }}
    />
  );
}
