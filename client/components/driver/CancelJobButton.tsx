import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { promptForText } from "@/components/ui/sheets/promptForText";
import { radii, shadows, spacing } from "@/constants/theme";
import { cancelJob, useDeliveryWithdrawal } from "@/hooks/driver/useJobActions";
import { useIsOnline } from "@/hooks/useConnection";
import { createThemedStyles } from "@/hooks/useTheme";
import type { DriverJob } from "@/lib/driverJob";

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
    <View style={styles.floating}>
      <Button
        variant="dangerLink"
        size="compact"
        label={label}
        disabled={!isConnected}
        isLoading={withdrawal.isPending}
        onPress={isWithdrawal ? confirmWithdrawal : promptForReason}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  floating: {
    flexShrink: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.elevated,
    boxShadow: shadows.floating,
  },
  button: { paddingHorizontal: spacing.lg },
}));
