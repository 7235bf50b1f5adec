import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { dismissJob, removeAssignedJob } from "@/api/driverAssignment";
import { JobAmount, JobAmountDetails } from "@/components/driver/JobAmount";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { ScrollScreen } from "@/components/ui/Screen";
import { StateView } from "@/components/ui/StateView";
import { useAssignment } from "@/hooks/driver/useDriverQueries";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useFormatter } from "@/hooks/useFormatter";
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
      header={null}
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

function CashToCollect({ job }: { job: DriverJob }): ReactElement {
  const { t } = useTranslation();
  const { formatRupees, joinParts } = useFormatter();
  const title = t("driver.result.collect");
  useAnnouncement(joinParts(title, formatRupees(job.cashToCollect)));
  return (
    <Column gap="lg" justify="center" style={styles.centered}>
      <JobAmount
        illustration="money"
        title={title}
        amount={job.cashToCollect}
        caption={t("driver.result.collectFrom", { name: job.customer.name })}
      />
      <JobAmountDetails job={job} />
    </Column>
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
    <StateView
      illustration="noEntry"
      title={title}
      message={reason ? `${t("driver.reason", { reason })}\n${explanation}` : explanation}
    />
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1 } });
