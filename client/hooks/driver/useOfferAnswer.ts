import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { refetchAssignment, storeOffer } from "@/api/driverAssignment";
import {
  acceptDelivery,
  acceptRide,
  declineDelivery,
  declineRide,
  type OfferPublic,
} from "@/api/generated";
import { storeOrder, storeRide } from "@/api/jobCache";
import { useServices } from "@/hooks/useServices";

type OfferAnswer = "accepted" | "declined";

export function useOfferAnswer(offer: OfferPublic): UseMutationResult<void, Error, OfferAnswer> {
  const { attention } = useServices();
  return useMutation({
    mutationFn: (status: OfferAnswer) =>
      status === "accepted" ? acceptOffer(offer) : declineOffer(offer),
    onSuccess: (_result, status) => {
      storeOffer({ ...offer, status });
      if (status === "accepted") attention.playSuccessHaptic();
    },
    onError: refetchAssignment,
  });
}

async function acceptOffer({ jobType, jobId }: OfferPublic): Promise<void> {
  if (jobType === "ride") storeRide((await acceptRide({ path: { ride_id: jobId } })).data);
  else storeOrder((await acceptDelivery({ path: { order_id: jobId } })).data);
}

async function declineOffer({ jobType, jobId }: OfferPublic): Promise<void> {
  if (jobType === "ride") await declineRide({ path: { ride_id: jobId } });
  else await declineDelivery({ path: { order_id: jobId } });
}
