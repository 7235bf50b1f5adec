import type { ReactElement } from "react";
import type { FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";

/** Shown beside the submit button of a long form, whose invalid fields may be off screen. */
export function FormErrorSummary({ errors }: { errors: FieldErrors }): ReactElement | null {
  const { t } = useTranslation();
  if (Object.keys(errors).length === 0) return null;
  return (
    <AppText variant="caption" color="danger" align="center">
      {t("common.errors.invalidFields")}
    </AppText>
  );
}
