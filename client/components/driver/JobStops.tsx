import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TripStops } from "@/components/jobs/TripStops";
import type { DriverJob } from "@/lib/driverJob";

export function JobStops({ job }: { job: DriverJob }): ReactElement {
  const { t } = useTranslation();
  return (
    <TripStops
      pickup={{
        title: job.order?.restaurant.name ?? job.pickup.label,
        subtitle: t(job.order ? "driver.stops.restaurant" : "jobs.pickup"),
      }}
      dropoff={{
        title: job.dropoff?.label ?? t("driver.stops.hiddenAddress"),
        subtitle: t("jobs.dropoff"),
      }}
    />
  );
}
