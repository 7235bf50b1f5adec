import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { FareBreakdown, RidePublic } from "@/api/generated";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Column } from "@/components/ui/Layout";
import { ValueRow } from "@/components/ui/ValueRow";
import { useFormatter } from "@/hooks/useFormatter";
import { getFareChange } from "@/lib/fareChange";

export function FinalFareBreakdown({ ride }: { ride: RidePublic }): ReactElement {
  return (
    <FareBreakdownCard
      breakdown={getFareChange(ride)?.recalculation ?? ride.fareBreakdown}
      fare={ride.finalFare ?? ride.fareEstimate}
    />
  );
}

interface FareBreakdownCardProps {
  breakdown: FareBreakdown;
  /** Less than `breakdown.total` if the fare was capped. */
  fare: number;
}

export function FareBreakdownCard({ breakdown, fare }: FareBreakdownCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatRupees, joinParts } = useFormatter();
  const distanceLabel = joinParts(t("rides.fare.distance"), formatDistance(breakdown.distanceKm));
  const timeLabel = joinParts(t("rides.fare.time"), formatDuration(breakdown.durationMin));
  const lines = [
    { label: t("rides.fare.base"), amount: breakdown.baseFare },
    { label: distanceLabel, amount: breakdown.distanceFare },
    { label: timeLabel, amount: breakdown.timeFare },
    { label: t("rides.fare.minimum"), amount: breakdown.minimumFareAdjustment },
    { label: t("rides.fare.rounding"), amount: breakdown.roundingAdjustment },
    { label: t("rides.fare.cap"), amount: fare - breakdown.total },
  ].filter((line) => line.amount !== 0);
  return (
    <Card>
      <Column gap="sm">
        {lines.map(({ label, amount }) => (
          <ValueRow
            key={label}
            label={label}
            value={amount < 0 ? `− ${formatRupees(-amount)}` : formatRupees(amount)}
          />
        ))}
      </Column>
      <Divider />
      <ValueRow isTotal label={t("rides.fare.total")} value={formatRupees(fare)} />
    </Card>
  );
}
