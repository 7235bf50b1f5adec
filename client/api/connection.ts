import { onlineManager } from "@tanstack/react-query";

import { getHealth } from "@/api/generated";
import type { NetworkService, Unsubscribe } from "@/services/types";
import { selectIsOnline, useConnectionStore } from "@/stores/connection";

const HEALTH_CHECK_INTERVAL_MS = 4000;

let isCheckingServer = false;

useConnectionStore.subscribe((state) => onlineManager.setOnline(selectIsOnline(state)));

/** Tells one lost request from an unreachable server. */
export async function checkServerReachable(): Promise<void> {
  if (isCheckingServer) return;
  isCheckingServer = true;
  // A captive portal also answers 200, so the body decides.
  const response = await getHealth({ throwOnError: false });
  useConnectionStore.setState({ isServerReachable: response.data?.status === "ok" });
  isCheckingServer = false;
}

export function monitorConnection(network: NetworkService): Unsubscribe {
  function checkForRecovery(): void {
    const { isConnected, isServerReachable } = useConnectionStore.getState();
    if (isConnected && !isServerReachable) void checkServerReachable();
  }

  const timer = setInterval(checkForRecovery, HEALTH_CHECK_INTERVAL_MS);
  const unsubscribe = network.subscribeToState((state) => {
    useConnectionStore.setState(state);
    checkForRecovery();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
