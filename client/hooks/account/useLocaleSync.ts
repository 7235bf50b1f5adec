import { useEffect } from "react";

import { queryClient } from "@/api/queryClient";
import { saveProfile, useProfile } from "@/hooks/account/useProfile";
import { useIsOnline } from "@/hooks/useConnection";
import { useLocale } from "@/hooks/useLocale";
import { usePreferencesStore } from "@/stores/preferences";

/** Keeps server-translated text, and the language of notifications, in step with the app's. */
export function useLocaleSync(): void {
  const locale = useLocale();
  const isOnline = useIsOnline();
  const isSaved = useProfile().locale === locale;

  useEffect(() => {
    // A failure needs no message: the next reconnection or launch saves it again.
    if (isOnline && !isSaved) saveProfile({ locale }).catch(() => undefined);
  }, [isOnline, isSaved, locale]);

  useEffect(
    () =>
      usePreferencesStore.subscribe((state, previousState) => {
        if (state.locale !== previousState.locale) void queryClient.invalidateQueries();
      }),
    [],
  );
}
