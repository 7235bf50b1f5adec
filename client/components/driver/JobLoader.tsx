import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";

import type { JobReference } from "@/api/generated";
import { useOrder, useRide } from "@/hooks/jobs/useJobQueries";
import { convertOrderToJob, convertRideToJob, type DriverJob } from "@/lib/driverJob";

interface JobLoaderProps {
  reference: JobReference;
  children: (job: DriverJob | undefined, query: UseQueryResult) => ReactNode;
}

/** Loads a ride or an order, and passes it to `children` as a `DriverJob`. */
export function JobLoader(props: JobLoaderProps): ReactElement {
  return props.reference.type === "ride" ? <RideLoader {...props} /> : <OrderLoader {...props} />;
}

function RideLoader({ reference, children }: JobLoaderProps): ReactNode {
  const query = useRide(reference.id);
  return children(query.data && convertRideToJob(query.data), query);
}

function OrderLoader({ reference, children }: JobLoaderProps): ReactNode {
  const query = useOrder(reference.id);
  return children(query.data && convertOrderToJob(query.data), query);
}
