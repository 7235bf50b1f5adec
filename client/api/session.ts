import { getCachedAssignment } from "@/api/driverAssignment";
import {
  revokeSession,
  type SignInResult,
  unregisterPushToken,
  updateDriverAvailability,
} from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { persistOptions } from "@/api/queryPersistence";
import type { AppServices } from "@/services/types";
import { resetUserStores } from "@/stores/persistence";
import { useAccountStore, useSessionStore } from "@/stores/session";
import { dismissSheet } from "@/stores/sheet";

const SIGN_OUT_REQUEST_OPTIONS = { throwOnError: false, timeout: 4000 };

export async function restoreSession(services: AppServices): Promise<void> {
  // The iOS keychain outlives an uninstall, and a fresh install must not use its token.
  if (useAccountStore.getState().phone === null) return;
  useSessionStore.setState({ token: await services.tokenStorage.readToken() });
}

export async function startSession(
  services: AppServices,
  phone: string,
  { token, isNew }: SignInResult,
): Promise<void> {
  if (isNew || phone !== useAccountStore.getState().phone) await eraseUserData(services);
  useAccountStore.setState({ phone });
  await services.tokenStorage.writeToken(token);
  useSessionStore.setState({ token });
}

/** Returns to sign-in. The cart, drafts and queued messages wait for the same user to return. */
export async function endSession(services: AppServices): Promise<void> {
  useSessionStore.setState({ token: null });
  dismissSheet();
  await services.tokenStorage.deleteToken();
  await clearQueryCache();
}

export async function signOut(services: AppServices): Promise<void> {
  if (getCachedAssignment()?.online) {
    await updateDriverAvailability({ ...SIGN_OUT_REQUEST_OPTIONS, body: { online: false } });
  }
  // Signing out also works offline; the server's session then ends at its expiry.
  await unregisterPushToken(SIGN_OUT_REQUEST_OPTIONS);
  await revokeSession(SIGN_OUT_REQUEST_OPTIONS);
  await endSession(services);
  await eraseUserData(services);
}

async function eraseUserData(services: AppServices): Promise<void> {
  await clearQueryCache();
  await resetUserStores();
  services.photos.deleteAllPhotos();
  await services.notifications.dismissAllNotifications();
}

async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}
