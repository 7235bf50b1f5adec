import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getServerTime } from "@/api/serverTime";
import { SignInHeading } from "@/components/account/SignInHeading";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Layout";
import { ScrollScreen } from "@/components/ui/Screen";
import { FormTextField } from "@/components/ui/TextField";
import { LANGUAGES } from "@/constants/languages";
import { sendCode, type SentCode } from "@/hooks/account/useSignIn";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useLocale } from "@/hooks/useLocale";
import type { ScreenProps } from "@/navigation/types";
import { usePreferencesStore } from "@/stores/preferences";

export function PhoneScreen({ navigation }: ScreenProps<"Phone">): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [lastRequest, setLastRequest] = useState<{ input: string; sentCode: SentCode }>();
  const form = useForm({ defaultValues: { phone: "" } });

  const submitForm = useFormSubmit(form, async ({ phone }) => {
    // After going back by mistake, the code that was just sent is still the one to enter.
    const isRepeat =
      lastRequest?.input === phone && lastRequest.sentCode.resendAt > getServerTime();
    const sentCode = isRepeat ? lastRequest.sentCode : await sendCode(phone);
    setLastRequest({ input: phone, sentCode });
    navigation.navigate("Code", sentCode);
  });

  return (
    <ScrollScreen
      header={null}
      footer={
        <Button
          label={t("auth.phone.submit")}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Row justify="flex-end">
        <Chip
          icon="globe-outline"
          label={LANGUAGES[locale].nativeName}
          onPress={() => usePreferencesStore.setState({ hasChosenLocale: false })}
        />
      </Row>
      <SignInHeading
        illustration="wave"
        title={t("auth.phone.title")}
        message={t("auth.phone.message")}
      />
      <FormTextField
        control={form.control}
        name="phone"
        isRequired
        isLeftToRight
        label={t("auth.phone.label")}
        placeholder="300 1234567"
        leading={<AppText variant="label">+92</AppText>}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}
