import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { registerPushToken } from "@/api/generated";
import { useIsOnline } from "@/hooks/useConnection";
import { useServices } from "@/hooks/useServices";

/** Names the notification channels in the user's language, and registers the push token. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    void notifications.configureChannels({
      requests: t("notifications.channels.requests"),
      updates: t("notifications.channels.updates"),
      messages: t("notifications.channels.messages"),
    });
  }, [notifications, t]);

  useEffect(() => {
    async function registerToken(): Promise<void> {
      const token = await notifications.getPushToken();
      if (token) await registerPushToken({ body: { token }, throwOnError: false });
    }
    if (isOnline) void registerToken();
  }, [notifications, isOnline]);
}
