import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Circle as SvgCircle, Svg } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { Circle } from "@/components/ui/Circle";
import { useServerClock } from "@/hooks/useServerClock";
import { useTheme } from "@/hooks/useTheme";

const SIZE = 76;
const STROKE_WIDTH = 7;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };
const REDRAW_INTERVAL_MS = 200;
const URGENT_SECONDS = 5;

interface CountdownRingProps {
  startsAt: string;
  endsAt: string;
}

export function CountdownRing({ startsAt, endsAt }: CountdownRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const now = useServerClock(REDRAW_INTERVAL_MS);
  const durationMs = Date.parse(endsAt) - Date.parse(startsAt);
  const remainingMs = Math.min(Math.max(Date.parse(endsAt) - now, 0), durationMs);
  const seconds = Math.ceil(remainingMs / 1000);
  const isUrgent = seconds <= URGENT_SECONDS;

  return (
    <Circle
      accessible
      role="timer"
      aria-label={t("driver.offer.secondsLeft", { count: seconds })}
      size={SIZE}
      color="background"
    >
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <SvgCircle {...RING} stroke={colors.border} />
        <SvgCircle
          {...RING}
          stroke={isUrgent ? colors.danger : colors.primary}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * remainingMs) / durationMs, CIRCUMFERENCE]}
        />
      </Svg>
      <AppText variant="title" color={isUrgent ? "danger" : "text"}>
        {seconds}
      </AppText>
    </Circle>
  );
}

// An SVG circle starts at 3 o'clock.
const styles = StyleSheet.create({
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
