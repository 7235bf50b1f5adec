import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { AppPressable } from "@/components/ui/AppPressable";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

interface CardProps {
  children: ReactNode;
  variant?: "outlined" | "filled";
  onPress?: () => void;
  /** Makes the card one option of a radio group. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = "outlined",
  onPress,
  isSelected,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], isSelected && styles.selected, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <AppPressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  outlined: { borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.surface },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
}));
