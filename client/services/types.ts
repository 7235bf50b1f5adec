import type { ComponentType, ReactElement, Ref } from "react";

import type { Coordinates, NotificationTarget } from "@/api/generated";

export type Unsubscribe = () => void;

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface NetworkState {
  isConnected: boolean;
  is2g: boolean;
}

export interface NetworkService {
  subscribeToState: (listener: (state: NetworkState) => void) => Unsubscribe;
}

export type PermissionKind = "location" | "camera" | "photos" | "notifications";
/** `askable`: the system prompt can be shown. `blocked`: only the phone's settings can grant it. */
export type PermissionStatus = "granted" | "askable" | "blocked";

export interface PermissionService {
  getStatus: (kind: PermissionKind) => Promise<PermissionStatus>;
  requestPermission: (kind: PermissionKind) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

export interface PositionSample extends Coordinates {
  accuracyMeters: number | null;
  /** Milliseconds since the epoch, by the phone's clock. */
  timestamp: number;
}

export interface TrackingOptions {
  intervalMs: number;
  notificationTitle: string;
  notificationBody: string;
  /** Also called in the background, where timers do not run. */
  onSamples: (samples: PositionSample[]) => Promise<void>;
}

export interface LocationService {
  getCurrentPosition: () => Promise<PositionSample>;
  /** Starts tracking, or changes the options of the running tracking. */
  startTracking: (options: TrackingOptions) => Promise<void>;
  stopTracking: () => Promise<void>;
}

/** Each URI names a photo of at most 1600 px that stays on the phone until it is deleted. */
export interface PhotoService {
  pickFromGallery: (maxCount: number) => Promise<string[]>;
  appendToForm: (form: FormData, fieldName: string, uri: string) => Promise<void>;
  /** Returns the URI under which the photo can be displayed now. */
  resolveUri: (uri: string) => string;
  deletePhoto: (uri: string) => void;
  deleteAllPhotos: () => void;
}

export interface CameraHandle {
  takePhoto: () => Promise<string | undefined>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  facing: "back" | "front";
  onReady: () => void;
  onError: () => void;
}

export interface NotificationLink {
  target: NotificationTarget;
  targetId: string | null;
}

export type NotificationChannel = "requests" | "updates" | "messages";

export interface LocalNotification extends NotificationLink {
  id: string;
  title: string;
  body: string;
  channel: NotificationChannel;
}

export interface NotificationService {
  configureChannels: (names: Record<NotificationChannel, string>) => Promise<void>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  dismissAllNotifications: () => Promise<void>;
  /** Resolves to null if the build has no push credentials. */
  getPushToken: () => Promise<string | null>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps: (listener: (link: NotificationLink) => void) => Unsubscribe;
}

export interface AttentionService {
  /** Rings and vibrates until the returned function is called. */
  startRinging: () => Unsubscribe;
  keepScreenAwake: () => Unsubscribe;
  playSuccessHaptic: () => void;
}

export interface LinkService {
  openDialer: (phone: string) => Promise<void>;
  openDirections: (destination: Coordinates) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  content: ReactElement;
}

export interface MapViewProps {
  /** The camera fits these points whenever the array's identity or the map's size changes. */
  focusPoints: Coordinates[];
  markers: MapMarker[];
  route?: Coordinates[];
  /** Called when the user stops moving the map. */
  onCenterChange?: (center: Coordinates) => void;
}

/** The part of a Socket.IO client that the app uses. */
export interface RealtimeSocket {
  readonly connected: boolean;
  /** False once the client has stopped reconnecting by itself. */
  readonly active: boolean;
  connect(): void;
  disconnect(): void;
  on<Payload>(event: string, listener: (payload: Payload) => void): void;
  off<Payload>(event: string, listener: (payload: Payload) => void): void;
  emitWithAck(event: string, payload: unknown): Promise<unknown>;
}

/** The device capabilities that an entry point hands to the app. */
export interface AppServices {
  tokenStorage: TokenStorage;
  network: NetworkService;
  permissions: PermissionService;
  location: LocationService;
  photos: PhotoService;
  notifications: NotificationService;
  attention: AttentionService;
  links: LinkService;
  MapView: ComponentType<MapViewProps>;
  CameraView: ComponentType<CameraViewProps>;
  createSocket: (apiUrl: string, token: string) => RealtimeSocket;
}
