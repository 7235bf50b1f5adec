import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Layout";
import { Toggle } from "@/components/ui/Toggle";
import { radii, shadows, spacing } from "@/constants/theme";
import { useAvailability } from "@/hooks/driver/useAvailability";
import { useEarningsSummary } from "@/hooks/driver/useDriverQueries";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsOnline } from "@/hooks/useConnection";
import { useFormatter } from "@/hooks/useFormatter";
import { createThemedStyles } from "@/hooks/useTheme";

export function AvailabilityCard({ isAvailable }: { isAvailable: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRupees, joinParts } = useFormatter();
  const isConnected = useIsOnline();
  const availability = useAvailability();
  const today = useEarningsSummary().data?.today;
  const status = t(isAvailable ? "driver.availability.online" : "driver.availability.offline");
  useAnnouncement(status);

  return (
    <Row flex style={styles.card}>
      <Column flex>
        <AppText variant="label">{status}</AppText>
        {today && (
          <AppText variant="caption" color="textSecondary">
            {joinParts(
              t("driver.availability.today", { amount: formatRupees(today.amount) }),
              t("driver.availability.jobCount", { count: today.rideCount + today.deliveryCount }),
            )}
          </AppText>
        )}
      </Column>
      <Toggle
        label={t("driver.availability.toggle")}
        value={isAvailable}
        disabled={!isConnected || availability.isPending}
        onChange={availability.mutate}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.elevated,
    boxShadow: shadows.floating,
  },
}));
