import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RidePublic } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Divider";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { useCancelRide, useCloseOverdueRide } from "@/hooks/rides/useRideMutations";
import { useFormatter } from "@/hooks/useFormatter";
import { useServerClock } from "@/hooks/useServerClock";

const OVERDUE_CHECK_INTERVAL_MS = 10_000;

export function TrackingFooter({ ride }: { ride: RidePublic }): ReactElement {
  const { t } = useTranslation();
  const { formatRupees } = useFormatter();
  return (
    <>
      <OverdueNotice ride={ride} />
      <Divider />
      <Row gap="sm">
        <Icon name="cash-outline" color="primaryText" />
        <AppText variant="label">{formatRupees(ride.fareEstimate)}</AppText>
        <AppText variant="small" color="textSecondary" flex>
          {t("rides.fare.cash")}
        </AppText>
        {ride.status !== "in_progress" && <CancelButton ride={ride} />}
      </Row>
    </>
  );
}

function CancelButton({ ride }: { ride: RidePublic }): ReactElement {
  const { t } = useTranslation();
  const cancellation = useCancelRide(ride.id);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("rides.cancel.title"),
      message: t(ride.driver ? "rides.cancel.assignedMessage" : "rides.cancel.searchingMessage"),
      confirmLabel: t("rides.cancel.confirm"),
      dismissLabel: t("rides.cancel.dismiss"),
    });
    if (isConfirmed) cancellation.mutate();
  }

  return (
    <Button
      variant="dangerLink"
      size="compact"
      label={t("rides.cancel.action")}
      isLoading={cancellation.isPending}
      onPress={confirmCancellation}
    />
  );
}

function OverdueNotice({ ride }: { ride: RidePublic }): ReactElement | null {
  const { t } = useTranslation();
  const closure = useCloseOverdueRide(ride.id);
  const nowMs = useServerClock(OVERDUE_CHECK_INTERVAL_MS);

  async function confirmClosure(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("rides.overdue.title"),
      message: t("rides.overdue.message"),
      confirmLabel: t("rides.overdue.action"),
    });
    if (isConfirmed) closure.mutate();
  }

  if (!ride.overdueAt || nowMs < Date.parse(ride.overdueAt)) return null;
  return (
    <Notice
      message={t("rides.overdue.notice")}
      action={{ label: t("rides.overdue.action"), onPress: confirmClosure }}
    />
  );
}
