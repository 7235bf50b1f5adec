import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AmountDueCard } from "@/components/food/AmountDueCard";
import { OrderCancellation } from "@/components/food/OrderCancellation";
import { CourierContact, RestaurantContact } from "@/components/food/OrderContacts";
import { OrderMap } from "@/components/food/OrderMap";
import { OrderOutcome } from "@/components/food/OrderOutcome";
import { OrderStatusHeader } from "@/components/food/OrderStatusHeader";
import { OrderSteps } from "@/components/food/OrderSteps";
import { StalePositionNotice } from "@/components/jobs/StalePositionNotice";
import { TripStops } from "@/components/jobs/TripStops";
import { MapScreen } from "@/components/map/MapScreen";
import { Divider } from "@/components/ui/Divider";
import { QueryFallback } from "@/components/ui/QueryView";
import { ScrollScreen } from "@/components/ui/Screen";
import { BackButton, StackHeader } from "@/components/ui/ScreenHeader";
import { useOrder } from "@/hooks/jobs/useJobQueries";
import { useOnScreenTarget } from "@/hooks/notifications/useOnScreenTarget";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { ScreenProps } from "@/navigation/types";

export function OrderTrackingScreen({ route }: ScreenProps<"OrderTracking">): ReactElement {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  const order = query.data;
  useOnScreenTarget("order", route.params.orderId);
  useAnnouncement(order && t(`food.statusTitles.${order.status}`));

  if (!order) {
    return (
      <ScrollScreen header={<StackHeader title={t("food.tracking.title")} />}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }
  if (order.endedAt !== null) return <OrderOutcome order={order} />;

  const { address, restaurant } = order;
  return (
    <MapScreen
      map={<OrderMap key={order.id} order={order} />}
      topControls={<BackButton isFloating />}
      footer={<OrderCancellation order={order} />}
      dataSaverCard={
        address && (
          <TripStops
            pickup={{ title: restaurant.name, subtitle: restaurant.location.label }}
            dropoff={{ title: address.label, subtitle: address.note }}
          />
        )
      }
    >
      <OrderStatusHeader order={order} />
      <OrderSteps status={order.status} />
      <StalePositionNotice job={order} />
      <Divider />
      <CourierContact order={order} />
      {(order.status !== "on_the_way" || !order.courier) && <RestaurantContact order={order} />}
      <AmountDueCard order={order} />
    </MapScreen>
  );
}
