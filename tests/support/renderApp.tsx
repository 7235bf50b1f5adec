import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
  type ParamListBase,
} from "@react-navigation/native";
import { act, renderAsync, screen, waitFor } from "@testing-library/react-native";

import type { Locale } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { App } from "@/App";
import type { RootStackParamList } from "@/navigation/types";
import { resetUserStores } from "@/stores/persistence";
import { usePreferencesStore } from "@/stores/preferences";
import { type AppMode, useAccountStore, useSessionStore } from "@/stores/session";
import type { FakeDevice } from "@tests/support/FakeDevice";

let navigation: NavigationContainerRef<ParamListBase> | undefined;

/** Renders the whole app on `device`, and waits for its first screen. */
export async function renderApp(device: FakeDevice, apiUrl = "http://api.test") {
  navigation = undefined;
  await renderAsync(
    <App apiUrl={apiUrl} services={device.services}>
      <NavigationContainerRefContext.Consumer>
        {(value) => void (navigation = value)}
      </NavigationContainerRefContext.Consumer>
    </App>,
  );
  await waitFor(() => expect(navigation?.isReady()).toBe(true));
}

/** The app stores its query cache at most once a second, so an immediate restart would lack it. */
export async function waitForStoredQuery(text: string) {
  await waitFor(async () => expect(await AsyncStorage.getItem("rawan:queryCache")).toContain(text));
}

/** Discards the app's memory and renders it again from what the phone has stored. */
export async function restartApp(device: FakeDevice, apiUrl?: string) {
  await screen.unmountAsync();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  queryClient.clear();
  useSessionStore.setState({ token: null });
  await resetUserStores();
  await AsyncStorage.multiSet(storedEntries as [string, string][]);
  await renderApp(device, apiUrl);
}

export interface StoredSession {
  token: string;
  phone: string;
  locale?: Locale;
  mode?: AppMode;
}

export function storeSession(
  device: FakeDevice,
  { token, phone, locale = "en", mode = "customer" }: StoredSession,
) {
  device.token = token;
  usePreferencesStore.setState({ locale, hasChosenLocale: true });
  useAccountStore.setState({ phone, mode });
}

export async function openScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
) {
  await act(async () => navigation?.navigate(name as string, params));
}

export function getCurrentRoute() {
  return navigation?.getCurrentRoute();
}
