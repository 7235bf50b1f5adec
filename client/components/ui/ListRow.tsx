import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Circle } from "@/components/ui/Circle";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { spacing, type Tone, tones } from "@/constants/theme";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of the icon, such as an avatar or a photo. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = "success",
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
}: ListRowProps): ReactElement {
  const content = (
    <Row style={styles.row}>
      {icon && (
        <Circle size={40} color={tones[tone].tint}>
          <Icon name={icon} color={tones[tone].text} />
        </Circle>
      )}
      {leading}
      <RowText title={title} subtitle={subtitle} isDanger={tone === "danger"} />
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Row>
  );
  return onPress ? <AppPressable onPress={() => onPress()}>{content}</AppPressable> : content;
}

interface RowTextProps {
  title: string;
  subtitle?: ListRowProps["subtitle"];
  isDanger?: boolean;
}

export function RowText({ title, subtitle, isDanger }: RowTextProps): ReactElement {
  return (
    <Column flex>
      <AppText variant="label" color={isDanger ? "danger" : "text"} numberOfLines={2}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 56, paddingVertical: spacing.md } });
