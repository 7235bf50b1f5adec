import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { radii, shadows, sizes } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { MAX_QUANTITY } from "@/lib/cart";

interface QuantityStepperProps {
  /** The item's name, for screen readers. */
  name: string;
  quantity: number;
  onChange: (quantity: number) => void;
}

/** At zero, only its add button is shown. */
export function QuantityStepper({ name, quantity, onChange }: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.stepper}>
      {quantity > 0 && (
        <>
          <AppPressable
            aria-label={t("food.cart.removeOne", { name })}
            onPress={() => onChange(quantity - 1)}
            style={styles.button}
          >
            <Icon name={quantity === 1 ? "trash-outline" : "remove"} color="primaryText" />
          </AppPressable>
          <AppText variant="label" aria-live="polite">
            {quantity}
          </AppText>
        </>
      )}
      <AppPressable
        aria-label={t("food.cart.addOne", { name })}
        disabled={quantity >= MAX_QUANTITY}
        onPress={() => onChange(quantity + 1)}
        style={styles.button}
      >
        <Icon name="add" size={22} color="primaryText" />
      </AppPressable>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    borderRadius: radii.pill,
    backgroundColor: colors.elevated,
    boxShadow: shadows.control,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
}));
