import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { confirmAction } from "@/components/ui/sheets/confirmAction";

/** Asks before the user leaves a changed form. The form's own submit handler may leave freely. */
export function useDiscardGuard<Values extends FieldValues>(form: UseFormReturn<Values>): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = form.formState;

  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      dismissLabel: t("common.discard.dismiss"),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
