import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { OrderPublic } from "@/api/generated";
import { JobChatButton } from "@/components/chat/JobChatButton";
import { CallButton } from "@/components/jobs/CallButton";
import { DriverCard } from "@/components/jobs/DriverCard";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Layout";
import { Photo } from "@/components/ui/Photo";
import { radii } from "@/constants/theme";

export function RestaurantContact({ order }: { order: OrderPublic }): ReactElement {
  const { t } = useTranslation();
  const { name, photoUrl, phone, location } = order.restaurant;
  const isDelivering = order.isVendorDelivery && order.endedAt === null;
  return (
    <Row>
      <Photo url={photoUrl} placeholder="food" style={styles.photo} />
      <Column flex>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {isDelivering ? t("food.tracking.vendorDelivers") : location.label}
        </AppText>
      </Column>
      <Row gap="sm">
        <CallButton label={t("food.tracking.callRestaurant")} phone={phone} />
        {isDelivering && <JobChatButton subject={{ type: "order", id: order.id }} variant="icon" />}
      </Row>
    </Row>
  );
}

export function CourierContact({ order }: { order: OrderPublic }): ReactElement | null {
  const { t } = useTranslation();
  if (!order.courier) return null;
  return (
    <DriverCard
      driver={order.courier}
      trailing={
        <Row gap="sm">
          <CallButton label={t("food.tracking.callCourier")} phone={order.courier.phone} />
          <JobChatButton subject={{ type: "order", id: order.id }} variant="icon" />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ photo: { width: 48, height: 48, borderRadius: radii.field } });
