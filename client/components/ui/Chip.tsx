import type { ReactElement } from "react";

import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  onPress?: () => void;
}

export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "text";
  const chip = (
    <Row gap="sm" style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="smallLabel" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
  if (!onPress) return chip;
  return (
    <AppPressable aria-selected={isSelected} onPress={() => onPress()} style={styles.touchTarget}>
      {chip}
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: sizes.chip,
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
