import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { FareBreakdown, RideOptionPublic, RidePublic } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { SheetHeading } from "@/components/ui/sheets/SheetHeading";
import { ValueRow } from "@/components/ui/ValueRow";
import { useFormatter } from "@/hooks/useFormatter";
import { openSheet } from "@/stores/sheet";

export function PaymentRow({ option }: { option: RideOptionPublic }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Icon name="cash-outline" color="primaryText" />
      <AppText variant="small" flex>
        {t("rides.fare.payInCash")}
      </AppText>
      <Button
        variant="link"
        size="compact"
        label={t("rides.fare.details")}
        onPress={() => openSheet((close) => <FareDetailsSheet option={option} onClose={close} />)}
      />
    </Row>
  );
}

interface FareDetailsSheetProps {
  option: RideOptionPublic;
  onClose: () => void;
}

function FareDetailsSheet({ option, onClose }: FareDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatRupees } = useFormatter();
  const rates = {
    perKm: formatRupees(option.fareRule.perKm),
    perMin: formatRupees(option.fareRule.perMin),
  };
  return (
    <>
      <SheetHeading title={t("rides.fare.details")} message={t("rides.fare.rates", rates)} />
      <FareBreakdownCard breakdown={option.fareBreakdown} fare={option.fareEstimate} />
      <Notice tone="success" icon="shield-checkmark" message={t("rides.fare.guarantee")} />
      <Button variant="outline" label={t("common.actions.done")} onPress={onClose} />
    </>
  );
}

/** Gives the reason if the final fare of `ride` differs from its estimate. */
export function FareChangeNotice({ ride }: { ride: RidePublic }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatRupees } = useFormatter();
  const recalculation = getAppliedRecalculation(ride);
  if (!recalculation) return null;
  return (
    <Notice
      message={t("rides.fare.recalculated", {
        estimatedFare: formatRupees(ride.fareEstimate),
        travelledDistance: formatDistance(recalculation.distanceKm),
        estimatedDistance: formatDistance(ride.distanceKm),
      })}
    />
  );
}

export function FinalFareBreakdown({ ride }: { ride: RidePublic }): ReactElement {
  return (
    <FareBreakdownCard
      breakdown={getAppliedRecalculation(ride) ?? ride.fareBreakdown}
      fare={ride.finalFare ?? ride.fareEstimate}
    />
  );
}

function getAppliedRecalculation(ride: RidePublic): FareBreakdown | null {
  return ride.finalFare === ride.fareEstimate ? null : ride.fareRecalculation;
}

interface FareBreakdownCardProps {
  breakdown: FareBreakdown;
  /** Less than `breakdown.total` if the fare was capped. */
  fare: number;
}

function FareBreakdownCard({ breakdown, fare }: FareBreakdownCardProps): ReactElement {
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
