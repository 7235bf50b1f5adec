import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CAROUSEL_ITEM_COUNT, HomeCarousel } from "@/components/home/HomeCarousel";
import { useDeliveryTerms } from "@/hooks/food/useDeliveryTerms";
import { DEFAULT_FILTERS, useRestaurants } from "@/hooks/food/useRestaurants";

export function OpenRestaurantsCarousel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDeliveryFee } = useDeliveryTerms();
  // Sharing the full list's query lets that screen open at once, and offline.
  const query = useRestaurants(DEFAULT_FILTERS);
  const restaurants = query.data?.pages[0]?.items
    .filter((restaurant) => restaurant.isOpen && restaurant.isInRange)
    .slice(0, CAROUSEL_ITEM_COUNT);

  return (
    <HomeCarousel
      title={t("food.restaurants.openNearYou")}
      isLoading={query.isLoading}
      onSeeAll={() => navigation.navigate("Restaurants")}
      items={restaurants?.map((restaurant) => ({
        id: restaurant.id,
        title: restaurant.name,
        subtitle: formatDeliveryFee(restaurant),
        photoUrl: restaurant.photoUrl,
        placeholder: "food",
        onPress: () => navigation.navigate("Menu", { restaurantId: restaurant.id }),
      }))}
    />
  );
}
