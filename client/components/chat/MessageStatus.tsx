import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import type { ColorName } from "@/constants/theme";
import type { ThreadMessage } from "@/hooks/chat/useThreadMessages";
import { useFormatter } from "@/hooks/useFormatter";

export const MESSAGE_STATUS_ICONS = { pending: "time-outline", failed: "alert-circle" } as const;

interface MessageStatusProps {
  message: ThreadMessage;
  color: ColorName;
}

export function MessageStatus({ message, color }: MessageStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { status, sentAt } = message;
  const isQueued = status === "pending" || status === "failed";
  return (
    <Row gap="xs" justify="flex-end">
      {isQueued && <Icon name={MESSAGE_STATUS_ICONS[status]} size={14} color={color} />}
      <AppText variant="caption" color={color}>
        {isQueued ? t(`chat.status.${status}`) : formatTime(sentAt)}
      </AppText>
      {status === "sent" && (
        <View accessible role="img" aria-label={t("chat.status.sent")}>
          <Icon name="checkmark" size={14} color={color} />
        </View>
      )}
    </Row>
  );
}
