import { ACTIVE_JOB_REFETCH_INTERVAL_MS } from "@/constants/network";
import { useProfile } from "@/hooks/account/useProfile";
import { useSocketEvent } from "@/hooks/realtime/useSocketEvent";
import { useNewOrderAlert } from "@/hooks/vendor/useNewOrderAlert";
import { storeOwnRestaurant, useOwnRestaurant } from "@/hooks/vendor/useOwnRestaurant";
import { storeVendorOrder, useOrderBoard } from "@/hooks/vendor/useVendorOrders";

/** Keeps a vendor's restaurant and orders current in every mode. */
export function useVendorSession(): void {
  const isVendor = useProfile().roles.includes("vendor");
  const isOpen = useOwnRestaurant({ enabled: isVendor }).data?.isOpen ?? false;
  const hasActiveOrders = Boolean(useOrderBoard({ enabled: false }).data?.length);
  const pollingOptions = {
    enabled: isVendor,
    refetchInterval: (isOpen || hasActiveOrders) && ACTIVE_JOB_REFETCH_INTERVAL_MS,
  } as const;

  useOrderBoard(pollingOptions);
  // The server closes a restaurant that misses orders, which is likeliest while events are lost.
  useOwnRestaurant(pollingOptions);
  useSocketEvent("restaurant:update", storeOwnRestaurant);
  useSocketEvent("order:update", (order) => {
    if (order.viewerRoles.includes("vendor")) storeVendorOrder(order);
  });
  useNewOrderAlert();
}
