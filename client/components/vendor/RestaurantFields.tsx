import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PhotoField } from "@/components/photos/PhotoField";
import { Field } from "@/components/ui/Field";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { FormTextField } from "@/components/ui/TextField";
import { OptionChips } from "@/components/vendor/OptionChips";
import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { usePlacePicker } from "@/hooks/places/usePlacePicker";
import { useFormatter } from "@/hooks/useFormatter";
import type { RestaurantFormValues } from "@/lib/restaurantForm";

const RADIUS_OPTIONS_KM = [2, 3, 5, 7, 10, 15, 20, 30];

interface ControlProps {
  control: Control<RestaurantFormValues>;
}

interface RestaurantFieldsProps extends ControlProps {
  photoUrl: string | null | undefined;
}

export function RestaurantFields({ control, photoUrl }: RestaurantFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RestaurantPhotoField control={control} photoUrl={photoUrl} />
      <FormTextField
        control={control}
        name="name"
        isRequired
        label={t("vendor.restaurant.name")}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        isRequired
        isLeftToRight
        inputMode="tel"
        label={t("vendor.restaurant.phone")}
        hint={t("vendor.restaurant.phoneHint")}
      />
      <LocationField control={control} />
      <FormTextField
        control={control}
        name="landmark"
        maxLength={MAX_NOTE_LENGTH}
        label={t("places.landmark")}
        placeholder={t("places.landmarkPlaceholder")}
      />
      {(["deliveryFee", "minOrder"] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          isRequired
          inputMode="numeric"
          label={t(`vendor.restaurant.${name}`)}
          placeholder={t("vendor.amountPlaceholder")}
          hint={t(`vendor.restaurant.${name}Hint`)}
        />
      ))}
      <RadiusField control={control} />
    </>
  );
}

function RestaurantPhotoField({ control, photoUrl }: RestaurantFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: "photoId",
    rules: { required: t("vendor.restaurant.photoRequired") },
  });
  return (
    <Field
      label={t("vendor.restaurant.photo")}
      hint={t("vendor.restaurant.photoHint")}
      error={fieldState.error?.message}
    >
      <PhotoField
        purpose="restaurant"
        label={t("photos.add")}
        photoUrl={photoUrl}
        onUploaded={(photo) => field.onChange(photo.id)}
      />
    </Field>
  );
}

function LocationField({ control }: ControlProps): ReactElement {
  const { t } = useTranslation();
  const pickPlace = usePlacePicker();
  const { field, fieldState } = useController({
    control,
    name: "location",
    rules: { required: t("common.errors.required") },
  });

  async function changeLocation(): Promise<void> {
    const place = await pickPlace({
      titleKey: "vendor.restaurant.address",
      origin: field.value ?? undefined,
    });
    if (place) field.onChange(place);
  }

  return (
    <Field label={t("vendor.restaurant.address")} error={fieldState.error?.message}>
      <RowGroup>
        <ListRow
          icon="location"
          title={field.value?.label ?? t("vendor.restaurant.chooseAddress")}
          onPress={changeLocation}
        />
      </RowGroup>
    </Field>
  );
}

function RadiusField({ control }: ControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { field } = useController({ control, name: "deliveryRadiusKm" });
  // The API accepts any whole radius, so the saved one may not be among the options.
  const options = [...new Set([...RADIUS_OPTIONS_KM, field.value])].sort(
    (first, second) => first - second,
  );
  return (
    <Field label={t("vendor.restaurant.radius")} hint={t("vendor.restaurant.radiusHint")}>
      <OptionChips
        options={options}
        value={field.value}
        onChange={field.onChange}
        formatLabel={formatDistance}
      />
    </Field>
  );
}
