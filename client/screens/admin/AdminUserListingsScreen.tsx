import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardList } from "@/components/admin/CardList";
import { DecisionButton } from "@/components/admin/DecisionButton";
import { Thumbnail } from "@/components/admin/Thumbnail";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { StateView } from "@/components/ui/StateView";
import { useAdminUserListings } from "@/hooks/admin/useUserQueries";
import { useFormatter } from "@/hooks/useFormatter";
import { formatListingPrice } from "@/lib/listings";
import type { ScreenProps } from "@/navigation/types";

export function AdminUserListingsScreen({
  navigation,
  route,
}: ScreenProps<"AdminUserListings">): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const listings = useAdminUserListings(route.params.userId);
  return (
    <Screen
      header={<StackHeader title={t("admin.listings.title")} />}
      offlineMessage={t("admin.offline")}
    >
      <CardList
        query={listings}
        renderCard={({ id, title, price, locality, thumbnailUrl }) => (
          <RowGroup>
            <ListRow
              leading={<Thumbnail url={thumbnailUrl} placeholder="parcel" />}
              title={title}
              subtitle={formatter.joinParts(formatListingPrice(t, formatter, price), locality)}
              onPress={() => navigation.navigate("Listing", { listingId: id })}
            />
            <DecisionButton
              variant="dangerLink"
              size="compact"
              decision="removeListing"
              targetId={id}
            />
          </RowGroup>
        )}
        emptyState={
          <StateView
            illustration="shoppingBags"
            title={t("admin.listings.emptyTitle")}
            message={t("admin.listings.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
