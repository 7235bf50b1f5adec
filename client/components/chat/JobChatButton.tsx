import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UnreadBadge } from "@/components/chat/UnreadBadge";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Column } from "@/components/ui/Layout";
import { spacing } from "@/constants/theme";
import { useJobUnreadCount } from "@/hooks/chat/useThreadHeader";

export interface JobChatButtonProps {
  subject: { type: "ride" | "order"; id: string };
  /** `pill` takes an equal share of a row of buttons; `icon` is a round button. */
  variant: "pill" | "icon";
}

export function JobChatButton({ subject, variant }: JobChatButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useJobUnreadCount(subject);
  const buttonProps = {
    icon: "chatbubble",
    label: t("chat.open"),
    onPress: () => navigation.navigate("Thread", { subject }),
  } as const;

  if (variant === "icon") {
    return <IconButton {...buttonProps} variant="tinted" badgeCount={unreadCount} />;
  }
  return (
    <Column flex style={styles.pill}>
      <Button {...buttonProps} variant="secondary" size="compact" style={styles.button} />
      <View style={styles.badge}>
        <UnreadBadge count={unreadCount} />
      </View>
    </Column>
  );
}

// A row shares its width after padding, so the wrapper takes the padding of a compact button.
const styles = StyleSheet.create({
  pill: { paddingHorizontal: spacing.md },
  button: { flexGrow: 1, marginHorizontal: -spacing.md },
  badge: { position: "absolute", top: -spacing.xs, end: 0, pointerEvents: "none" },
});
