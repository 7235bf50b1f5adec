import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { RestaurantCardPublic } from "@/api/generated";
import { DetailLine } from "@/components/food/DetailLine";
import { OpenBadge } from "@/components/food/OpenBadge";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Row } from "@/components/ui/Layout";
import { Photo } from "@/components/ui/Photo";
import { spacing } from "@/constants/theme";
import { useDeliveryTerms } from "@/hooks/food/useDeliveryTerms";
import { useFormatter } from "@/hooks/useFormatter";

interface RestaurantCardProps {
  restaurant: RestaurantCardPublic;
}

export const RestaurantCard = memo(function RestaurantCard({
  restaurant,
}: RestaurantCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatter();
  const { formatDeliveryTerms } = useDeliveryTerms();
  return (
    <AppPressable
      onPress={() => navigation.navigate("Menu", { restaurantId: restaurant.id })}
      style={styles.card}
    >
      <Photo
        url={restaurant.photoUrl}
        placeholder="food"
        style={[styles.photo, !restaurant.isOpen && styles.closedPhoto]}
      />
      <View>
        <Row align="baseline">
          <AppText variant="label" flex>
            {restaurant.name}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {formatDistance(restaurant.distanceKm)}
          </AppText>
        </Row>
        <DetailLine icon="bicycle" text={formatDeliveryTerms(restaurant)} />
        {restaurant.matchedDish !== null && (
          <DetailLine icon="restaurant" color="primaryText" text={restaurant.matchedDish} />
        )}
      </View>
      <Row gap="sm" style={styles.badges}>
        <OpenBadge isOpen={restaurant.isOpen} />
        {!restaurant.isInRange && <Badge tone="warning" label={t("food.restaurants.tooFar")} />}
      </Row>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.lg },
  photo: { aspectRatio: 2.5 },
  closedPhoto: { opacity: 0.45 },
  badges: { position: "absolute", top: spacing.md, start: spacing.md },
});
