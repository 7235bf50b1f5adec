import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { LANGUAGES, LOCALES } from "@/constants/languages";
import { spacing } from "@/constants/theme";
import { useLocale } from "@/hooks/useLocale";
import { setLocale } from "@/stores/preferences";

export function LanguageOptions(): ReactElement {
  const { t } = useTranslation();
  const selectedLocale = useLocale();
  return (
    <Column role="radiogroup" gap="md">
      {LOCALES.map((locale) => {
        const isSelected = locale === selectedLocale;
        const { nativeName } = LANGUAGES[locale];
        const translatedName = t(`common.languages.${locale}`);
        return (
          <Card
            key={locale}
            isSelected={isSelected}
            onPress={() => setLocale(locale)}
            style={styles.option}
          >
            <Row>
              <AppText variant="heading">{nativeName}</AppText>
              <AppText variant="small" color="textSecondary" flex>
                {translatedName === nativeName ? "" : translatedName}
              </AppText>
              <Icon
                name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                size={26}
                color={isSelected ? "primary" : "control"}
              />
            </Row>
          </Card>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 60, justifyContent: "center", paddingVertical: spacing.sm },
});
