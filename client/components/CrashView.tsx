import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { StateView } from "@/components/ui/StateView";

export function CrashView({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      illustration="construction"
      title={t("common.crash.title")}
      message={t("common.crash.message")}
      action={{ label: t("common.crash.restart"), icon: "refresh", onPress: resetErrorBoundary }}
    />
  );
}
