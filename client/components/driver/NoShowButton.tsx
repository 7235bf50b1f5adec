import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { useNoShowReport } from "@/hooks/driver/useJobActions";
import { useIsOnline } from "@/hooks/useConnection";
import { useSecondsUntil } from "@/hooks/useServerClock";
import { formatCountdown } from "@/lib/format";

interface NoShowButtonProps {
  rideId: string;
  noShowAt: string;
}

/** Counts down to `noShowAt`, and then lets the driver report the no-show. */
export function NoShowButton({ rideId, noShowAt }: NoShowButtonProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsOnline();
  const remainingSeconds = useSecondsUntil(noShowAt);
  const report = useNoShowReport(rideId);

  async function confirmNoShow(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("driver.noShow.title"),
      message: t("driver.noShow.message"),
      confirmLabel: t("driver.cancel.actions.ride"),
      dismissLabel: t("driver.noShow.dismiss"),
    });
    if (isConfirmed) report.mutate();
  }

  if (remainingSeconds > 0) {
    const time = formatCountdown(remainingSeconds);
    return (
      <AppText role="timer" variant="small" color="textSecondary" align="center">
        {t("driver.noShow.countdown", { time })}
      </AppText>
    );
  }
  return (
    <Button
      variant="dangerOutline"
      size="compact"
      label={t("driver.noShow.action")}
      disabled={!isConnected}
      isLoading={report.isPending}
      onPress={confirmNoShow}
    />
  );
}
