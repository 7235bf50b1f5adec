import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DailyJobsPublic, OverviewPublic } from "@/api/generated";
import { MetricCard } from "@/components/admin/MetricCard";
import { Column, Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/hooks/useFormatter";

export function OverviewMetrics({ overview }: { overview: OverviewPublic }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openLiveJobs = (): void => navigate("Tabs", { screen: "LiveJobs" });
  return (
    <Column gap="md">
      {overview.overdueJobCount > 0 && (
        <Notice
          tone="danger"
          message={t("admin.overview.overdueJobs", { count: overview.overdueJobCount })}
          action={{ label: t("common.actions.seeAll"), onPress: openLiveJobs }}
        />
      )}
      <Row align="stretch">
        <MetricCard value={overview.onlineDriverCount} label={t("admin.overview.driversOnline")} />
        <MetricCard
          value={overview.liveJobCount}
          label={t("admin.overview.liveJobs")}
          onPress={openLiveJobs}
        />
      </Row>
      <Row align="stretch">
        <DailyJobsCard jobs={overview.ridesToday} label={t("admin.overview.ridesToday")} />
        <DailyJobsCard jobs={overview.ordersToday} label={t("admin.overview.ordersToday")} />
      </Row>
    </Column>
  );
}

function DailyJobsCard({ jobs, label }: { jobs: DailyJobsPublic; label: string }): ReactElement {
  const { t } = useTranslation();
  const { formatRupees } = useFormatter();
  const completed = t("admin.overview.completed", { number: jobs.completedCount });
  const detail = `${completed}\n${formatRupees(jobs.completedAmount)}`;
  return <MetricCard value={jobs.count} label={label} detail={detail} />;
}
