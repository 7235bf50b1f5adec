import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { OwnRestaurantPublic } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Layout";
import { Photo } from "@/components/ui/Photo";
import { ValueRow } from "@/components/ui/ValueRow";
import { useFormatter } from "@/hooks/useFormatter";
import { formatPhone } from "@/lib/format";

export function RestaurantSummaryCard({
  restaurant,
}: {
  restaurant: OwnRestaurantPublic;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDistance, formatRupees } = useFormatter();
  return (
    <Card>
      <Row>
        <Photo url={restaurant.photoUrl} placeholder="food" style={styles.photo} />
        <Column flex>
          <AppText variant="label">{restaurant.name}</AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {restaurant.location.label}
          </AppText>
        </Column>
        <IconButton
          variant="tinted"
          icon="create-outline"
          label={t("vendor.restaurant.edit")}
          onPress={() => navigate("EditRestaurant", { restaurant })}
        />
      </Row>
      <Divider />
      <Column gap="sm">
        <ValueRow
          label={t("vendor.restaurant.deliveryFee")}
          value={formatRupees(restaurant.deliveryFee)}
        />
        <ValueRow
          label={t("vendor.restaurant.minOrder")}
          value={formatRupees(restaurant.minOrder)}
        />
        <ValueRow
          label={t("vendor.restaurant.radius")}
          value={formatDistance(restaurant.deliveryRadiusKm)}
        />
        <ValueRow label={t("vendor.restaurant.phone")} value={formatPhone(restaurant.phone)} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 64, height: 64 } });
