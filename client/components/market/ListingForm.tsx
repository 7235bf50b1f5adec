import type { ReactElement } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ListingType, ListingUpdate } from "@/api/generated";
import { ListingFields } from "@/components/market/ListingFields";
import { ListingPhotosField } from "@/components/market/ListingPhotosField";
import { Button } from "@/components/ui/Button";
import { FormErrorSummary } from "@/components/ui/FormErrorSummary";
import { Column } from "@/components/ui/Layout";
import { ScrollScreen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useListingPhotos } from "@/hooks/market/useListingPhotos";
import { useIsOnline } from "@/hooks/useConnection";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { restrictCategory } from "@/lib/listingFilters";
import { buildListingBody, type ListingFormValues } from "@/lib/listingForm";

const LISTING_TYPES: ListingType[] = ["item", "service"];

interface ListingFormProps {
  form: UseFormReturn<ListingFormValues>;
  header: ReactElement;
  submitLabel: string;
  offlineMessage: string;
  onSubmit: (body: ListingUpdate) => Promise<void>;
}

export function ListingForm({
  form,
  header,
  submitLabel,
  offlineMessage,
  onSubmit,
}: ListingFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const listingPhotos = useListingPhotos(form);
  const { field: typeField } = useController({ control: form.control, name: "type" });
  const { errors, isSubmitting } = form.formState;

  // The values are read after the uploads, which add the photo ids to them.
  const submitForm = useFormSubmit(form, () =>
    listingPhotos.saveAfterUploads(() => onSubmit(buildListingBody(form.getValues()))),
  );

  function changeType(type: ListingType): void {
    typeField.onChange(type);
    form.setValue("category", restrictCategory(form.getValues("category"), type));
    form.clearErrors("photos");
  }

  const footer = (
    <>
      <FormErrorSummary errors={errors} />
      <Button
        label={submitLabel}
        disabled={!isOnline}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer} offlineMessage={offlineMessage}>
      <Column gap="lg" style={isSubmitting && styles.disabled}>
        <SegmentedControl
          options={LISTING_TYPES.map((value) => ({ value, label: t(`market.types.${value}`) }))}
          value={typeField.value}
          onChange={changeType}
        />
        <ListingPhotosField {...listingPhotos} />
        <ListingFields control={form.control} />
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ disabled: { pointerEvents: "none" } });
