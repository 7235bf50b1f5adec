import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { JobChatButton } from "@/components/chat/JobChatButton";
import { OrderLines } from "@/components/food/OrderLines";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Circle } from "@/components/ui/Circle";
import { IconButton } from "@/components/ui/IconButton";
import { Illustration } from "@/components/ui/Illustration";
import { Column, Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { SheetHeading } from "@/components/ui/sheets/SheetHeading";
import { useFormatter } from "@/hooks/useFormatter";
import { useLinks } from "@/hooks/useLinks";
import type { DriverJob } from "@/lib/driverJob";
import { openSheet } from "@/stores/sheet";

export function CustomerRow({ job }: { job: DriverJob }): ReactElement {
  const { t } = useTranslation();
  const { formatRupees } = useFormatter();
  const { name, photoUrl, phone } = job.customer;
  return (
    <Row gap="sm">
      <Avatar name={name} photoUrl={photoUrl} />
      <RowText
        title={name}
        subtitle={t("driver.job.paysCash", { amount: formatRupees(job.cashToCollect) })}
      />
      <JobChatButton variant="icon" subject={{ type: job.order ? "order" : "ride", id: job.id }} />
      {phone ? <CallButton label={t("driver.job.callCustomer")} phone={phone} /> : null}
    </Row>
  );
}

export function OrderRow({ order }: { order: NonNullable<DriverJob["order"]> }): ReactElement {
  const { t } = useTranslation();
  const title = t("driver.job.orderNumber", { number: order.number });
  const itemCount = order.lines.reduce((count, line) => count + line.qty, 0);

  function showItems(): void {
    void openSheet((close) => (
      <>
        <SheetHeading title={title} message={order.restaurant.name} />
        <OrderLines lines={order.lines} />
        {order.note ? <Notice tone="neutral" message={order.note} /> : null}
        <Button variant="outline" label={t("common.actions.done")} onPress={close} />
      </>
    ));
  }

  return (
    <Row gap="sm">
      <Circle size={48} color="foodTint">
        <Illustration name="food" size={30} />
      </Circle>
      <RowText title={title} subtitle={t("driver.job.itemCount", { count: itemCount })} />
      <IconButton
        variant="tinted"
        icon="receipt"
        label={t("driver.job.showItems")}
        onPress={showItems}
      />
      <CallButton label={t("driver.job.callRestaurant")} phone={order.restaurant.phone} />
    </Row>
  );
}

function RowText({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <Column flex>
      <AppText variant="label" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {subtitle}
      </AppText>
    </Column>
  );
}

function CallButton({ label, phone }: { label: string; phone: string }): ReactElement {
  const { openDialer } = useLinks();
  return (
    <IconButton variant="tinted" icon="call" label={label} onPress={() => openDialer(phone)} />
  );
}
