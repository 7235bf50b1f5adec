import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OrderPublic } from "@/api/generated";
import { CourierContact, RestaurantContact } from "@/components/food/OrderContacts";
import { OrderLines } from "@/components/food/OrderLines";
import { OrderTotals } from "@/components/food/OrderTotals";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";

export function OrderDetails({ order }: { order: OrderPublic }): ReactElement {
  const { t } = useTranslation();
  const { address, note } = order;

  function describePayment(): string {
    if (order.endedAt === null) return t("food.checkout.cash");
    return t(order.status === "delivered" ? "food.receipt.paid" : "food.receipt.nothingToPay");
  }

  return (
    <>
      <Card>
        <RestaurantContact order={order} />
        <Divider />
        <OrderLines lines={order.lines} />
        <Divider />
        <OrderTotals order={order} />
      </Card>
      <RowGroup>
        <ListRow icon="cash" title={describePayment()} />
        {address && <ListRow icon="location" title={address.label} subtitle={address.note} />}
        {note !== "" && <ListRow icon="create" title={t("food.checkout.note")} subtitle={note} />}
      </RowGroup>
      {order.courier && (
        <Card>
          <CourierContact order={order} />
        </Card>
      )}
    </>
  );
}
