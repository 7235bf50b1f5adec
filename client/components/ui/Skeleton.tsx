import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Column, Row } from "@/components/ui/Layout";
import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const PULSE_DURATION_MS = 800;

/** The pulsing container of `SkeletonBlock`s that stand in for loading content. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
}

export function SkeletonBlock({
  height,
  width = "100%",
  radius = "small",
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  const shape = { height, width, borderRadius: radii[radius], backgroundColor: colors.border };
  return <View style={[styles.block, shape]} />;
}

export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index}>
          <SkeletonBlock width={48} height={48} radius="pill" />
          <Column flex gap="sm">
            <SkeletonBlock width="65%" height={16} />
            <SkeletonBlock width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg }, block: { flexShrink: 1 } });
