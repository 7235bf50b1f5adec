import { focusManager } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { getLocales } from "expo-localization";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { configureApiClient } from "@/api/client";
import { monitorConnection } from "@/api/connection";
import { endSession, restoreSession } from "@/api/session";
import { FONT_SOURCES } from "@/constants/fonts";
import { LOCALES } from "@/constants/languages";
import type { AppServices } from "@/services/types";
import { restoreStores } from "@/stores/persistence";
import { setLocale, usePreferencesStore } from "@/stores/preferences";

/** Loads fonts and stored state, and starts the app-wide listeners. Returns true when ready. */
export function useAppStartup(apiUrl: string, services: AppServices): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [isStateRestored, setIsStateRestored] = useState(false);

  useEffect(() => {
    configureApiClient(apiUrl, () => void endSession(services));
    void restoreState(services).finally(() => setIsStateRestored(true));
  }, [apiUrl, services]);

  useEffect(() => monitorConnection(services.network), [services]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state !== "background"),
    );
    return () => subscription.remove();
  }, []);

  return isStateRestored && (areFontsLoaded || fontError !== null);
}

async function restoreState(services: AppServices): Promise<void> {
  await restoreStores();
  if (!usePreferencesStore.getState().hasChosenLocale) {
    const deviceLanguage = getLocales()[0].languageCode;
    setLocale(LOCALES.find((locale) => locale === deviceLanguage) ?? "en");
  }
  await restoreSession(services);
}
