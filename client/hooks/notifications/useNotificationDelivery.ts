import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import type { NotificationPublic, NotificationTarget } from "@/api/generated";
import { invalidateTags } from "@/api/queryClient";
import { useProfile } from "@/hooks/account/useProfile";
import { useNotificationNavigation } from "@/hooks/notifications/useNotificationNavigation";
import { recordNewNotification } from "@/hooks/notifications/useNotifications";
import { isTargetOnScreen } from "@/hooks/notifications/useOnScreenTarget";
import { useSocketEvent } from "@/hooks/realtime/useSocketEvent";
import { useServices } from "@/hooks/useServices";
import type { NotificationChannel, NotificationLink } from "@/services/types";
import { showToast } from "@/stores/toast";

const CHANNELS: Partial<Record<NotificationTarget, NotificationChannel>> = {
  driver_offer: "requests",
  vendor_orders: "requests",
  thread: "messages",
};
const UNLISTED_TARGETS: NotificationTarget[] = ["driver_offer", "thread"];

// These changes have no socket event of their own, so their notification triggers the refetch.
const CHANGED_TAGS: Partial<Record<NotificationTarget, string[]>> = {
  driver_application: ["profile", "drivers"],
  vendor_application: ["profile", "restaurants"],
  listing: ["listings"],
  settings: ["profile"],
};

/** Shows each new notification as a toast, or through the system while in the background. */
export function useNotificationDelivery(): void {
  const { notifications } = useServices();
  const { notificationsEnabled } = useProfile();
  const openTarget = useNotificationNavigation();
  const handleTap = useEffectEvent((link: NotificationLink) => openTarget(link));

  function displayNotification(notification: NotificationPublic): void {
    const { title, body, target } = notification;
    if (AppState.currentState === "background") {
      const channel = CHANNELS[target] ?? "updates";
      if (notificationsEnabled) void notifications.showNotification({ ...notification, channel });
    } else if (!isTargetOnScreen(notification)) {
      showToast({
        kind: "notification",
        title,
        message: body,
        onPress: () => openTarget(notification),
      });
    }
  }

  useSocketEvent("notification:new", (notification) => {
    if (!UNLISTED_TARGETS.includes(notification.target)) recordNewNotification();
    void invalidateTags(...(CHANGED_TAGS[notification.target] ?? []));
    displayNotification(notification);
  });

  useEffect(() => notifications.subscribeToTaps((link) => handleTap(link)), [notifications]);
}
