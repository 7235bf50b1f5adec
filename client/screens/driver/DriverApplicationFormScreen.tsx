import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { DriverApplicationCreate } from "@/api/generated";
import { VehicleTypeOptions } from "@/components/driver/VehicleTypeOptions";
import { PhotoField } from "@/components/photos/PhotoField";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { FormTextField } from "@/components/ui/TextField";
import { saveDriverApplication, useDriverProfile } from "@/hooks/driver/useDriverQueries";
import { useIsUploadingPhoto } from "@/hooks/photos/usePhotoUpload";
import { useIsOnline } from "@/hooks/useConnection";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { ScreenProps } from "@/navigation/types";

export function DriverApplicationFormScreen({
  navigation,
}: ScreenProps<"DriverApplicationForm">): ReactElement {
  const { t } = useTranslation();
  const profile = useDriverProfile().data;
  const isConnected = useIsOnline();
  const isUploadingPhoto = useIsUploadingPhoto();
  const form = useForm<DriverApplicationCreate>({
    defaultValues: {
      vehicleType: profile?.vehicleType ?? "bike",
      vehicleModel: profile?.vehicleModel ?? "",
      vehicleColor: profile?.vehicleColor ?? "",
      plate: profile?.plate ?? "",
      // The server returns a CNIC only to admins.
      cnic: "",
      licencePhotoId: profile?.licencePhoto.id ?? "",
    },
  });
  useDiscardGuard(form);
  const submitForm = useFormSubmit(form, async (application) => {
    await saveDriverApplication(application);
    navigation.goBack();
  });

  return (
    <ScrollScreen
      header={<StackHeader title={t("account.driverDetails.title")} />}
      offlineMessage={t("driver.form.offline")}
      footer={
        <Button
          label={t("driver.form.submit")}
          disabled={!isConnected || isUploadingPhoto}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <SectionHeader title={t("driver.form.vehicle")} />
      <Controller
        control={form.control}
        name="vehicleType"
        render={({ field }) => <VehicleTypeOptions value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={form.control}
        name="vehicleModel"
        isRequired
        label={t("driver.form.model")}
        placeholder={t("driver.form.modelExample")}
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="vehicleColor"
        isRequired
        label={t("driver.form.color")}
      />
      <FormTextField
        control={form.control}
        name="plate"
        isRequired
        isLeftToRight
        label={t("driver.form.plate")}
        placeholder="LEA 1234"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SectionHeader title={t("driver.form.documents")} />
      <FormTextField
        control={form.control}
        name="cnic"
        isRequired
        isLeftToRight
        label={t("driver.form.cnic")}
        hint={t("driver.form.cnicHint")}
        placeholder="17301-1234567-1"
        inputMode="numeric"
        autoComplete="off"
      />
      <Controller
        control={form.control}
        name="licencePhotoId"
        rules={{ required: t("driver.form.licenceRequired") }}
        render={({ field, fieldState }) => (
          <Field
            label={t("driver.form.licence")}
            hint={t("driver.form.licenceHint")}
            error={fieldState.error?.message}
          >
            <PhotoField
              purpose="licence"
              label={t("driver.form.addLicence")}
              photoUrl={profile?.licencePhoto.thumbnailUrl}
              onUploaded={(photo) => field.onChange(photo.id)}
            />
          </Field>
        )}
      />
    </ScrollScreen>
  );
}
