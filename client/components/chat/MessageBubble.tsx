import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { dequeueMessage, retryMessage } from "@/api/messageQueue";
import { MessagePhoto } from "@/components/chat/MessagePhoto";
import { MessageStatus } from "@/components/chat/MessageStatus";
import { UserText } from "@/components/chat/UserText";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { radii, spacing } from "@/constants/theme";
import type { ThreadMessage } from "@/hooks/chat/useThreadMessages";
import { useServices } from "@/hooks/useServices";
import { createThemedStyles } from "@/hooks/useTheme";

const CONTENT_COLORS = {
  received: { text: "text", status: "textSecondary" },
  sent: { text: "onPrimary", status: "onPrimary" },
  pending: { text: "onPrimary", status: "onPrimary" },
  failed: { text: "text", status: "danger" },
} as const;

export function MessageBubble({ message }: { message: ThreadMessage }): ReactElement {
  const styles = useStyles();
  const { status, text, imageUrl } = message;
  const isOwn = status !== "received";
  const colors = CONTENT_COLORS[status];
  return (
    <Column align={isOwn ? "flex-end" : "flex-start"} style={styles.row}>
      <View
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.received,
          status === "failed" && styles.failed,
          imageUrl !== null && styles.withPhoto,
        ]}
      >
        {imageUrl !== null && <MessagePhoto message={message} imageUrl={imageUrl} />}
        <View style={styles.content}>
          {text ? <UserText text={text} color={colors.text} /> : null}
          <MessageStatus message={message} color={colors.status} />
        </View>
      </View>
      {status === "failed" && <FailureActions message={message} />}
    </Column>
  );
}

function FailureActions({ message }: { message: ThreadMessage }): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const styles = useStyles();
  return (
    <>
      <AppText role="alert" variant="caption" color="danger" align="end" style={styles.error}>
        {message.errorMessage}
      </AppText>
      <Row gap="xl">
        <Button
          variant="link"
          size="compact"
          icon="refresh"
          label={t("common.actions.retry")}
          onPress={() => retryMessage(message.clientId)}
        />
        <Button
          variant="dangerLink"
          size="compact"
          icon="trash-outline"
          label={t("common.actions.delete")}
          onPress={() => dequeueMessage(photos, message.clientId)}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingBottom: spacing.sm },
  bubble: { maxWidth: "82%", padding: spacing.xs, borderRadius: radii.photo + spacing.xs },
  own: { borderBottomEndRadius: spacing.xs, backgroundColor: colors.primary },
  received: { borderBottomStartRadius: spacing.xs, backgroundColor: colors.surface },
  failed: { backgroundColor: colors.dangerTint },
  withPhoto: { width: 240 },
  content: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  error: { paddingTop: spacing.xs },
}));
