import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";

import type {
  LocalNotification,
  NotificationChannel,
  NotificationLink,
  NotificationService,
  Unsubscribe,
} from "@/services/types";

// In the foreground the socket's copy of a notification is shown as a toast.
Notifications.setNotificationHandler({
  handleNotification: async () => {
    const isInBackground = AppState.currentState === "background";
    return {
      shouldShowBanner: isInBackground,
      shouldShowList: isInBackground,
      shouldPlaySound: isInBackground,
      shouldSetBadge: false,
    };
  },
});

async function configureChannels(names: Record<NotificationChannel, string>): Promise<void> {
  if (Platform.OS !== "android") return;
  for (const [channelId, name] of Object.entries(names)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

async function showNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, channel, target, targetId } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // As in a push payload, an absent targetId is omitted: an iOS property list has no null.
    content: { title, body, sound: true, data: targetId ? { target, targetId } : { target } },
    trigger: { channelId: channel },
  });
}

async function getPushToken(): Promise<string | null> {
  try {
    return (await Notifications.getDevicePushTokenAsync()).data;
  } catch {
    return null;
  }
}

function subscribeToTaps(listener: (link: NotificationLink) => void): Unsubscribe {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscription, after another sign-in, would repeat this tap.
    Notifications.clearLastNotificationResponse();
    const link: Partial<NotificationLink> = notification.request.content.data ?? {};
    if (link.target) listener({ target: link.target, targetId: link.targetId ?? null });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export const notifications: NotificationService = {
  configureChannels,
  showNotification,
  dismissAllNotifications: Notifications.dismissAllNotificationsAsync,
  getPushToken,
  subscribeToTaps,
};
