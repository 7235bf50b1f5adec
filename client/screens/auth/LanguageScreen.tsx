import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LanguageOptions } from "@/components/account/LanguageOptions";
import { AppText } from "@/components/ui/AppText";
import { BrandGradient } from "@/components/ui/BrandGradient";
import { Button } from "@/components/ui/Button";
import { Illustration } from "@/components/ui/Illustration";
import { Column, Row } from "@/components/ui/Layout";
import { LightStatusBar } from "@/components/ui/LightStatusBar";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { usePreferencesStore } from "@/stores/preferences";

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      <LightStatusBar />
      <BrandGradient style={[styles.hero, { paddingTop: insets.top + spacing.xxl }]}>
        <Row gap="xl">
          <Illustration name="car" size={72} />
          <Illustration name="food" size={72} />
          <Illustration name="shoppingBags" size={72} />
        </Row>
        <Row style={{ direction: "ltr" }}>
          <AppText variant="amount" color="onBrand">
            Rawan
          </AppText>
          <AppText variant="amount" color="onBrand" style={styles.localName}>
            روان
          </AppText>
        </Row>
        <AppText color="onBrand" align="center">
          {t("auth.tagline")}
        </AppText>
      </BrandGradient>
      <Column gap="lg" style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
        <AppText role="heading" variant="title">
          {t("auth.chooseLanguage")}
        </AppText>
        <LanguageOptions />
        <Button
          label={t("common.actions.continue")}
          onPress={() => usePreferencesStore.setState({ hasChosenLocale: true })}
        />
      </Column>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: radii.sheet + spacing.xl,
  },
  localName: { opacity: 0.85 },
  panel: {
    marginTop: -radii.sheet,
    padding: spacing.xl,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
