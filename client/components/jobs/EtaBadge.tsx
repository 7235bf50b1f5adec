import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Layout";
import { radii, spacing } from "@/constants/theme";
import { type TrackedJob, useDriverLocation } from "@/hooks/jobs/useDriverLocation";
import { createThemedStyles } from "@/hooks/useTheme";

export function EtaBadge({ minutes }: { minutes: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column
      accessible
      role="timer"
      aria-label={t("jobs.eta", { count: minutes })}
      justify="center"
      style={styles.badge}
    >
      <AppText variant="title" color="onPrimary" align="center">
        {minutes}
      </AppText>
      <AppText variant="caption" color="onPrimary" align="center" style={styles.unit}>
        {t("jobs.minuteUnit")}
      </AppText>
    </Column>
  );
}

/** The time to the driver's next stop, from the newest location of `job`. */
export function LiveEtaBadge({ job }: { job: TrackedJob }): ReactElement | null {
  const location = useDriverLocation(job);
  return location && <EtaBadge minutes={location.etaMin} />;
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 58,
    minHeight: 58,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.photo,
    backgroundColor: colors.primary,
  },
  unit: { marginTop: -spacing.xs },
}));
