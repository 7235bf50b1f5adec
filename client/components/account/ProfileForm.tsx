import type { ReactElement, ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PhotoField } from "@/components/photos/PhotoField";
import { Button } from "@/components/ui/Button";
import { ScrollScreen } from "@/components/ui/Screen";
import { FormTextField } from "@/components/ui/TextField";
import { saveProfile, useProfile } from "@/hooks/account/useProfile";
import { useIsUploadingPhoto } from "@/hooks/photos/usePhotoUpload";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";

interface ProfileValues {
  name: string;
  /** Undefined keeps the current photo, and null removes it. */
  photoId?: string | null;
}

interface ProfileFormProps {
  header: ReactNode;
  submitLabel: string;
  onSaved?: () => void;
}

export function ProfileForm({ header, submitLabel, onSaved }: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const isUploadingPhoto = useIsUploadingPhoto();
  const form = useForm<ProfileValues>({
    defaultValues: { name: profile.name, photoId: undefined },
  });
  useDiscardGuard(form);
  const submitForm = useFormSubmit(form, async (values) => {
    await saveProfile(values);
    onSaved?.();
  });

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={submitLabel}
          disabled={isUploadingPhoto}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Controller
        control={form.control}
        name="photoId"
        render={({ field }) => (
          <PhotoField
            shape="circle"
            purpose="profile"
            label={t("photos.add")}
            photoUrl={field.value === null ? null : profile.photoUrl}
            onUploaded={(photo) => field.onChange(photo.id)}
            onRemove={() => field.onChange(null)}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="name"
        isRequired
        label={t("account.profile.name")}
        hint={t("account.profile.hint")}
        autoComplete="name"
        autoCapitalize="words"
      />
    </ScrollScreen>
  );
}
