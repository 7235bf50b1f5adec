import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OrderLines } from "@/components/food/OrderLines";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Column, Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { ValueRow } from "@/components/ui/ValueRow";
import { DeliveryStatus } from "@/components/vendor/DeliveryStatus";
import { OrderButtons, type OrderButtonsProps } from "@/components/vendor/OrderButtons";
import { OrderTimeBadge } from "@/components/vendor/OrderTimeBadge";
import { useFormatter } from "@/hooks/useFormatter";

export function BoardOrderCard({ order, onUpdated }: OrderButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatRupees, formatTime, joinParts } = useFormatter();
  return (
    <Card>
      <Column>
        <Row wrap gap="xs" justify="space-between">
          <AppText role="heading" variant="heading">
            {t("vendor.order.title", { number: order.number })}
          </AppText>
          <OrderTimeBadge order={order} />
        </Row>
        <AppText variant="small" color="textSecondary">
          {joinParts(
            order.customer.name,
            formatTime(order.createdAt),
            order.trip && formatDistance(order.trip.distanceKm),
          )}
        </AppText>
      </Column>
      <OrderLines lines={order.lines} />
      {order.note ? <Notice icon="create" message={order.note} /> : null}
      <DeliveryStatus order={order} />
      <Divider />
      <ValueRow
        isTotal
        label={t(order.isVendorDelivery ? "vendor.order.cashToCollect" : "vendor.order.youReceive")}
        value={formatRupees(order.vendorAmount)}
      />
      <OrderButtons order={order} onUpdated={onUpdated} />
    </Card>
  );
}
