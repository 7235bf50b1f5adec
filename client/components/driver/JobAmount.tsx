import type { ReactElement } from "react";

import { DeliveryCash } from "@/components/driver/DeliveryCash";
import { FareChangeNotice } from "@/components/driver/FareChangeNotice";
import { JobStops } from "@/components/driver/JobStops";
import { AppText } from "@/components/ui/AppText";
import { Circle } from "@/components/ui/Circle";
import { Illustration } from "@/components/ui/Illustration";
import { Column } from "@/components/ui/Layout";
import type { IllustrationName } from "@/constants/illustrations";
import { useFormatter } from "@/hooks/useFormatter";
import type { DriverJob } from "@/lib/driverJob";

interface JobAmountProps {
  illustration: IllustrationName;
  title: string;
  amount: number;
  caption: string;
}

export function JobAmount({ illustration, title, amount, caption }: JobAmountProps): ReactElement {
  const { formatRupees } = useFormatter();
  return (
    <Column gap="md" align="center">
      <Circle size={96} color="primaryTint">
        <Illustration name={illustration} size={60} />
      </Circle>
      <Column>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="amount" color="primaryText" align="center">
          {formatRupees(amount)}
        </AppText>
        <AppText variant="small" color="textSecondary" align="center">
          {caption}
        </AppText>
      </Column>
    </Column>
  );
}

/** What explains the amount of a completed job. */
export function JobAmountDetails({ job }: { job: DriverJob }): ReactElement {
  return (
    <>
      {job.fareChange && <FareChangeNotice change={job.fareChange} />}
      {job.order && <DeliveryCash cash={job} />}
      <JobStops job={job} />
    </>
  );
}
