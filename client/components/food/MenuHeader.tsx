import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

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
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

const MIN_COVER_HEIGHT = 112;
const MAX_COVER_HEIGHT = 196;
/** The height of the details, the chips, two dishes and the cart bar. */
const RESERVED_HEIGHT = 560;

export function MenuHeader({ restaurant }: { restaurant: RestaurantPublic }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance, joinParts } = useFormatter();
  const { formatDeliveryTerms } = useDeliveryTerms();
  const { colors } = useTheme();
  const statusBarHeight = useSafeAreaInsets().top;
  const availableHeight = useWindowDimensions().height - statusBarHeight - RESERVED_HEIGHT;
  const coverHeight = Math.min(Math.max(availableHeight, MIN_COVER_HEIGHT), MAX_COVER_HEIGHT);
  const coverUrl = useIsSavingData() ? restaurant.thumbnailUrl : restaurant.photoUrl;
  const distance = restaurant.distanceKm !== null && formatDistance(restaurant.distanceKm);
  const radius = formatDistance(restaurant.deliveryRadiusKm);

  return (
    <View>
      <Photo
        url={coverUrl}
        placeholder="food"
        style={[styles.cover, { height: statusBarHeight + coverHeight }]}
      >
        <LinearGradient
          colors={[colors.scrim, "transparent"]}
          style={[styles.statusBarScrim, { height: 2 * statusBarHeight }]}
        />
      </Photo>
      <Column gap="xs" style={styles.panel}>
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
  cover: { paddingBottom: radii.card, borderRadius: 0 },
  statusBarScrim: { position: "absolute", top: 0, width: "100%" },
  panel: {
    marginTop: -radii.card,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
    backgroundColor: colors.background,
  },
}));
