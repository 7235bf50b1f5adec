import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingCategory, ListingType } from "@/api/generated";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { Row } from "@/components/ui/Layout";
import { listCategories } from "@/lib/listingFilters";

interface CategoryFieldProps {
  type: ListingType | null;
  value: ListingCategory | null;
  onChange: (category: ListingCategory | null) => void;
  error?: string;
}

export function CategoryField({ type, value, onChange, error }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t("market.form.category")} error={error}>
      <Row wrap gap="xs">
        {listCategories(type).map((category) => (
          <Chip
            key={category}
            label={t(`market.categories.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category === value ? null : category)}
          />
        ))}
      </Row>
    </Field>
  );
}
