import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ReviewEmptyState, type ReviewStatus, ReviewStatusFilter } from "@/components/admin/Review";
import { Thumbnail } from "@/components/admin/Thumbnail";
import { Divider } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useAdminRestaurants } from "@/hooks/admin/useReviewQueries";
import { useFormatter } from "@/hooks/useFormatter";
import type { ScreenProps } from "@/navigation/types";

export function AdminRestaurantsScreen({
  navigation,
}: ScreenProps<"AdminRestaurants">): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime, joinParts } = useFormatter();
  const [status, setStatus] = useState<ReviewStatus>("pending");
  const restaurants = useAdminRestaurants(status);
  return (
    <Screen header={<StackHeader title={t("admin.restaurants.title")} />}>
      <PagedList
        query={restaurants}
        header={<ReviewStatusFilter value={status} onChange={setStatus} />}
        renderItem={({ item: restaurant }) => (
          <ListRow
            leading={<Thumbnail url={restaurant.thumbnailUrl} placeholder="food" />}
            title={restaurant.name}
            subtitle={joinParts(
              restaurant.location.label,
              restaurant.status === "pending" && formatRelativeTime(restaurant.appliedAt),
            )}
            onPress={() => navigation.navigate("AdminRestaurant", { restaurantId: restaurant.id })}
          />
        )}
        ItemSeparatorComponent={Divider}
        emptyState={<ReviewEmptyState status={status} />}
      />
    </Screen>
  );
}
