import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { type ColorName, radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

const LABEL_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  outline: "text",
  link: "primaryText",
  danger: "background",
  dangerOutline: "danger",
  dangerLink: "danger",
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: "regular" | "compact";
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Takes an equal share of its row. */
  flex?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  disabled = false,
  flex = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], flex && styles.flex, style]}
    >
      {variant === "primary" && (
        <LinearGradient
          colors={[colors.primaryGradientStart, colors.primaryGradientEnd]}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={labelColor} />}
      <AppText
        variant={size === "regular" ? "label" : "smallLabel"}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.xxl },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface },
  outline: { borderWidth: 1.5, borderColor: colors.border },
  link: { paddingHorizontal: spacing.none },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { borderWidth: 1.5, borderColor: colors.border },
  dangerLink: { paddingHorizontal: spacing.none },
  gradient: { borderRadius: radii.pill },
  flex: { flex: 1 },
  label: { flexShrink: 1 },
}));
