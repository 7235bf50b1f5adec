import { type ReactElement, useEffect, useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PhotoField } from "@/components/photos/PhotoField";
import { Column } from "@/components/ui/Layout";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { FormTextField } from "@/components/ui/TextField";
import { DeleteMenuItemButton } from "@/components/vendor/DeleteMenuItemButton";
import { OptionChips } from "@/components/vendor/OptionChips";
import { SaveButton } from "@/components/vendor/SaveButton";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useOwnMenu, useSaveMenuItem } from "@/hooks/vendor/useOwnMenu";
import { listCategories } from "@/lib/menuRows";
import type { ScreenProps } from "@/navigation/types";
import { showToast } from "@/stores/toast";

export function EditMenuItemScreen({
  navigation,
  route,
}: ScreenProps<"EditMenuItem">): ReactElement {
  const { t } = useTranslation();
  const { item } = route.params;
  const categories = listCategories(useOwnMenu().data ?? []);
  const saveItem = useSaveMenuItem(item?.id);
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm({
    defaultValues: {
      photoId: item?.photoId ?? null,
      name: item?.name ?? "",
      price: String(item?.price ?? ""),
      category: item?.category ?? "",
      description: item?.description ?? "",
    },
  });
  const { control, formState } = form;
  const { field: photoField } = useController({ control, name: "photoId" });
  const category = useWatch({ control, name: "category" });
  useDiscardGuard(form);

  const submitForm = useFormSubmit(form, async (values) => {
    await saveItem({ ...values, available: item?.available ?? true });
    showToast({ kind: "success", message: t("vendor.item.saved") });
    navigation.goBack();
  });

  function handleDeleted(): void {
    form.reset();
    setIsDeleted(true);
  }

  // The discard guard blocks navigation until the reset has rendered.
  useEffect(() => {
    if (isDeleted && !formState.isDirty) navigation.goBack();
  }, [isDeleted, formState.isDirty, navigation]);

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t(item ? "vendor.item.edit" : "vendor.item.add")}
          action={item && <DeleteMenuItemButton itemId={item.id} onDeleted={handleDeleted} />}
        />
      }
      footer={
        <SaveButton
          label={t("common.actions.save")}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PhotoField
        purpose="menu_item"
        label={t("photos.add")}
        photoUrl={photoField.value && item?.photoUrl}
        onUploaded={(photo) => photoField.onChange(photo.id)}
        onRemove={() => photoField.onChange(null)}
      />
      <FormTextField
        control={control}
        name="name"
        isRequired
        label={t("vendor.item.name")}
        placeholder={t("vendor.item.namePlaceholder")}
      />
      <FormTextField
        control={control}
        name="price"
        isRequired
        inputMode="numeric"
        label={t("vendor.item.price")}
        placeholder={t("vendor.amountPlaceholder")}
      />
      <Column gap="xs">
        <FormTextField
          control={control}
          name="category"
          isRequired
          label={t("vendor.item.category")}
          placeholder={t(
            categories.length > 0
              ? "vendor.item.categoryPlaceholder"
              : "vendor.item.firstCategoryPlaceholder",
          )}
        />
        <OptionChips
          options={categories}
          value={category}
          onChange={(value) =>
            form.setValue("category", value, { shouldDirty: true, shouldValidate: true })
          }
        />
      </Column>
      <FormTextField
        control={control}
        name="description"
        multiline
        label={t("vendor.item.description")}
        placeholder={t("vendor.item.descriptionPlaceholder")}
      />
    </ScrollScreen>
  );
}
