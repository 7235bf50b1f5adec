import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useReportPrompt } from "@/hooks/reports/useReportPrompt";
import { useLinks } from "@/hooks/useLinks";
import { useServiceInfo } from "@/hooks/useServiceInfo";

export function RideHelpRows({ driverId }: { driverId: string | null }): ReactElement {
  const { t } = useTranslation();
  const { openDialer } = useLinks();
  const { supportPhone } = useServiceInfo();
  const promptForReport = useReportPrompt();
  return (
    <RowGroup>
      <ListRow
        icon="headset"
        title={t("rides.receipt.support")}
        subtitle={t("rides.receipt.supportHint")}
        onPress={() => openDialer(supportPhone)}
      />
      {driverId && (
        <ListRow
          icon="flag"
          tone="warning"
          title={t("rides.receipt.reportDriver")}
          onPress={() => promptForReport({ type: "user", id: driverId })}
        />
      )}
    </RowGroup>
  );
}
