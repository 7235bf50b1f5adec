import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { RidePublic } from "@/api/generated";
import { StatusHeading } from "@/components/rides/StatusHeading";
import { AppText } from "@/components/ui/AppText";
import { Illustration } from "@/components/ui/Illustration";
import { Column, Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { radii } from "@/constants/theme";
import { useSecondsUntil } from "@/hooks/useServerClock";
import { createThemedStyles } from "@/hooks/useTheme";
import { formatCountdown } from "@/lib/format";

const SEARCH_TIMEOUT_SECONDS = 180;

interface SearchPanelProps {
  ride: RidePublic;
  /** True if a driver accepted the ride and then left it. */
  isRestarted: boolean;
}

export function SearchPanel({ ride, isRestarted }: SearchPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StatusHeading
        title={t(isRestarted ? "rides.search.restartedTitle" : "rides.search.title")}
        subtitle={t("rides.search.trip", {
          pickup: ride.pickup.label,
          dropoff: ride.dropoff.label,
        })}
        trailing={<Illustration name={ride.vehicleType} size={56} />}
      />
      {isRestarted && <Notice message={t("rides.search.restartedMessage")} />}
      {ride.searchExpiresAt && <SearchProgress expiresAt={ride.searchExpiresAt} />}
    </>
  );
}

function SearchProgress({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const elapsedSeconds = Math.max(0, SEARCH_TIMEOUT_SECONDS - useSecondsUntil(expiresAt));
  const elapsedPercent = (100 * elapsedSeconds) / SEARCH_TIMEOUT_SECONDS;
  return (
    <Column gap="sm">
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${elapsedPercent}%` }]} />
      </View>
      <Row>
        <AppText variant="caption" color="textSecondary" flex>
          {t("rides.search.hint", { minutes: SEARCH_TIMEOUT_SECONDS / 60 })}
        </AppText>
        <AppText role="timer" variant="captionLabel" style={styles.elapsed}>
          {formatCountdown(elapsedSeconds)}
        </AppText>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { minWidth: 5, height: 5, borderRadius: radii.pill, backgroundColor: colors.primary },
  elapsed: { fontVariant: ["tabular-nums"] },
}));
