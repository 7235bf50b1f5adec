import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import type { MenuItemPublic, OrderPublic } from "@/api/generated";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { type Cart, type CartRestaurant, convertOrderToCart, MAX_LINE_COUNT } from "@/lib/cart";
import { addCartItem, replaceCart, setDeliveryAddress, useCartStore } from "@/stores/cart";
import { showToast } from "@/stores/toast";

export function useAddToCart(restaurant: CartRestaurant): (item: MenuItemPublic) => Promise<void> {
  const { t } = useTranslation();
  return async (item) => {
    const { cart } = useCartStore.getState();
    if (cart && cart.restaurant.id !== restaurant.id) {
      if (await confirmCartReplacement(t, cart)) addCartItem(restaurant, item);
    } else if (cart?.lines.length === MAX_LINE_COUNT) {
      showToast({ kind: "error", message: t("food.cart.full", { limit: MAX_LINE_COUNT }) });
    } else {
      addCartItem(restaurant, item);
    }
  };
}

/** Returns a function that opens checkout with the lines, note and address of a past order. */
export function useReorder(): (order: OrderPublic) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return async (order) => {
    const { cart } = useCartStore.getState();
    if (cart && !(await confirmCartReplacement(t, cart))) return;
    replaceCart(convertOrderToCart(order));
    if (order.address) setDeliveryAddress(order.address);
    navigation.navigate("Checkout", undefined, { pop: true });
  };
}

function confirmCartReplacement(t: TFunction, cart: Cart): Promise<boolean> {
  return confirmAction({
    title: t("food.cart.replaceTitle"),
    message: t("food.cart.replaceMessage", { name: cart.restaurant.name }),
    confirmLabel: t("food.cart.replace"),
    dismissLabel: t("food.cart.keep"),
  });
}
