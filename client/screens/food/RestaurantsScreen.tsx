import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CartButton } from "@/components/food/CartButton";
import { RestaurantCard } from "@/components/food/RestaurantCard";
import { RestaurantFilterBar } from "@/components/food/RestaurantFilterBar";
import { Column } from "@/components/ui/Layout";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { DEFAULT_FILTERS, useRestaurants } from "@/hooks/food/useRestaurants";
import { useBrowsePlacePicker, useBrowsePlaceRefresh } from "@/hooks/places/useBrowseLocation";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

const SKELETON_CARD_COUNT = 3;

export function RestaurantsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const searchText = useDebouncedValue(filters.q.trim());
  const query = useRestaurants({ ...filters, q: searchText });
  const pickBrowsePlace = useBrowsePlacePicker();
  useBrowsePlaceRefresh({ mayAskPermission: true });

  const emptyState =
    searchText || filters.openOnly ? (
      <StateView
        illustration="search"
        title={t("food.restaurants.noResultsTitle")}
        message={t(`food.restaurants.${searchText ? "noResultsMessage" : "allClosedMessage"}`)}
        action={{
          label: t("food.restaurants.showAll"),
          onPress: () => setFilters(DEFAULT_FILTERS),
        }}
      />
    ) : (
      <StateView
        illustration="food"
        title={t("food.restaurants.emptyTitle")}
        message={t("food.restaurants.emptyMessage")}
        action={{ label: t("places.chooseArea"), onPress: pickBrowsePlace }}
      />
    );

  return (
    <Screen header={<StackHeader title={t("home.tiles.food")} action={<CartButton />} />}>
      <RestaurantFilterBar filters={filters} onChange={setFilters} />
      <PagedList
        // Other results start at the top.
        key={`${searchText} ${filters.sort} ${filters.openOnly}`}
        query={query}
        skeleton={<RestaurantsSkeleton />}
        emptyState={emptyState}
        renderItem={({ item }) => <RestaurantCard restaurant={item} />}
      />
    </Screen>
  );
}

function RestaurantsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock height={140} radius="photo" />
          <SkeletonBlock height={16} width="50%" />
          <SkeletonBlock height={12} width="70%" />
        </Column>
      ))}
    </Skeleton>
  );
}
