import type { ReactElement } from "react";

import { DeliveryCash } from "@/components/driver/DeliveryCash";
import { JobStops } from "@/components/driver/JobStops";
import { FareChangeNotice } from "@/components/jobs/FareChangeNotice";
import type { DriverJob } from "@/lib/driverJob";

/** The details behind the amount of a completed `job`. */
export function JobBreakdown({ job }: { job: DriverJob }): ReactElement {
  return (
    <>
      <FareChangeNotice change={job.fareChange} />
      {job.order && <DeliveryCash cash={job} />}
      <JobStops job={job} />
    </>
  );
}
