import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { dismissJob } from "@/api/driverAssignment";
import {
  arriveAtPickup,
  cancelOrder,
  cancelRideAsDriver,
  completeRide,
  deliverOrder,
  type JobReference,
  pickUpOrder,
  reportNoShow,
  startRide,
  withdrawFromDelivery,
} from "@/api/generated";
import { storeOrder, storeRide } from "@/api/jobCache";
import { flushLocationQueue } from "@/api/locationQueue";
import { invalidateTags } from "@/api/queryClient";
import { useServices } from "@/hooks/useServices";
import type { ActiveDriverJob } from "@/lib/driverJob";

type JobMutation = UseMutationResult<void, Error, void>;

export function useNextStep(job: ActiveDriverJob): JobMutation {
  const { attention } = useServices();
  return useJobMutation(async () => {
    await advanceJob(job);
    attention.playSuccessHaptic();
  });
}

export function useNoShowReport(rideId: string): JobMutation {
  return useJobMutation(async () =>
    storeRide((await reportNoShow({ path: { ride_id: rideId } })).data),
  );
}

export function useDeliveryWithdrawal(orderId: string): JobMutation {
  return useJobMutation(async () => {
    await withdrawFromDelivery({ path: { order_id: orderId } });
    dismissJob(orderId);
  });
}

export async function cancelJob({ type, id }: JobReference, reason: string): Promise<void> {
  try {
    if (type === "ride") await cancelRideAsDriver({ path: { ride_id: id }, body: { reason } });
    else await cancelOrder({ path: { order_id: id }, body: { reason } });
  } catch (error) {
    refetchJobs();
    throw error;
  }
  dismissJob(id);
}

function useJobMutation(mutationFn: () => Promise<void>): JobMutation {
  return useMutation({ mutationFn, onError: refetchJobs });
}

// After a lost response or event, the job is no longer in its cached status.
function refetchJobs(): void {
  void invalidateTags("rides", "orders");
}

async function advanceJob({ id, stage }: ActiveDriverJob): Promise<void> {
  switch (stage) {
    case "toPickup":
      return storeRide((await arriveAtPickup({ path: { ride_id: id } })).data);
    case "atPickup":
      return storeRide((await startRide({ path: { ride_id: id } })).data);
    case "onTrip":
      // The server prices the trip from the samples that it has at completion.
      await flushLocationQueue();
      return storeRide((await completeRide({ path: { ride_id: id } })).data);
    case "foodPreparing":
    case "foodReady":
      return storeOrder((await pickUpOrder({ path: { order_id: id } })).data);
    case "delivering":
      return storeOrder((await deliverOrder({ path: { order_id: id } })).data);
  }
}
