import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorBody } from "@/api/errors";
import { CartBar } from "@/components/food/CartBar";
import { MenuList } from "@/components/food/MenuList";
import { Column, Row } from "@/components/ui/Layout";
import { QueryFallback } from "@/components/ui/QueryView";
import { ScrollScreen, useSafeAreaPadding } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { useMenu, useRestaurant } from "@/hooks/food/useRestaurants";
import type { ScreenProps } from "@/navigation/types";

const SKELETON_ROW_COUNT = 4;

export function MenuScreen({ navigation, route }: ScreenProps<"Menu">): ReactElement {
  const { t } = useTranslation();
  const { restaurantId } = route.params;
  const { paddingBottom } = useSafeAreaPadding();
  const restaurant = useRestaurant(restaurantId);
  const menu = useMenu(restaurantId);

  function refetch(): Promise<unknown> {
    return Promise.all([restaurant.refetch(), menu.refetch()]);
  }

  // The cache still holds the menu of a restaurant that has been suspended.
  if (getErrorBody(restaurant.error)?.code === "not_found") {
    return (
      <ScrollScreen header={<StackHeader />}>
        <StateView
          illustration="food"
          title={t("food.menu.unavailableTitle")}
          message={t("food.endCauses.restaurant_suspended")}
          action={{ label: t("food.cart.browse"), onPress: () => navigation.popTo("Restaurants") }}
        />
      </ScrollScreen>
    );
  }
  if (!restaurant.data || !menu.data) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <QueryFallback
          query={{ error: restaurant.error ?? menu.error, refetch }}
          skeleton={<MenuSkeleton />}
        />
      </ScrollScreen>
    );
  }
  return (
    <Column key={restaurantId} flex style={{ paddingBottom }}>
      <MenuList restaurant={restaurant.data} items={menu.data} onRefresh={refetch} />
      <CartBar restaurantId={restaurantId} />
    </Column>
  );
}

function MenuSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={120} radius="photo" />
      <SkeletonBlock height={24} width="60%" />
      <SkeletonBlock height={36} radius="pill" />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Row key={index}>
          <Column flex gap="sm">
            <SkeletonBlock height={16} width="60%" />
            <SkeletonBlock height={12} width="85%" />
          </Column>
          <SkeletonBlock height={100} width={116} radius="photo" />
        </Row>
      ))}
    </Skeleton>
  );
}
