import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { dismissJob, removeAssignedJob } from "@/api/driverAssignment";
import { CashToCollect } from "@/components/driver/CashToCollect";
import { JobStops } from "@/components/driver/JobStops";
import { Button } from "@/components/ui/Button";
import { ScrollScreen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { StateView } from "@/components/ui/StateView";
import { useAssignment } from "@/hooks/driver/useDriverQueries";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { DriverJob } from "@/lib/driverJob";

interface JobResultViewProps {
  jobId: string;
  /** Null if the server gave the job to another driver. */
  job: DriverJob | null;
}

/** How a job ended. Cash to collect stays until it is dismissed, even if another job has begun. */
export function JobResultView({ jobId, job }: JobResultViewProps): ReactElement {
  const { t } = useTranslation();
  const assignedJobId = useAssignment().data?.job?.id;
  const hasNextJob = assignedJobId !== undefined && assignedJobId !== jobId;
  const isCompleted = job?.stage === "completed";

  useEffect(() => removeAssignedJob(jobId), [jobId]);
  useEffect(() => {
    if (hasNextJob && !isCompleted) dismissJob(jobId);
  }, [hasNextJob, isCompleted, jobId]);

  return (
    <ScrollScreen
      header={isCompleted && <TabHeader title={t(`driver.result.completed.${job.type}`)} />}
      footer={
        <Button
          label={t(hasNextJob ? "driver.result.nextJob" : "common.actions.done")}
          onPress={() => dismissJob(jobId)}
        />
      }
    >
      {isCompleted ? <CashToCollect job={job} /> : <Cancellation job={job} />}
    </ScrollScreen>
  );
}

function Cancellation({ job }: { job: DriverJob | null }): ReactElement {
  const { t } = useTranslation();
  const cause = job?.cancellation?.cause ?? "reassigned";
  const reason = job?.cancellation?.reason;
  const title = t(`driver.result.causes.${cause}`);
  const explanation = t(job ? "driver.result.cancelled" : "driver.result.reassigned");
  useAnnouncement(title);
  return (
    <>
      <StateView
        illustration="noEntry"
        title={title}
        message={reason ? `${t("driver.result.reason", { reason })}\n${explanation}` : explanation}
      />
      {job && <JobStops job={job} />}
    </>
  );
}
