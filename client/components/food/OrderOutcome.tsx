import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OrderPublic } from "@/api/generated";
import { describeOrderEnd } from "@/components/food/describeOrderEnd";
import { OrderDetails } from "@/components/food/OrderDetails";
import { OrderSteps } from "@/components/food/OrderSteps";
import { Button } from "@/components/ui/Button";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { StateView } from "@/components/ui/StateView";
import { useReorder } from "@/hooks/food/useCartActions";

/** What tracking shows once an order has ended. */
export function OrderOutcome({ order }: { order: OrderPublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const repeatOrder = useReorder();
  const isDelivered = order.status === "delivered";

  const footer = isDelivered ? (
    <Button label={t("common.actions.done")} onPress={navigation.goBack} />
  ) : (
    <>
      <Button
        label={t("food.cart.browse")}
        onPress={() => navigation.dispatch(StackActions.popTo("Restaurants"))}
      />
      <Button
        variant="link"
        size="compact"
        label={t("food.receipt.orderAgain")}
        onPress={() => repeatOrder(order)}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<StackHeader title={t("food.orderNumber", { number: order.number })} />}
      footer={footer}
    >
      <StateView
        illustration={isDelivered ? "food" : "noEntry"}
        title={t(`food.statusTitles.${order.status}`)}
        message={describeOrderEnd(t, order) ?? t("food.tracking.enjoy")}
      />
      <OrderSteps status={order.status} />
      <OrderDetails order={order} />
    </ScrollScreen>
  );
}
