import { useEffect, useImperativeHandle } from "react";
import { View } from "react-native";

import type {
  AppServices,
  CameraViewProps,
  MapViewProps,
  NetworkState,
  NotificationLink,
  PermissionKind,
  PermissionStatus,
} from "@/services/types";
import { SADDAR } from "@tests/factories/places";
import { FakeSocket } from "@tests/support/FakeSocket";

function FakeMapView(props: MapViewProps) {
  return <View testID="map" {...props} />;
}

function FakeCameraView({ ref, onReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => "file:///camera.jpg" }));
  useEffect(onReady, [onReady]);
  return null;
}

/** A phone whose state a test controls, and the services that the app sees it through. */
export class FakeDevice {
  token: string | null = null;
  position = { lat: SADDAR.lat, lng: SADDAR.lng };
  galleryUris = ["file:///gallery.jpg"];
  permissionStatuses: Partial<Record<PermissionKind, PermissionStatus>> = {};
  permissionAnswer: PermissionStatus = "granted";
  socket = new FakeSocket();

  private networkState: NetworkState = { isConnected: true, is2g: false };
  private networkListener?: (state: NetworkState) => void;
  private tapListener?: (link: NotificationLink) => void;

  services: AppServices = {
    tokenStorage: {
      readToken: async () => this.token,
      writeToken: async (token) => void (this.token = token),
      deleteToken: async () => void (this.token = null),
    },
    network: {
      subscribeToState: (listener) => {
        this.networkListener = listener;
        listener(this.networkState);
        return () => (this.networkListener = undefined);
      },
    },
    permissions: {
      getStatus: async (kind) => this.permissionStatuses[kind] ?? "granted",
      requestPermission: jest.fn(
        async (kind) => (this.permissionStatuses[kind] = this.permissionAnswer),
      ),
      openSettings: jest.fn(async () => {}),
    },
    location: {
      getCurrentPosition: jest.fn(async () => ({
        ...this.position,
        accuracyMeters: 5,
        timestamp: Date.now(),
      })),
      startTracking: jest.fn(async () => {}),
      stopTracking: jest.fn(async () => {}),
    },
    photos: {
      pickFromGallery: jest.fn(async (maxCount) => this.galleryUris.slice(0, maxCount)),
      appendToForm: async (form, fieldName, uri) => form.append(fieldName, uri),
      resolveUri: (uri) => uri,
      deletePhoto: jest.fn(),
      deleteAllPhotos: jest.fn(),
    },
    notifications: {
      configureChannels: jest.fn(async () => {}),
      showNotification: jest.fn(async () => {}),
      dismissAllNotifications: jest.fn(async () => {}),
      getPushToken: jest.fn(async () => null),
      subscribeToTaps: (listener) => {
        this.tapListener = listener;
        return () => (this.tapListener = undefined);
      },
    },
    attention: {
      startRinging: jest.fn(() => jest.fn()),
      keepScreenAwake: jest.fn(() => jest.fn()),
      playSuccessHaptic: jest.fn(),
    },
    links: {
      openDialer: jest.fn(async () => {}),
      openDirections: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    MapView: FakeMapView,
    CameraView: FakeCameraView,
    createSocket: () => this.socket,
  };

  setNetworkState(changes: Partial<NetworkState>) {
    this.networkState = { ...this.networkState, ...changes };
    this.networkListener?.(this.networkState);
  }

  tapNotification(link: NotificationLink) {
    this.tapListener?.(link);
  }
}
