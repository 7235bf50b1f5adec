import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { AdminOrderPublic, AdminRidePublic } from "@/api/generated";
import { ContactRow } from "@/components/admin/ContactRow";
import { JobStatusRow } from "@/components/admin/JobCard";
import { TripStops } from "@/components/jobs/TripStops";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { useFormatter } from "@/hooks/useFormatter";

interface JobDetailsProps {
  job: AdminRidePublic | AdminOrderPublic;
  driverCaption: string;
  endMessage?: string | null;
  /** The rows of further parties. */
  children?: ReactNode;
}

/** The status, stops and parties of a ride or order. */
export function JobDetails({
  job,
  driverCaption,
  endMessage,
  children,
}: JobDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  return (
    <>
      <JobStatusRow job={job} />
      {job.isOverdue && <Notice message={t("admin.jobs.overdueHint")} />}
      {endMessage ? <Notice tone="neutral" message={endMessage} /> : null}
      <TripStops
        pickup={{ title: job.pickup.label, subtitle: job.pickup.note }}
        dropoff={{ title: job.dropoff.label, subtitle: job.dropoff.note }}
      />
      <RowGroup>
        <ContactRow contact={job.customer} caption={t("admin.roles.customer")} />
        {job.driver && (
          <ContactRow contact={job.driver} caption={joinParts(driverCaption, job.plate)} />
        )}
        {children}
      </RowGroup>
    </>
  );
}
