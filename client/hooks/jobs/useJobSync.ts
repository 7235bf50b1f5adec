import { storeOrder, storeRide } from "@/api/jobCache";
import { useSocketEvent } from "@/hooks/realtime/useSocketEvent";

export function useJobSync(): void {
  useSocketEvent("ride:update", storeRide);
  useSocketEvent("order:update", storeOrder);
}
