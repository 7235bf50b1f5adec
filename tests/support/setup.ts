import { format } from "node:util";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanupAsync, configure } from "@testing-library/react-native";

import { queryClient } from "@/api/queryClient";
import { persistOptions } from "@/api/queryPersistence";
import { recordServerTime } from "@/api/serverTime";
import { useConnectionStore } from "@/stores/connection";
import { resetUserStores } from "@/stores/persistence";
import { usePreferencesStore } from "@/stores/preferences";
import { useSessionStore } from "@/stores/session";
import { useSheetStore } from "@/stores/sheet";
import { hideToast } from "@/stores/toast";

configure({ asyncUtilTimeout: 15_000 });

const consoleMessages: string[] = [];
console.error = console.warn = (...values) => void consoleMessages.push(format(...values));

beforeEach(async () => {
  // Responses, socket events and timers update the app outside act(); tests wait with findBy.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useSessionStore.setState({ token: null });
  useSheetStore.setState({ sheet: null });
  hideToast();
  recordServerTime(Date.now());
  // The persister throttles its writes, so it could otherwise store the previous test's cache.
  const clientState = { queries: [], mutations: [] };
  void persistOptions.persister.persistClient({ timestamp: 0, buster: "", clientState });
  await resetUserStores();
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanupAsync();
  queryClient.clear();
  jest.useRealTimers();
  expect(consoleMessages.splice(0)).toEqual([]);
});
