import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListingGrid } from "@/components/market/ListingGrid";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useOwnListings } from "@/hooks/market/useListingQueries";

export function MyListingsScreen(): ReactElement {
  const { t } = useTranslation();
  const listings = useOwnListings();
  return (
    <Screen header={<StackHeader title={t("market.mine.title")} />}>
      <ListingGrid
        query={listings}
        emptyState={{
          illustration: "parcel",
          title: t("market.mine.emptyTitle"),
          message: t("market.mine.emptyMessage"),
        }}
      />
    </Screen>
  );
}
