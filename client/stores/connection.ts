import { create } from "zustand";

import type { NetworkState } from "@/services/types";

interface ConnectionState extends NetworkState {
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isConnected: true,
  is2g: false,
  isServerReachable: true,
}));

export function selectIsOnline(state: ConnectionState): boolean {
  return state.isConnected && state.isServerReachable;
}
