import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OrderPublic } from "@/api/generated";
import { describeOrderEnd } from "@/components/food/describeOrderEnd";
import { OrderLines } from "@/components/food/OrderLines";
import { OrderTotals } from "@/components/food/OrderTotals";
import { JobStatusBadge } from "@/components/jobs/JobStatusBadge";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { ValueRow } from "@/components/ui/ValueRow";
import { useOrder } from "@/hooks/jobs/useJobQueries";
import { useFormatter } from "@/hooks/useFormatter";
import type { ScreenProps } from "@/navigation/types";

const TIMESTAMP_FIELDS = ["createdAt", "readyAt", "pickedUpAt", "endedAt"] as const;

export function VendorOrderScreen({ route }: ScreenProps<"VendorOrder">): ReactElement {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  const title = query.data && t("vendor.order.title", { number: query.data.number });
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      <QueryView query={query}>{(order) => <VendorOrderDetails order={order} />}</QueryView>
    </ScrollScreen>
  );
}

function VendorOrderDetails({ order }: { order: OrderPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatRupees, formatTime } = useFormatter();
  const endDescription = describeOrderEnd(t, order);
  const deliverer = order.isVendorDelivery ? order.restaurant : order.courier;
  return (
    <>
      <Row>
        <AppText variant="title" flex>
          {formatDay(order.createdAt)}
        </AppText>
        <JobStatusBadge status={order.status} />
      </Row>
      {endDescription ? <Notice tone="danger" message={endDescription} /> : null}
      <Card>
        <OrderLines lines={order.lines} />
        {order.note ? <Notice icon="create" message={order.note} /> : null}
        <Divider />
        <OrderTotals order={order} />
      </Card>
      {order.status === "delivered" && (
        <Card variant="filled">
          <ValueRow
            isTotal
            label={t("vendor.order.youReceived")}
            value={formatRupees(order.vendorAmount)}
          />
        </Card>
      )}
      <Card>
        <ValueRow
          label={t("vendor.order.customer")}
          value={order.customer.name || t("common.deletedUser")}
        />
        {deliverer && (
          <ValueRow
            label={t("vendor.order.deliverer")}
            value={deliverer.name || t("common.deletedUser")}
          />
        )}
        {TIMESTAMP_FIELDS.map((field) => {
          const timestamp = order[field];
          return timestamp ? (
            <ValueRow
              key={field}
              label={t(`vendor.order.times.${field}`)}
              value={formatTime(timestamp)}
            />
          ) : null;
        })}
      </Card>
    </>
  );
}
