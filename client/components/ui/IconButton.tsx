import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/AppPressable";
import { CountBadge } from "@/components/ui/Badge";
import { Circle } from "@/components/ui/Circle";
import { Icon, type IconName } from "@/components/ui/Icon";
import { type ColorName, shadows, sizes } from "@/constants/theme";

const VARIANT_COLORS = {
  plain: { fill: "background", icon: "text" },
  floating: { fill: "elevated", icon: "text" },
  tinted: { fill: "primaryTint", icon: "primaryText" },
  primary: { fill: "primary", icon: "onPrimary" },
  onBrand: { fill: "onBrandTint", icon: "onBrand" },
} as const satisfies Record<string, { fill: ColorName; icon: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  badgeCount = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const colors = VARIANT_COLORS[variant];
  return (
    <AppPressable
      aria-label={badgeCount > 0 ? `${label} (${badgeCount})` : label}
      disabled={disabled}
      onPress={() => onPress()}
    >
      <Circle
        size={sizes.touchTarget}
        color={colors.fill}
        style={variant === "floating" && styles.floating}
      >
        <Icon name={icon} size={22} color={colors.icon} />
      </Circle>
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  floating: { boxShadow: shadows.floating },
  badge: { position: "absolute", top: -2, end: -2 },
});
