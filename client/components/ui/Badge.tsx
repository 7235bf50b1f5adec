import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { lightColors, radii, spacing, type Tone, tones } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const MAX_DISPLAYED_COUNT = 99;
const BADGE_TONES = { ...tones, overlay: { text: "onBrand", tint: "scrim" } } as const;

interface BadgeProps {
  label: string;
  /** `overlay` is for a badge on a photo. */
  tone?: Tone | "overlay";
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = BADGE_TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="captionLabel" color={text} numberOfLines={1}>
        {label}
      </AppText>
    </Row>
  );
}

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <Row justify="center" style={styles.count}>
      <Text allowFontScaling={false} style={styles.countText}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </Row>
  );
}

// The accent colour is the same in both schemes, so its text is always dark.
const styles = StyleSheet.create({
  badge: { minHeight: 26, paddingHorizontal: 10, borderRadius: radii.pill },
  count: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: lightColors.accent,
  },
  countText: { fontSize: 12, fontWeight: "700", color: lightColors.text },
});
