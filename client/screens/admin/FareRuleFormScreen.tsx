import type { ReactElement } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { FareRuleUpdate } from "@/api/generated";
import { ExampleFares } from "@/components/admin/ExampleFares";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { FormTextField } from "@/components/ui/TextField";
import { saveFareRule } from "@/hooks/admin/useFareRules";
import { useIsOnline } from "@/hooks/useConnection";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { ScreenProps } from "@/navigation/types";
import { showToast } from "@/stores/toast";

type RateValues = Record<keyof FareRuleUpdate, string>;

export function FareRuleFormScreen({
  navigation,
  route,
}: ScreenProps<"FareRuleForm">): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { rule } = route.params;
  const form = useForm<RateValues>({
    defaultValues: {
      baseFare: String(rule.baseFare),
      perKm: String(rule.perKm),
      perMin: String(rule.perMin),
      minimumFare: String(rule.minimumFare),
    },
  });
  const rates = useWatch({ control: form.control }) as RateValues;
  useDiscardGuard(form);

  const submitForm = useFormSubmit(form, async (values) => {
    await saveFareRule(rule.vehicleType, values);
    showToast({ kind: "success", message: t("admin.decisions.updateFareRule.done") });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <ScrollScreen
      header={<StackHeader title={t(`admin.fares.formTitles.${rule.vehicleType}`)} />}
      offlineMessage={t("admin.offline")}
      footer={
        <Button
          label={t("common.actions.save")}
          disabled={!form.formState.isDirty || !isOnline}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Row align="flex-start">
        <RateField control={form.control} name="baseFare" />
        <RateField control={form.control} name="perKm" />
      </Row>
      <Row align="flex-start">
        <RateField control={form.control} name="perMin" />
        <RateField control={form.control} name="minimumFare" />
      </Row>
      <ExampleFares vehicleType={rule.vehicleType} rates={rates} />
      <AppText variant="small" color="textSecondary">
        {t("admin.fares.hint")}
      </AppText>
    </ScrollScreen>
  );
}

function RateField(props: { control: Control<RateValues>; name: keyof RateValues }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column flex>
      <FormTextField
        {...props}
        isRequired
        inputMode="numeric"
        label={t(`admin.fares.${props.name}`)}
      />
    </Column>
  );
}
