import { useProfile } from "@/hooks/account/useProfile";
import { type AppMode, useAccountStore } from "@/stores/session";

const APP_MODES: AppMode[] = ["customer", "driver", "vendor", "admin"];

export function useAvailableModes(): AppMode[] {
  const { roles } = useProfile();
  return APP_MODES.filter((mode) => roles.includes(mode));
}

/** The chosen mode, or customer mode if the user has lost that mode's role. */
export function useAppMode(): AppMode {
  const mode = useAccountStore((state) => state.mode);
  return useAvailableModes().includes(mode) ? mode : "customer";
}
