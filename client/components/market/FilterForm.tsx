import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CategoryField } from "@/components/market/CategoryField";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SheetHeading } from "@/components/ui/sheets/SheetHeading";
import { FormTextField } from "@/components/ui/TextField";
import { validatePriceRange } from "@/hooks/market/useListingQueries";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { EMPTY_FILTERS, type ListingFilters, restrictCategory } from "@/lib/listingFilters";

const TYPE_OPTIONS = ["all", "item", "service"] as const;
const PRICE_FIELDS = ["minPrice", "maxPrice"] as const;

interface FilterFormProps {
  filters: ListingFilters;
  onApply: (filters: ListingFilters) => void;
}

export function FilterForm({ filters, onApply }: FilterFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: filters });
  const [type, category] = useWatch({ control: form.control, name: ["type", "category"] });

  const submitForm = useFormSubmit(form, async (values) => {
    await validatePriceRange(values);
    onApply(values);
  });

  function changeType(option: (typeof TYPE_OPTIONS)[number]): void {
    const newType = option === "all" ? null : option;
    form.setValue("type", newType);
    form.setValue("category", restrictCategory(category, newType));
  }

  return (
    <>
      <Row justify="space-between">
        <SheetHeading title={t("market.filters.title")} />
        <Button
          variant="link"
          size="compact"
          label={t("market.filters.reset")}
          onPress={() => onApply(EMPTY_FILTERS)}
        />
      </Row>
      <SegmentedControl
        options={TYPE_OPTIONS.map((value) => ({
          value,
          label: t(`market.filters.types.${value}`),
        }))}
        value={type ?? "all"}
        onChange={changeType}
      />
      <Row align="flex-start">
        {PRICE_FIELDS.map((name) => (
          <Column key={name} flex>
            <FormTextField
              control={form.control}
              name={name}
              inputMode="numeric"
              label={t(`market.filters.${name}`)}
              placeholder={t("market.filters.anyPrice")}
            />
          </Column>
        ))}
      </Row>
      <CategoryField
        type={type}
        value={category}
        onChange={(value) => form.setValue("category", value)}
      />
      <Button
        label={t("market.filters.apply")}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
