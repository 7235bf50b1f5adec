import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { radii, sizes, spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { createThemedStyles } from "@/hooks/useTheme";
import { countItems, estimateTotals } from "@/lib/cart";
import { useCartStore } from "@/stores/cart";

/** Leads to checkout while the cart holds items of the restaurant `restaurantId`. */
export function CartBar({ restaurantId }: { restaurantId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatRupees } = useFormatter();
  const cart = useCartStore((state) => state.cart);
  if (cart?.restaurant.id !== restaurantId) return null;

  const itemCount = countItems(cart);
  const subtotal = formatRupees(estimateTotals(cart).subtotal);
  return (
    <View>
      <Divider />
      <AppPressable
        aria-label={t("food.cart.viewLabel", { count: itemCount, subtotal })}
        onPress={() => navigation.navigate("Checkout")}
        style={styles.button}
      >
        <View style={styles.count}>
          <AppText variant="label" color="onPrimary" align="center">
            {itemCount}
          </AppText>
        </View>
        <AppText variant="label" color="onPrimary" numberOfLines={1} flex>
          {t("food.cart.view")}
        </AppText>
        <AppText variant="label" color="onPrimary">
          {subtotal}
        </AppText>
      </AppPressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.button,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  count: {
    justifyContent: "center",
    minWidth: 30,
    minHeight: 30,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryGradientEnd,
  },
}));
