import type { OrderPublic, RidePublic } from "@/api/generated";
import { getOrderQueryKey, getRideQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/queryClient";

// The query client keeps the cached job if its version is higher.

export function storeRide(ride: RidePublic): void {
  queryClient.setQueryData(getRideQueryKey({ path: { ride_id: ride.id } }), ride);
}

export function storeOrder(order: OrderPublic): void {
  queryClient.setQueryData(getOrderQueryKey({ path: { order_id: order.id } }), order);
}
