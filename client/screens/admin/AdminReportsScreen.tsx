import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ReportStatus } from "@/api/generated";
import { CardList } from "@/components/admin/CardList";
import { ReportCard } from "@/components/admin/ReportCard";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StateView } from "@/components/ui/StateView";
import { useAdminReports } from "@/hooks/admin/useReviewQueries";

const STATUSES: ReportStatus[] = ["open", "closed"];

export function AdminReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReportStatus>("open");
  const reports = useAdminReports(status);
  const options = STATUSES.map((value) => ({ value, label: t(`admin.reports.${value}.label`) }));
  return (
    <Screen
      header={<StackHeader title={t("admin.reports.title")} />}
      offlineMessage={t("admin.offline")}
    >
      <CardList
        query={reports}
        header={<SegmentedControl options={options} value={status} onChange={setStatus} />}
        renderCard={(report) => <ReportCard report={report} />}
        emptyState={
          <StateView
            illustration="shield"
            title={t(`admin.reports.${status}.emptyTitle`)}
            message={t(`admin.reports.${status}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
