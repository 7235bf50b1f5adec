import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CardList } from "@/components/admin/CardList";
import { JobCard } from "@/components/admin/JobCard";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StateView } from "@/components/ui/StateView";
import { type JobFilter, useAdminJobs } from "@/hooks/admin/useLiveQueries";

const FILTERS: JobFilter[] = ["live", "cancelled"];

export function LiveJobsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<JobFilter>("live");
  const jobs = useAdminJobs(filter);
  const options = FILTERS.map((value) => ({ value, label: t(`admin.jobs.${value}.label`) }));
  return (
    <Screen header={<TabHeader title={t("tabs.live")} />}>
      <CardList
        query={jobs}
        header={<SegmentedControl options={options} value={filter} onChange={setFilter} />}
        renderCard={(job) => <JobCard job={job} />}
        emptyState={
          <StateView
            illustration={filter === "live" ? "map" : "checkMark"}
            title={t(`admin.jobs.${filter}.emptyTitle`)}
            message={t(`admin.jobs.${filter}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
