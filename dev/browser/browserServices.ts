import { createSocket } from "@/services/socket";
import type {
  AppServices,
  NetworkService,
  NotificationService,
  PermissionKind,
  PermissionService,
  PermissionStatus,
  TokenStorage,
} from "@/services/types";
import { showToast } from "@/stores/toast";

import { createSimulatedLocation } from "../simulatedLocation";
import { browserPhotos } from "./browserPhotos";
import { FakeCameraView } from "./FakeCameraView";
import { previewOptions } from "./previewOptions";
import { SvgMapView } from "./SvgMapView";

const TOKEN_KEY = "preview:token";

function showPhoneAction(message: string): void {
  showToast({ kind: "notification", title: "On a phone", message });
}

const tokenStorage: TokenStorage = {
  readToken: async () => (localStorage.getItem(TOKEN_KEY) ?? previewOptions.token) || null,
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.setItem(TOKEN_KEY, ""),
};

const network: NetworkService = {
  subscribeToState: (listener) => {
    const reportState = (): void => listener({ isConnected: navigator.onLine, is2g: false });
    const controller = new AbortController();
    window.addEventListener("online", reportState, { signal: controller.signal });
    window.addEventListener("offline", reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

async function getPermissionStatus(kind: PermissionKind): Promise<PermissionStatus> {
  const isGranted = localStorage.getItem(`preview:permission:${kind}`) !== null;
  return isGranted ? "granted" : (previewOptions.permissions?.[kind] ?? "askable");
}

const permissions: PermissionService = {
  getStatus: getPermissionStatus,
  requestPermission: async (kind) => {
    localStorage.setItem(`preview:permission:${kind}`, "granted");
    return "granted";
  },
  openSettings: async () => showPhoneAction("The system settings open."),
};

const notifications: NotificationService = {
  configureChannels: async () => undefined,
  showNotification: async ({ title, body }) =>
    showToast({ kind: "notification", title, message: body }),
  dismissAllNotifications: async () => undefined,
  getPushToken: async () => null,
  subscribeToTaps: () => () => undefined,
};

export const browserServices: AppServices = {
  tokenStorage,
  network,
  permissions,
  notifications,
  location: createSimulatedLocation(() => previewOptions.position),
  photos: browserPhotos,
  attention: {
    startRinging: () => {
      document.title = "🔔 Rawan";
      return () => (document.title = "Rawan");
    },
    keepScreenAwake: () => () => undefined,
    playSuccessHaptic: () => undefined,
  },
  links: {
    openDialer: async (phone) => showPhoneAction(`The dialer opens with ${phone}.`),
    openDirections: async ({ lat, lng }) => showPhoneAction(`The map app leads to ${lat}, ${lng}.`),
    shareText: async (text) => showPhoneAction(`The share sheet opens with: ${text}`),
  },
  MapView: SvgMapView,
  CameraView: FakeCameraView,
  createSocket,
};
