import type { NotificationPublic, ServiceInfo, UserPublic } from "@/api/generated";

export const SERVICE_INFO: ServiceInfo = {
  regionName: "Peshawar",
  regionCenter: { lat: 34.0085, lng: 71.562 },
  timeZone: "Asia/Karachi",
  mapAttribution: "© OpenStreetMap contributors",
  supportPhone: "+923000000000",
};

export function buildProfile(overrides: Partial<UserPublic> = {}): UserPublic {
  return {
    id: "user-1",
    phone: "+923001234567",
    name: "Ayesha Khan",
    photoUrl: null,
    locale: "en",
    roles: ["customer"],
    pushTokens: [],
    notificationsEnabled: true,
    driverMayCall: false,
    createdAt: "2026-03-01T08:00:00Z",
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<NotificationPublic> = {}): NotificationPublic {
  return {
    id: "notification-1",
    title: "Welcome back",
    body: "Your account is active again.",
    target: "settings",
    targetId: null,
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
