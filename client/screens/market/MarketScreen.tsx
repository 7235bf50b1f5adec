import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CategoryRow } from "@/components/market/CategoryRow";
import { FilterForm } from "@/components/market/FilterForm";
import { ListingGrid } from "@/components/market/ListingGrid";
import { BrowsePlaceButton } from "@/components/places/BrowsePlaceButton";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { SearchField } from "@/components/ui/SearchField";
import { spacing } from "@/constants/theme";
import { useListingFeed } from "@/hooks/market/useListingQueries";
import { useBrowsePlaceRefresh } from "@/hooks/places/useBrowseLocation";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { countFilters, EMPTY_FILTERS, type ListingFilters } from "@/lib/listingFilters";
import { openSheet } from "@/stores/sheet";

export function MarketScreen(): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState("");
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const searchText = useDebouncedValue(typedText.trim());
  const feed = useListingFeed(searchText, filters);
  const filterCount = countFilters(filters);
  useBrowsePlaceRefresh({ mayAskPermission: true });

  async function editFilters(): Promise<void> {
    const newFilters = await openSheet<ListingFilters>((close) => (
      <FilterForm filters={filters} onApply={close} />
    ));
    if (newFilters) setFilters(newFilters);
  }

  function clearSearch(): void {
    setTypedText("");
    setFilters(EMPTY_FILTERS);
  }

  const noResultsState = {
    illustration: "search",
    title: t("market.noResults.title"),
    message: t("market.noResults.message"),
    action: { label: t("market.noResults.clear"), onPress: clearSearch },
  } as const;
  const emptyState = {
    illustration: "shoppingBags",
    title: t("market.empty.title"),
    message: t("market.empty.message"),
  } as const;
  const filterButton = (
    <IconButton
      icon="options-outline"
      label={t("market.filters.title")}
      badgeCount={filterCount}
      onPress={editFilters}
    />
  );

  return (
    <Screen header={<StackHeader title={t("home.tiles.market")} action={filterButton} />}>
      <View style={styles.search}>
        <SearchField
          placeholder={t("market.search")}
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
      <ListingGrid
        // Remounting scrolls cached results to the top.
        key={JSON.stringify([searchText, filters])}
        query={feed}
        emptyState={searchText !== "" || filterCount > 0 ? noResultsState : emptyState}
        header={
          <View style={styles.listHeader}>
            <BrowsePlaceButton />
            <CategoryRow filters={filters} onChange={setFilters} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  listHeader: { marginTop: -spacing.sm, paddingBottom: spacing.md },
});
