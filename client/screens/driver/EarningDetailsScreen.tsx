import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { JobBreakdown } from "@/components/driver/JobBreakdown";
import { JobLoader } from "@/components/driver/JobLoader";
import { AmountCard } from "@/components/jobs/AmountCard";
import { JobHelpRows } from "@/components/jobs/JobHelpRows";
import { Card } from "@/components/ui/Card";
import { QueryFallback } from "@/components/ui/QueryView";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { ValueRow } from "@/components/ui/ValueRow";
import { useVehicleType } from "@/hooks/driver/useDriverQueries";
import { useFormatter } from "@/hooks/useFormatter";
import type { ScreenProps } from "@/navigation/types";

export function EarningDetailsScreen({ route }: ScreenProps<"EarningDetails">): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance } = useFormatter();
  const vehicleType = useVehicleType();
  const { earning } = route.params;

  return (
    <ScrollScreen header={<StackHeader title={t(`driver.earnings.${earning.jobType}`)} />}>
      <AmountCard
        illustration={earning.jobType === "ride" ? vehicleType : "food"}
        title={t("driver.earnings.earned")}
        amount={earning.amount}
        caption={formatDateTime(earning.at)}
      />
      <JobLoader reference={{ type: earning.jobType, id: earning.jobId }}>
        {(job, query) =>
          job ? (
            <>
              <JobBreakdown job={job} />
              <Card>
                <ValueRow
                  label={t("driver.earnings.customer")}
                  value={job.customer.name || t("common.deletedUser")}
                />
                {job.order && (
                  <ValueRow
                    label={t("driver.earnings.orderNumber")}
                    value={String(job.order.number)}
                  />
                )}
                <ValueRow
                  label={t("driver.earnings.distance")}
                  value={formatDistance(earning.distanceKm)}
                />
                <ValueRow label={t("driver.earnings.payment")} value={t("driver.earnings.cash")} />
              </Card>
              <JobHelpRows counterpart={job.customer} counterpartRole="customer" />
            </>
          ) : (
            <QueryFallback query={query} skeleton={<RowsSkeleton rowCount={3} />} />
          )
        }
      </JobLoader>
    </ScrollScreen>
  );
}
