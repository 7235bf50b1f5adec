import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Layout";
import { sizes, spacing } from "@/constants/theme";

export function BackButton({ isFloating = false }: { isFloating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t("common.actions.back")}
      variant={isFloating ? "floating" : "plain"}
      onPress={navigation.goBack}
    />
  );
}

/** The header of a pushed screen: back button, centred title and an optional action. */
export function StackHeader({
  title,
  action,
}: {
  title?: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <Row gap="xs" style={styles.stackHeader}>
      <BackButton />
      <AppText
        role={title ? "heading" : undefined}
        variant="heading"
        align="center"
        numberOfLines={1}
        flex
      >
        {title}
      </AppText>
      <Row gap="none" style={styles.action}>
        {action}
      </Row>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The header of a tab: a large title and an optional action. */
export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactElement {
  return (
    <Row style={styles.tabHeader}>
      <Column flex>
        <AppText role="heading" variant={subtitle ? "title" : "largeTitle"} numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: { minHeight: 56, paddingHorizontal: spacing.xs },
  action: { minWidth: sizes.touchTarget },
  tabHeader: { minHeight: 68, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
