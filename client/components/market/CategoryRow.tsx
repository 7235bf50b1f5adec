import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { HorizontalScroll } from "@/components/ui/HorizontalScroll";
import { Illustration } from "@/components/ui/Illustration";
import { Column } from "@/components/ui/Layout";
import type { IllustrationName } from "@/constants/illustrations";
import { CATEGORIES_BY_TYPE, CATEGORY_ILLUSTRATIONS } from "@/constants/listings";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import type { ListingFilters } from "@/lib/listingFilters";

interface CategoryRowProps {
  filters: ListingFilters;
  onChange: (filters: ListingFilters) => void;
}

export function CategoryRow({ filters, onChange }: CategoryRowProps): ReactElement {
  const { t } = useTranslation();
  const isService = filters.type === "service";
  // The row remounts with the results, so the selected category comes first to stay in view.
  const otherCategories = CATEGORIES_BY_TYPE[filters.type ?? "item"].filter(
    (category) => category !== filters.category,
  );
  const categories = filters.category ? [filters.category, ...otherCategories] : otherCategories;

  return (
    <HorizontalScroll>
      <CategoryTile
        label={t("market.filters.types.service")}
        illustration="wrench"
        isSelected={isService}
        onPress={() => onChange({ ...filters, type: isService ? null : "service", category: null })}
      />
      {categories.map((category) => (
        <CategoryTile
          key={category}
          label={t(`market.categories.${category}`)}
          illustration={CATEGORY_ILLUSTRATIONS[category]}
          isSelected={category === filters.category}
          onPress={() =>
            onChange({ ...filters, category: category === filters.category ? null : category })
          }
        />
      ))}
    </HorizontalScroll>
  );
}

interface CategoryTileProps {
  label: string;
  illustration: IllustrationName;
  isSelected: boolean;
  onPress: () => void;
}

function CategoryTile({
  label,
  illustration,
  isSelected,
  onPress,
}: CategoryTileProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable aria-selected={isSelected} onPress={onPress} style={styles.tile}>
      <Column align="center" justify="center" style={[styles.frame, isSelected && styles.selected]}>
        <Illustration name={illustration} size={36} />
      </Column>
      <AppText
        variant={isSelected ? "captionLabel" : "caption"}
        color={isSelected ? "primaryText" : "text"}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { minWidth: 66, paddingHorizontal: 2, alignItems: "center", gap: spacing.xs },
  frame: { width: 60, height: 56, borderRadius: radii.photo, backgroundColor: colors.surface },
  selected: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
