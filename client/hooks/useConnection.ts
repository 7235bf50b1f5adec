import { selectIsOnline, useConnectionStore } from "@/stores/connection";
import { usePreferencesStore } from "@/stores/preferences";

export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}

export function useIsSavingData(): boolean {
  const setting = usePreferencesStore((state) => state.dataSaver);
  const is2g = useConnectionStore((state) => state.is2g);
  return setting === "on" || (setting === "auto" && is2g);
}
