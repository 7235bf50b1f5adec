import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CAROUSEL_ITEM_COUNT, HomeCarousel } from "@/components/home/HomeCarousel";
import { CATEGORY_ILLUSTRATIONS } from "@/constants/listings";
import { useListingFeed } from "@/hooks/market/useListingQueries";
import { useFormatter } from "@/hooks/useFormatter";
import { formatListingPrice } from "@/lib/listings";

/** Shares the feed's query, so the feed opens at once and is cached for the current place. */
export function NearbyListingsCarousel(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const feed = useListingFeed();
  const items = feed.data?.pages[0]?.items
    .filter((listing) => listing.type === "item" && listing.status === "active")
    .slice(0, CAROUSEL_ITEM_COUNT)
    .map((listing) => ({
      id: listing.id,
      title: formatListingPrice(t, formatter, listing.price),
      subtitle: listing.title,
      photoUrl: listing.thumbnailUrl,
      placeholder: CATEGORY_ILLUSTRATIONS[listing.category],
      onPress: () => navigation.navigate("Listing", { listingId: listing.id }),
    }));

  return (
    <HomeCarousel
      title={t("market.nearby")}
      items={items}
      isLoading={feed.isLoading}
      onSeeAll={() => navigation.navigate("Market")}
    />
  );
}
