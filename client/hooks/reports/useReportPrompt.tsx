import { useTranslation } from "react-i18next";

import type { ReportTarget } from "@/api/generated";
import { ReportForm } from "@/components/reports/ReportForm";
import { openSheet } from "@/stores/sheet";
import { showToast } from "@/stores/toast";

/** Returns a function that opens the report sheet for `target`. */
export function useReportPrompt(): (target: ReportTarget) => Promise<void> {
  const { t } = useTranslation();
  return async (target) => {
    const isSent = await openSheet<boolean>((close) => (
      <ReportForm target={target} onSent={() => close(true)} />
    ));
    if (isSent) showToast({ kind: "success", message: t("reports.sent") });
  };
}
