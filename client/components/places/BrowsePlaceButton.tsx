import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { type ColorName, sizes, spacing } from "@/constants/theme";
import { useBrowsePlacePicker } from "@/hooks/places/useBrowseLocation";
import { useBrowseLocationStore } from "@/stores/browseLocation";

/** Names the place that nearby results are sorted from, and lets the user type another. */
export function BrowsePlaceButton({ color = "primaryText" }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const place = useBrowseLocationStore((state) => state.place);
  const pickBrowsePlace = useBrowsePlacePicker();
  return (
    <AppPressable
      accessibilityHint={t("places.chooseArea")}
      onPress={pickBrowsePlace}
      style={styles.button}
    >
      <Icon name="location" size={16} color={color} />
      <AppText variant="smallLabel" color={color} numberOfLines={1} style={styles.label}>
        {place?.label ?? t("places.chooseArea")}
      </AppText>
      <Icon name="chevron-down" size={14} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.xs,
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
