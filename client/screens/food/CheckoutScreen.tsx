import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { OrderCreate, OrderPublic } from "@/api/generated";
import { CartChangeNotices } from "@/components/food/CartChangeNotices";
import { CheckoutForm } from "@/components/food/CheckoutForm";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { StateView } from "@/components/ui/StateView";
import { useCreateOrder } from "@/hooks/food/useCheckout";
import { usePermissions } from "@/hooks/usePermissions";
import { useServices } from "@/hooks/useServices";
import { isRequestedOrder } from "@/lib/cart";
import type { ScreenProps } from "@/navigation/types";
import { clearCartChanges, useCartStore } from "@/stores/cart";
import { showToast } from "@/stores/toast";

export function CheckoutScreen({ navigation }: ScreenProps<"Checkout">): ReactElement {
  const { t } = useTranslation();
  const { attention } = useServices();
  const { suggestPermission } = usePermissions();
  const cart = useCartStore((state) => state.cart);
  const creation = useCreateOrder();

  useEffect(() => navigation.addListener("beforeRemove", clearCartChanges), [navigation]);

  function openTracking(order: OrderPublic, request: OrderCreate): void {
    if (isRequestedOrder(order, request)) {
      attention.playSuccessHaptic();
      navigation.popToTop();
    } else {
      showToast({ kind: "notification", message: t("food.checkout.alreadyPlaced") });
    }
    navigation.navigate("OrderTracking", { orderId: order.id });
    void suggestPermission("notifications", { reason: t("food.checkout.notificationsReason") });
  }

  if (cart) {
    return (
      <CheckoutForm
        cart={cart}
        isSubmitting={creation.isPending}
        onSubmit={(request) => creation.mutate(request, { onSuccess: openTracking })}
      />
    );
  }
  // Placing the order empties the cart just before this screen closes.
  const isClosing = creation.isPending || creation.isSuccess;
  return (
    <ScrollScreen header={<StackHeader title={t("food.checkout.title")} />}>
      <CartChangeNotices />
      {!isClosing && (
        <StateView
          illustration="cart"
          title={t("food.cart.emptyTitle")}
          message={t("food.cart.emptyMessage")}
          action={{ label: t("food.cart.browse"), onPress: () => navigation.popTo("Restaurants") }}
        />
      )}
    </ScrollScreen>
  );
}
