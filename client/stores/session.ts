import { create } from "zustand";

import { createUserStore } from "@/stores/persistence";

export type AppMode = "customer" | "driver" | "vendor" | "admin";

/** Held in memory only; `TokenStorage` keeps the token between launches. */
export const useSessionStore = create<{ token: string | null }>(() => ({ token: null }));

/** `phone` identifies the user whose data the user stores hold. */
export const useAccountStore = createUserStore<{ phone: string | null; mode: AppMode }>("account", {
  phone: null,
  mode: "customer",
});

export function setAppMode(mode: AppMode): void {
  useAccountStore.setState({ mode });
}
