import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SAVED_PLACE_ICONS } from "@/components/places/placeIcons";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { FormTextField } from "@/components/ui/TextField";
import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { usePlacePicker } from "@/hooks/places/usePlacePicker";
import { useSavePlace } from "@/hooks/places/useSavedPlaces";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { ScreenProps } from "@/navigation/types";

export function SavedPlaceFormScreen({
  navigation,
  route,
}: ScreenProps<"SavedPlaceForm">): ReactElement {
  const { t } = useTranslation();
  const { id, kind, ...initial } = route.params;
  const titleKey = `places.kinds.${kind}` as const;
  const save = useSavePlace(id);
  const pickPlace = usePlacePicker();
  const form = useForm({
    defaultValues: {
      name: initial.name ?? "",
      note: initial.place.note ?? "",
      place: initial.place,
    },
  });
  const { field: placeField } = useController({ control: form.control, name: "place" });
  useDiscardGuard(form);

  const submitForm = useFormSubmit(form, async ({ name, note, place }) => {
    await save.mutateAsync({ kind, name: name || null, place: { ...place, note } });
    navigation.goBack();
  });

  async function changePlace(): Promise<void> {
    const place = await pickPlace({ titleKey, origin: placeField.value });
    if (place) placeField.onChange(place);
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t(titleKey)} />}
      footer={
        <Button
          label={t("common.actions.save")}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <RowGroup>
        <ListRow
          icon={SAVED_PLACE_ICONS[kind]}
          title={placeField.value.label}
          subtitle={t("places.saved.changeAddress")}
          onPress={changePlace}
        />
      </RowGroup>
      {kind === "other" && (
        <FormTextField
          control={form.control}
          name="name"
          isRequired
          label={t("places.saved.name")}
          placeholder={t("places.saved.namePlaceholder")}
        />
      )}
      <FormTextField
        control={form.control}
        name="note"
        maxLength={MAX_NOTE_LENGTH}
        label={t("places.landmark")}
        placeholder={t("places.landmarkPlaceholder")}
        hint={t("places.landmarkHint")}
      />
    </ScrollScreen>
  );
}
