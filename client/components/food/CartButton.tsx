import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { countItems } from "@/lib/cart";
import { useCartStore } from "@/stores/cart";

export function CartButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemCount = useCartStore((state) => countItems(state.cart));
  return (
    <IconButton
      icon="bag-outline"
      label={t("food.cart.title")}
      badgeCount={itemCount}
      onPress={() => navigation.navigate("Checkout")}
    />
  );
}
