import type { ReactElement } from "react";

import { getErrorBody } from "@/api/errors";
import type { JobReference } from "@/api/generated";
import { ActiveJobView } from "@/components/driver/ActiveJobView";
import { DriveFallback } from "@/components/driver/DriveFallback";
import { JobLoader } from "@/components/driver/JobLoader";
import { JobResultView } from "@/components/driver/JobResultView";
import { isJobActive } from "@/lib/driverJob";

export function JobView({ reference }: { reference: JobReference }): ReactElement {
  return (
    <JobLoader reference={reference}>
      {(job, query) => {
        // The server hides a job from a driver whom it has replaced.
        const isReassigned = getErrorBody(query.error)?.code === "not_found";
        if (isReassigned) return <JobResultView jobId={reference.id} job={null} />;
        if (!job) return <DriveFallback query={query} />;
        if (isJobActive(job)) return <ActiveJobView job={job} />;
        return <JobResultView jobId={job.id} job={job} />;
      }}
    </JobLoader>
  );
}
