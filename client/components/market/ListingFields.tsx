import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CategoryField } from "@/components/market/CategoryField";
import { Field } from "@/components/ui/Field";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { FormTextField } from "@/components/ui/TextField";
import { usePlacePicker } from "@/hooks/places/usePlacePicker";
import type { ListingFormValues } from "@/lib/listingForm";

interface ListingFieldsProps {
  control: Control<ListingFormValues>;
}

export function ListingFields({ control }: ListingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const pickPlace = usePlacePicker();
  const type = useWatch({ control, name: "type" });
  const category = useController({
    control,
    name: "category",
    rules: { required: t("market.form.categoryRequired") },
  });
  const location = useController({
    control,
    name: "location",
    rules: { required: t("common.errors.required") },
  });

  async function changeLocation(): Promise<void> {
    const origin = location.field.value ?? undefined;
    const place = await pickPlace({ titleKey: "market.form.location", origin });
    if (place) location.field.onChange(place);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        isRequired
        label={t("market.form.title")}
        placeholder={t(`market.form.titlePlaceholder.${type}`)}
      />
      <FormTextField
        control={control}
        name="price"
        inputMode="numeric"
        label={t("market.form.price")}
        hint={t("market.form.priceHint")}
      />
      {type === "service" && (
        <>
          <FormTextField
            control={control}
            name="priceNote"
            label={t("market.form.priceNote")}
            placeholder={t("market.form.priceNotePlaceholder")}
          />
          <FormTextField
            control={control}
            name="serviceArea"
            label={t("market.form.serviceArea")}
          />
        </>
      )}
      <CategoryField
        type={type}
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="description"
        multiline
        label={t("market.form.description")}
        placeholder={t(`market.form.descriptionPlaceholder.${type}`)}
      />
      <Field
        label={t("market.form.location")}
        hint={t("market.form.locationHint")}
        error={location.fieldState.error?.message}
      >
        <RowGroup>
          <ListRow
            icon="location"
            title={location.field.value?.label ?? t("places.chooseArea")}
            onPress={changeLocation}
          />
        </RowGroup>
      </Field>
    </>
  );
}
