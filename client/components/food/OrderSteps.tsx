import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";

import type { OrderStatus } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { Circle } from "@/components/ui/Circle";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { ORDER_STEPS } from "@/lib/activity";

const STEP_ICONS = {
  placed: "receipt",
  accepted: "thumbs-up",
  preparing: "flame",
  ready: "bag-check",
  on_the_way: "bicycle",
  delivered: "home",
} as const;

export function OrderSteps({ status }: { status: OrderStatus }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = ORDER_STEPS.findIndex((step) => step === status);
  const currentStep = ORDER_STEPS[currentIndex];
  if (!currentStep) return null;

  /** Returns the style of the line that leads to the step at `index`. */
  function getLineStyle(index: number): StyleProp<ViewStyle> {
    if (index === 0 || index === ORDER_STEPS.length) return styles.line;
    return [styles.line, index <= currentIndex ? styles.completed : styles.pending];
  }

  const label = t("food.tracking.step", {
    number: currentIndex + 1,
    total: ORDER_STEPS.length,
    name: t(`food.steps.${currentStep}`),
  });
  return (
    <Row
      accessible
      role="group"
      aria-label={label}
      gap="none"
      align="flex-start"
      style={styles.bar}
    >
      {ORDER_STEPS.map((step, index) => {
        const isCurrent = index === currentIndex;
        const isPending = index > currentIndex;
        return (
          <Column key={step} flex gap="sm">
            <Row gap="none">
              <View style={getLineStyle(index)} />
              <Circle
                size={28}
                color={isPending ? "border" : "primary"}
                style={isCurrent && styles.current}
              >
                <Icon
                  name={index < currentIndex ? "checkmark" : STEP_ICONS[step]}
                  size={15}
                  color={isPending ? "control" : "onPrimary"}
                />
              </Circle>
              <View style={getLineStyle(index + 1)} />
            </Row>
            {/* Six scaled labels would overflow the row; the screen's title repeats the status. */}
            <AppText
              aria-hidden
              variant={isCurrent ? "captionLabel" : "caption"}
              color={isCurrent ? "text" : "textSecondary"}
              align="center"
              allowFontScaling={false}
              style={styles.label}
            >
              {t(`food.steps.${step}`)}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { marginHorizontal: -spacing.md, paddingTop: spacing.xs },
  line: { flex: 1, height: 3 },
  completed: { backgroundColor: colors.primary },
  pending: { backgroundColor: colors.border },
  current: { zIndex: 1, boxShadow: `0 0 0 4px ${colors.primaryTint}` },
  label: { fontSize: 11 },
}));
