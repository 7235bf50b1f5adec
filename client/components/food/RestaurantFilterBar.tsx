import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BrowsePlaceButton } from "@/components/places/BrowsePlaceButton";
import { Chip } from "@/components/ui/Chip";
import { HorizontalScroll } from "@/components/ui/HorizontalScroll";
import { Column } from "@/components/ui/Layout";
import { SearchField } from "@/components/ui/SearchField";
import { spacing } from "@/constants/theme";
import type { RestaurantFilters } from "@/hooks/food/useRestaurants";

const SORT_ORDERS = ["nearest", "lowest_fee"] as const;

interface RestaurantFilterBarProps {
  filters: RestaurantFilters;
  onChange: (filters: RestaurantFilters) => void;
}

export function RestaurantFilterBar({ filters, onChange }: RestaurantFilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column style={styles.bar}>
      <BrowsePlaceButton />
      <Column gap="sm">
        <SearchField
          placeholder={t("food.restaurants.search")}
          value={filters.q}
          onChangeText={(q) => onChange({ ...filters, q })}
        />
        <HorizontalScroll>
          {SORT_ORDERS.map((sort) => (
            <Chip
              key={sort}
              label={t(`food.restaurants.sort.${sort}`)}
              isSelected={filters.sort === sort}
              onPress={() => onChange({ ...filters, sort })}
            />
          ))}
          <Chip
            icon={filters.openOnly ? "checkmark" : "time-outline"}
            label={t("food.restaurants.openNow")}
            isSelected={filters.openOnly}
            onPress={() => onChange({ ...filters, openOnly: !filters.openOnly })}
          />
        </HorizontalScroll>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
