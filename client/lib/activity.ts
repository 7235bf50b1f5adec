import type { ActivityPublic, OrderPublic, RidePublic } from "@/api/generated";

export const ORDER_STEPS = [
  "placed",
  "accepted",
  "preparing",
  "ready",
  "on_the_way",
  "delivered",
] satisfies OrderPublic["status"][];

const JOB_STEPS = {
  ride: ["requested", "accepted", "arriving", "in_progress", "completed"],
  order: ORDER_STEPS,
} satisfies Record<ActivityPublic["type"], ActivityPublic["status"][]>;

export function getJobProgress(
  type: ActivityPublic["type"],
  status: ActivityPublic["status"],
): { stepCount: number; completedCount: number } {
  const steps: ActivityPublic["status"][] = JOB_STEPS[type];
  return { stepCount: steps.length, completedCount: steps.indexOf(status) + 1 };
}

export function convertJobToActivity(job: RidePublic | OrderPublic): ActivityPublic {
  const common = { id: job.id, version: job.version, createdAt: job.createdAt };
  if ("pickup" in job) {
    return {
      ...common,
      type: "ride",
      status: job.status,
      title: job.dropoff.label,
      pickupLabel: job.pickup.label,
      amount: job.finalFare ?? job.fareEstimate,
      vehicleType: job.vehicleType,
    };
  }
  return {
    ...common,
    type: "order",
    status: job.status,
    title: job.restaurant.name,
    addressLabel: job.address?.label ?? "",
    amount: job.total,
    number: job.number,
    estimatedArrivalAt: job.estimatedArrivalAt,
  };
}

/** Returns `activeJobs` with `job` added, updated or removed, unless its version is older. */
export function mergeActiveJob(
  activeJobs: ActivityPublic[],
  job: RidePublic | OrderPublic,
): ActivityPublic[] {
  if (job.endedAt) return activeJobs.filter((item) => item.id !== job.id);
  const updated = convertJobToActivity(job);
  if (!activeJobs.some((item) => item.id === job.id)) return [updated, ...activeJobs];
  return activeJobs.map((item) =>
    item.id === job.id && item.version <= job.version ? updated : item,
  );
}
