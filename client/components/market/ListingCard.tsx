import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ListingSummaryPublic } from "@/api/generated";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Photo } from "@/components/ui/Photo";
import { CATEGORY_ILLUSTRATIONS } from "@/constants/listings";
import { spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { formatListingLocation, formatListingPrice } from "@/lib/listings";

export function ListingCard({ listing }: { listing: ListingSummaryPublic }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  return (
    <AppPressable onPress={() => navigation.navigate("Listing", { listingId: listing.id })}>
      <Photo
        url={listing.thumbnailUrl}
        placeholder={CATEGORY_ILLUSTRATIONS[listing.category]}
        style={styles.photo}
      >
        <View style={styles.badge}>
          {listing.status === "sold" && <Badge tone="overlay" label={t("market.sold")} />}
          {listing.type === "service" && <Badge tone="overlay" label={t("market.types.service")} />}
        </View>
      </Photo>
      <AppText variant="label">{formatListingPrice(t, formatter, listing.price)}</AppText>
      {listing.priceNote ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {listing.priceNote}
        </AppText>
      ) : null}
      <AppText variant="small" numberOfLines={1}>
        {listing.title}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {formatListingLocation(t, formatter, listing)}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.15, marginBottom: spacing.xs },
  badge: { position: "absolute", top: spacing.sm, start: spacing.sm },
});
