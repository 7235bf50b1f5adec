import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ApplicationList } from "@/components/admin/ApplicationList";
import { Thumbnail } from "@/components/admin/Thumbnail";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useAdminRestaurants } from "@/hooks/admin/useReviewQueries";
import { useFormatter } from "@/hooks/useFormatter";
import type { ApplicationStatus } from "@/lib/backOffice";
import type { ScreenProps } from "@/navigation/types";

export function AdminRestaurantsScreen({
  navigation,
}: ScreenProps<"AdminRestaurants">): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime, joinParts } = useFormatter();
  const [status, setStatus] = useState<ApplicationStatus>("pending");
  const restaurants = useAdminRestaurants(status);
  return (
    <Screen header={<StackHeader title={t("admin.restaurants.title")} />}>
      <ApplicationList
        query={restaurants}
        status={status}
        onStatusChange={setStatus}
        renderRow={(restaurant) => (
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
      />
    </Screen>
  );
}
