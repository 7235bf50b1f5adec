import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { radii, spacing, type Tone, tones } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle",
  success: "checkmark-circle",
  warning: "alert-circle",
  danger: "alert-circle",
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = "warning", icon, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = tones[tone];
  return (
    <Row role="alert" aria-live="polite" style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={text} />
      <AppText variant="small" color={text} flex style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="link" size="compact" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.field },
  message: { paddingVertical: spacing.md },
});
