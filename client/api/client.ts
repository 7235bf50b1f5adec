import { type AxiosError, type AxiosResponse, HttpStatusCode, isCancel } from "axios";

import { checkServerReachable } from "@/api/connection";
import { getErrorBody } from "@/api/errors";
import { client } from "@/api/generated/client.gen";
import { recordServerTime } from "@/api/serverTime";
import { REQUEST_TIMEOUT_MS } from "@/constants/network";
import { usePreferencesStore } from "@/stores/preferences";
import { useSessionStore } from "@/stores/session";

export function configureApiClient(apiUrl: string, onUnauthorized: () => void): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => useSessionStore.getState().token ?? undefined,
  });

  const { request, response } = client.instance.interceptors;
  request.clear();
  request.use((config) => {
    config.headers.set("Accept-Language", usePreferencesStore.getState().locale);
    return config;
  });
  response.clear();
  response.use(synchronizeClock, (error: AxiosError) => {
    if (isCurrentTokenRejected(error)) onUnauthorized();
    else if (!getErrorBody(error) && !isCancel(error)) void checkServerReachable();
    throw error;
  });
}

export function getApiUrl(): string {
  return client.getConfig().baseURL ?? "";
}

export function getAuthorizationHeader(): string {
  return `Bearer ${useSessionStore.getState().token}`;
}

function synchronizeClock(response: AxiosResponse): AxiosResponse {
  const serverTimeMs = Number(response.headers["x-server-time"]);
  if (serverTimeMs) recordServerTime(serverTimeMs);
  return response;
}

// A late response to the previous user's request must not sign the next user out.
function isCurrentTokenRejected(error: AxiosError): boolean {
  return (
    error.response?.status === HttpStatusCode.Unauthorized &&
    error.config?.headers.get("Authorization") === getAuthorizationHeader()
  );
}
