import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { RestaurantPublic } from "@/api/generated";
import { DetailLine } from "@/components/food/DetailLine";
import { OpenBadge } from "@/components/food/OpenBadge";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Photo } from "@/components/ui/Photo";
import { radii, spacing } from "@/constants/theme";
import { useDeliveryTerms } from "@/hooks/food/useDeliveryTerms";
import { useIsSavingData } from "@/hooks/useConnection";
import { useFormatter } from "@/hooks/useFormatter";
import { createThemedStyles } from "@/hooks/useTheme";

export function MenuHeader({ restaurant }: { restaurant: RestaurantPublic }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance, joinParts } = useFormatter();
  const { formatDeliveryTerms } = useDeliveryTerms();
  const coverUrl = useIsSavingData() ? null : restaurant.photoUrl;
  const distance = restaurant.distanceKm !== null && formatDistance(restaurant.distanceKm);
  const radius = formatDistance(restaurant.deliveryRadiusKm);

  return (
    <View>
      <Photo url={coverUrl} placeholder="food" style={styles.cover} />
      <Column gap="sm" style={styles.panel}>
        <OfflineBanner />
        <Row>
          <AppText role="heading" variant="title" flex>
            {restaurant.name}
          </AppText>
          <OpenBadge isOpen={restaurant.isOpen} />
        </Row>
        <Column gap="xs">
          <DetailLine icon="location-outline" text={joinParts(restaurant.locality, distance)} />
          <DetailLine icon="bicycle" text={formatDeliveryTerms(restaurant)} />
        </Column>
        {!restaurant.isOpen && <Notice icon="time" message={t("food.menu.closed")} />}
        {restaurant.isOpen && restaurant.isInRange === false && (
          <Notice icon="location" message={t("food.menu.outOfRange", { radius })} />
        )}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { aspectRatio: 1.9, borderRadius: 0 },
  panel: {
    marginTop: -radii.card,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
    backgroundColor: colors.background,
  },
}));
