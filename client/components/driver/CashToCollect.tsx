import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { JobBreakdown } from "@/components/driver/JobBreakdown";
import { AmountCard } from "@/components/jobs/AmountCard";
import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useEarningsSummary } from "@/hooks/driver/useDriverQueries";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useFormatter } from "@/hooks/useFormatter";
import type { DriverJob } from "@/lib/driverJob";

export function CashToCollect({ job }: { job: DriverJob }): ReactElement {
  const { t } = useTranslation();
  const { formatRupees, joinParts } = useFormatter();
  const today = useEarningsSummary().data?.today;
  const title = t("driver.result.collect");
  useAnnouncement(joinParts(title, formatRupees(job.cashToCollect)));
  return (
    <>
      <AmountCard
        illustration="money"
        title={title}
        amount={job.cashToCollect}
        caption={t("driver.result.collectFrom", { name: job.customer.name })}
      />
      <JobBreakdown job={job} />
      {today && (
        <RowGroup>
          <ListRow
            icon="wallet"
            title={t("driver.result.earnedToday")}
            subtitle={t("driver.availability.jobCount", {
              count: today.rideCount + today.deliveryCount,
            })}
            trailing={<AppText variant="heading">{formatRupees(today.amount)}</AppText>}
          />
        </RowGroup>
      )}
    </>
  );
}
