import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Illustration } from "@/components/ui/Illustration";
import { Row } from "@/components/ui/Layout";
import type { IllustrationName } from "@/constants/illustrations";
import { spacing } from "@/constants/theme";
import { useAppMode, useAvailableModes } from "@/hooks/account/useAppMode";
import { type AppMode, setAppMode } from "@/stores/session";

const MODE_ILLUSTRATIONS: Record<AppMode, IllustrationName> = {
  customer: "shoppingBags",
  driver: "car",
  vendor: "cooking",
  admin: "clipboard",
};

export function ModeSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const currentMode = useAppMode();
  const modes = useAvailableModes();
  if (modes.length === 1) return null;
  return (
    <Row role="radiogroup" wrap gap="sm" align="stretch">
      {modes.map((mode) => (
        <Card
          key={mode}
          isSelected={mode === currentMode}
          onPress={() => setAppMode(mode)}
          style={styles.option}
        >
          <Row gap="sm">
            <Illustration name={MODE_ILLUSTRATIONS[mode]} size={36} />
            <AppText variant="smallLabel" flex>
              {t(`account.modes.${mode}`)}
            </AppText>
          </Row>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexBasis: "45%", padding: spacing.md },
});
