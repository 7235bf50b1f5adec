import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MenuItemPublic, RestaurantPublic } from "@/api/generated";
import { MenuItemSheet } from "@/components/food/MenuItemSheet";
import { QuantityStepper } from "@/components/food/QuantityStepper";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Layout";
import { Photo } from "@/components/ui/Photo";
import { spacing } from "@/constants/theme";
import { useAddToCart } from "@/hooks/food/useCartActions";
import { useFormatter } from "@/hooks/useFormatter";
import { createThemedStyles } from "@/hooks/useTheme";
import { getQuantity, MAX_QUANTITY } from "@/lib/cart";
import { setCartQuantity, useCartStore } from "@/stores/cart";
import { openSheet } from "@/stores/sheet";

interface MenuItemRowProps {
  item: MenuItemPublic;
  restaurant: RestaurantPublic;
}

export const MenuItemRow = memo(function MenuItemRow({
  item,
  restaurant,
}: MenuItemRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRupees } = useFormatter();
  const addToCart = useAddToCart(restaurant);
  const quantity = useCartStore((state) => getQuantity(state.cart?.lines ?? [], item.id));
  const isOrderable = item.available && restaurant.isOpen;
  const textColor = item.available ? "text" : "textSecondary";

  function changeQuantity(newQuantity: number): void {
    if (quantity === 0) void addToCart(item);
    else setCartQuantity(item.id, newQuantity);
  }

  async function showDetails(): Promise<void> {
    const canAdd = isOrderable && quantity < MAX_QUANTITY;
    const isAdded = await openSheet<boolean>((close) => (
      <MenuItemSheet item={item} canAdd={canAdd} onClose={close} />
    ));
    if (isAdded) changeQuantity(quantity + 1);
  }

  return (
    <View style={styles.row}>
      <AppPressable onPress={showDetails} style={styles.details}>
        <Column flex gap="xs">
          <AppText variant="label" color={textColor} numberOfLines={2}>
            {item.name}
          </AppText>
          {item.description !== "" && (
            <AppText variant="small" color="textSecondary" numberOfLines={2}>
              {item.description}
            </AppText>
          )}
          <AppText variant="smallLabel" color={textColor}>
            {item.available ? formatRupees(item.price) : t("food.menu.soldOut")}
          </AppText>
        </Column>
        <Photo
          url={item.photoUrl}
          placeholder="food"
          style={[styles.photo, !item.available && styles.soldOutPhoto]}
        />
      </AppPressable>
      {isOrderable && (
        <View style={styles.stepper}>
          <QuantityStepper name={item.name} quantity={quantity} onChange={changeQuantity} />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { marginHorizontal: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
  details: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  photo: { alignSelf: "flex-end", width: 116, height: 100 },
  soldOutPhoto: { opacity: 0.4 },
  stepper: { position: "absolute", end: spacing.xs, bottom: spacing.lg },
}));
