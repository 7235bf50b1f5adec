import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OrderPublic } from "@/api/generated";
import { describeOrderEnd } from "@/components/food/describeOrderEnd";
import { OrderDetails } from "@/components/food/OrderDetails";
import { JobStatusBadge } from "@/components/jobs/JobStatusBadge";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { QueryFallback } from "@/components/ui/QueryView";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useReorder } from "@/hooks/food/useCartActions";
import { useOrder } from "@/hooks/jobs/useJobQueries";
import { useOnScreenTarget } from "@/hooks/notifications/useOnScreenTarget";
import { useFormatter } from "@/hooks/useFormatter";
import type { ScreenProps } from "@/navigation/types";

export function OrderReceiptScreen({ route }: ScreenProps<"OrderReceipt">): ReactElement {
  const { t } = useTranslation();
  const repeatOrder = useReorder();
  const query = useOrder(route.params.orderId);
  const order = query.data;
  useOnScreenTarget("order", route.params.orderId);
  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t(order?.endedAt === null ? "food.tracking.title" : "food.receipt.title")}
        />
      }
      footer={
        order?.endedAt && (
          <Button
            icon="refresh"
            label={t("food.receipt.orderAgain")}
            onPress={() => repeatOrder(order)}
          />
        )
      }
    >
      {order ? <Receipt order={order} /> : <QueryFallback query={query} />}
    </ScrollScreen>
  );
}

function Receipt({ order }: { order: OrderPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const endDescription = describeOrderEnd(t, order);
  return (
    <>
      <Row>
        <Column flex>
          <AppText role="heading" variant="title">
            {t("food.orderNumber", { number: order.number })}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {formatDateTime(order.createdAt)}
          </AppText>
        </Column>
        <JobStatusBadge status={order.status} />
      </Row>
      {endDescription !== undefined && <Notice message={endDescription} />}
      <OrderDetails order={order} />
    </>
  );
}
