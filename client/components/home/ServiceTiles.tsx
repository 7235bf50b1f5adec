import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Illustration } from "@/components/ui/Illustration";
import { Row } from "@/components/ui/Layout";
import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const TILES = [
  { name: "rides", illustration: "car", tint: "ridesTint", screen: "RideRequest" },
  { name: "food", illustration: "food", tint: "foodTint", screen: "Restaurants" },
  { name: "market", illustration: "shoppingBags", tint: "marketTint", screen: "Market" },
] as const;

export function ServiceTiles(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Row gap="sm" align="stretch">
      {TILES.map(({ name, illustration, tint, screen }) => (
        <AppPressable
          key={name}
          onPress={() => navigation.navigate(screen)}
          style={[styles.tile, { backgroundColor: colors[tint] }]}
        >
          <Illustration name={illustration} size={58} />
          <AppText variant="label" align="center">
            {t(`home.tiles.${name}`)}
          </AppText>
        </AppPressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
