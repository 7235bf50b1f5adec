import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import type { TabDefinition } from "@/navigation/types";

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, labelKey, icon, selectedIcon, Badge }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? "primaryText" : "textSecondary";
        return (
          <AppPressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={isSelected ? selectedIcon : icon} size={22} color={color} />
              <View style={styles.badge}>{Badge && <Badge />}</View>
            </View>
            <AppText
              variant={isSelected ? "captionLabel" : "caption"}
              color={color}
              numberOfLines={1}
            >
              {t(labelKey)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: "center", paddingVertical: spacing.sm },
  pill: {
    width: 56,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  selectedPill: { backgroundColor: colors.primaryTint },
  badge: { position: "absolute", top: -spacing.xs, end: 0 },
}));
