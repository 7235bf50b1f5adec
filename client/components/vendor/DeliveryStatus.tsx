import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OrderPublic, Place } from "@/api/generated";
import { JobChatButton } from "@/components/chat/JobChatButton";
import { CallButton } from "@/components/jobs/CallButton";
import { DriverCard } from "@/components/jobs/DriverCard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Divider";
import { Column, Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/hooks/useFormatter";
import { useLinks } from "@/hooks/useLinks";
import { useSecondsUntil } from "@/hooks/useServerClock";

/** Who delivers an order: the restaurant, a courier, or nobody yet. */
export function DeliveryStatus({ order }: { order: OrderPublic }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRupees } = useFormatter();
  const { address, courier, courierSearchAt } = order;

  if (order.isVendorDelivery) return address && <DeliveryAddress order={order} address={address} />;
  if (!courier) {
    return courierSearchAt ? (
      <CourierSearchNotice searchAt={courierSearchAt} expiresAt={order.expiresAt} />
    ) : null;
  }
  return (
    <>
      <Divider />
      <DriverCard driver={courier} />
      <Row>
        <AppText variant="small" color="textSecondary" flex>
          {order.status === "on_the_way"
            ? t("vendor.courier.delivering")
            : t("vendor.courier.coming", { amount: formatRupees(order.vendorAmount) })}
        </AppText>
        <CallButton label={t("vendor.courier.call")} phone={courier.phone} />
      </Row>
    </>
  );
}

function DeliveryAddress({ order, address }: { order: OrderPublic; address: Place }): ReactElement {
  const { t } = useTranslation();
  const { openDirections } = useLinks();
  return (
    <Column>
      <AppText variant="smallLabel" color="primaryText">
        {t("vendor.order.youDeliver")}
      </AppText>
      <ListRow icon="location" title={address.label} subtitle={address.note} />
      {order.status !== "placed" && (
        <Row gap="sm">
          <Button
            flex
            variant="secondary"
            size="compact"
            icon="navigate"
            label={t("vendor.order.navigate")}
            onPress={() => openDirections(address)}
          />
          <JobChatButton variant="icon" subject={{ type: "order", id: order.id }} />
          <CallButton label={t("vendor.order.callCustomer")} phone={order.customer.phone} />
        </Row>
      )}
    </Column>
  );
}

interface CourierSearchNoticeProps {
  searchAt: string;
  expiresAt: string | null;
}

function CourierSearchNotice({ searchAt, expiresAt }: CourierSearchNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const isSearching = useSecondsUntil(searchAt) === 0;

  function getMessage(): string {
    if (expiresAt) return t("vendor.courier.deadline", { time: formatTime(expiresAt) });
    if (isSearching) return t("vendor.courier.searching");
    return t("vendor.courier.scheduled", { time: formatTime(searchAt) });
  }

  return <Notice tone="neutral" icon="bicycle" message={getMessage()} />;
}
