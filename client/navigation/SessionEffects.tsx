import { useLocaleSync } from "@/hooks/account/useLocaleSync";
import { useChatSync } from "@/hooks/chat/useChatSync";
import { useDriverSession } from "@/hooks/driver/useDriverSession";
import { useJobSync } from "@/hooks/jobs/useJobSync";
import { useNotificationDelivery } from "@/hooks/notifications/useNotificationDelivery";
import { usePushRegistration } from "@/hooks/notifications/usePushRegistration";
import { useVendorSession } from "@/hooks/vendor/useVendorSession";

/** Work that continues on every screen. As a leaf component, it re-renders no navigator. */
export function SessionEffects(): null {
  useLocaleSync();
  usePushRegistration();
  useNotificationDelivery();
  useJobSync();
  useChatSync();
  useDriverSession();
  useVendorSession();
  return null;
}
