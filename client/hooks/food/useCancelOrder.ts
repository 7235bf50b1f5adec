import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { cancelOrder, type OrderPublic } from "@/api/generated";
import { storeOrder } from "@/api/jobCache";
import { invalidateTags } from "@/api/queryClient";

/** Cancels the order as its customer, who gives no reason. */
export function useCancelOrder(orderId: string): UseMutationResult<OrderPublic, Error, void> {
  return useMutation({
    mutationFn: async () => (await cancelOrder({ path: { order_id: orderId }, body: {} })).data,
    onSuccess: storeOrder,
    // A failure usually means that the vendor accepted first, so the order is refetched then too.
    onSettled: () => void invalidateTags("orders", "activity"),
  });
}
