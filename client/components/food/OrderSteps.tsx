import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { OrderStatus } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { Circle } from "@/components/ui/Circle";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

const STEPS = [
  { status: "placed", icon: "receipt" },
  { status: "accepted", icon: "thumbs-up" },
  { status: "preparing", icon: "flame" },
  { status: "ready", icon: "bag-check" },
  { status: "on_the_way", icon: "bicycle" },
  { status: "delivered", icon: "home" },
] as const;

export function OrderSteps({ status }: { status: OrderStatus }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STEPS.findIndex((step) => step.status === status);
  const currentStep = STEPS[currentIndex];
  if (!currentStep) return null;

  const label = t("food.tracking.step", {
    number: currentIndex + 1,
    total: STEPS.length,
    name: t(`food.steps.${currentStep.status}`),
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
      {STEPS.map((step, index) => {
        const isCurrent = index === currentIndex;
        const isReached = index <= currentIndex;
        return (
          <Column key={step.status} flex gap="sm">
            <Row gap="none">
              <View
                style={[styles.line, index > 0 && (isReached ? styles.done : styles.pending)]}
              />
              <Circle
                size={28}
                color={isReached ? "primary" : "border"}
                style={isCurrent && styles.current}
              >
                <Icon
                  name={index < currentIndex ? "checkmark" : step.icon}
                  size={15}
                  color={isReached ? "onPrimary" : "control"}
                />
              </Circle>
              <View
                style={[
                  styles.line,
                  index < STEPS.length - 1 && (index < currentIndex ? styles.done : styles.pending),
                ]}
              />
            </Row>
            {/* Six labels leave no room to scale; the screen's title repeats the status. */}
            <AppText
              variant={isCurrent ? "captionLabel" : "caption"}
              color={isCurrent ? "text" : "textSecondary"}
              align="center"
              allowFontScaling={false}
              style={styles.label}
            >
              {t(`food.steps.${step.status}`)}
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
  done: { backgroundColor: colors.primary },
  pending: { backgroundColor: colors.border },
  current: { zIndex: 1, boxShadow: `0 0 0 4px ${colors.primaryTint}` },
  label: { fontSize: 11 },
}));
