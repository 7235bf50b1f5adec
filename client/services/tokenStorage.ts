import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "@/services/types";

const TOKEN_KEY = "sessionToken";
// iOS can relaunch a driver's app while the screen is locked, when the default class is unreadable.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  // A token that the keystore can no longer decrypt counts as signed out.
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS).catch(() => null),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
