import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CountBadge } from "@/components/ui/Badge";
import { useUnreadMessageCount } from "@/hooks/chat/useThreadList";

export function UnreadBadge({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={t("chat.list.unread", { count })}>
      <CountBadge count={count} />
    </View>
  );
}

export function TotalUnreadBadge(): ReactElement {
  return <UnreadBadge count={useUnreadMessageCount()} />;
}
