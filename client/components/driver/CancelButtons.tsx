import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { promptForText } from "@/components/ui/sheets/promptForText";
import { shadows, spacing } from "@/constants/theme";
import { cancelJob, useDeliveryWithdrawal, useNoShowReport } from "@/hooks/driver/useJobActions";
import { useIsOnline } from "@/hooks/useConnection";
import { useSecondsUntil } from "@/hooks/useServerClock";
import { createThemedStyles } from "@/hooks/useTheme";
import type { DriverJob } from "@/lib/driverJob";
import { formatCountdown } from "@/lib/format";

const SUGGESTED_REASONS = {
  pickup: ["breakdown", "roadBlocked", "customerUnreachable"],
  trip: ["breakdown", "roadBlocked", "unsafe"],
  delivery: ["breakdown", "customerUnreachable", "orderRefused"],
} as const;

export function CancelJobButton({ job }: { job: DriverJob }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isConnected = useIsOnline();
  const withdrawal = useDeliveryWithdrawal(job.id);
  const isWithdrawal = job.type === "delivery" && !job.isPickedUp;
  const label = t(`driver.cancel.actions.${isWithdrawal ? "withdraw" : job.type}`);

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("driver.cancel.withdraw.title"),
      message: t("driver.cancel.withdraw.message"),
      confirmLabel: label,
    });
    if (isConfirmed) withdrawal.mutate();
  }

  function promptForReason(): void {
    const ridePhase = job.isPickedUp ? "trip" : "pickup";
    const phase = job.type === "ride" ? ridePhase : "delivery";
    void promptForText({
      variant: "danger",
      title: t(`driver.cancel.${phase}.title`),
      message: t(`driver.cancel.${phase}.message`),
      fieldLabel: t("driver.cancel.reason"),
      submitLabel: label,
      suggestions: SUGGESTED_REASONS[phase].map((reason) => t(`driver.cancel.reasons.${reason}`)),
      onSubmit: (reason) => cancelJob(job, reason),
    });
  }

  return (
    <Button
      variant="dangerLink"
      size="compact"
      label={label}
      disabled={!isConnected}
      isLoading={withdrawal.isPending}
      onPress={isWithdrawal ? confirmWithdrawal : promptForReason}
      style={styles.floating}
    />
  );
}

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

const useStyles = createThemedStyles((colors) => ({
  floating: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.elevated,
    boxShadow: shadows.floating,
  },
}));
