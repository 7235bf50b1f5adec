import { Camera } from "expo-camera";
import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";

import type { PermissionService, PermissionStatus } from "@/services/types";
import { createDeviceStore } from "@/stores/persistence";

const SYSTEM_PERMISSIONS = {
  location: {
    getResponse: Location.getForegroundPermissionsAsync,
    showPrompt: Location.requestForegroundPermissionsAsync,
  },
  camera: {
    getResponse: Camera.getCameraPermissionsAsync,
    showPrompt: Camera.requestCameraPermissionsAsync,
  },
  notifications: {
    getResponse: Notifications.getPermissionsAsync,
    showPrompt: Notifications.requestPermissionsAsync,
  },
};

// The system photo picker needs no permission, so accepting the reason sheet is the grant.
const photoPermissionStore = createDeviceStore<{ status: PermissionStatus }>("photoPermission", {
  status: "askable",
});

function convertResponse(response: Location.PermissionResponse): PermissionStatus {
  if (response.status === "granted") return "granted";
  // Android 13 can report `granted` with a denied status: notifications are disabled in settings.
  return response.canAskAgain && !response.granted ? "askable" : "blocked";
}

export const permissions: PermissionService = {
  getStatus: async (kind) => {
    if (kind !== "photos") return convertResponse(await SYSTEM_PERMISSIONS[kind].getResponse());
    return photoPermissionStore.getState().status;
  },
  requestPermission: async (kind) => {
    if (kind !== "photos") return convertResponse(await SYSTEM_PERMISSIONS[kind].showPrompt());
    photoPermissionStore.setState({ status: "granted" });
    return "granted";
  },
  openSettings,
};
