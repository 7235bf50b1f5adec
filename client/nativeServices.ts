import { NativeMapView } from "@/components/map/NativeMapView";
import { NativeCameraView } from "@/components/photos/NativeCameraView";
import { attention } from "@/services/attention";
import { links } from "@/services/links";
import { getCurrentPosition } from "@/services/location";
import { startTracking, stopTracking } from "@/services/locationTracking";
import { network } from "@/services/network";
import { notifications } from "@/services/notifications";
import { permissions } from "@/services/permissions";
import { photos } from "@/services/photos";
import { createSocket } from "@/services/socket";
import { tokenStorage } from "@/services/tokenStorage";
import type { AppServices } from "@/services/types";

export const nativeServices: AppServices = {
  tokenStorage,
  network,
  permissions,
  location: { getCurrentPosition, startTracking, stopTracking },
  photos,
  notifications,
  attention,
  links,
  MapView: NativeMapView,
  CameraView: NativeCameraView,
  createSocket,
};
