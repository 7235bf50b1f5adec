import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/AppPressable";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { spacing } from "@/constants/theme";

const RATINGS = [1, 2, 3, 4, 5] as const;

interface StarRatingInputProps {
  value: number;
  onChange: (rating: number) => void;
}

export function StarRatingInput({ value, onChange }: StarRatingInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" gap="xs">
      {RATINGS.map((rating) => (
        <AppPressable
          key={rating}
          role="radio"
          aria-label={t("rides.rating.stars", { count: rating })}
          aria-checked={rating === value}
          onPress={() => onChange(rating)}
          style={styles.touchTarget}
        >
          <Star size={40} isFilled={rating <= value} />
        </AppPressable>
      ))}
    </Row>
  );
}

export function StarRating({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t("rides.rating.stars", { count: value })} gap="xs">
      {RATINGS.map((rating) => (
        <Star key={rating} size={18} isFilled={rating <= value} />
      ))}
    </Row>
  );
}

function Star({ size, isFilled }: { size: number; isFilled: boolean }): ReactElement {
  return (
    <Icon
      name={isFilled ? "star" : "star-outline"}
      size={size}
      color={isFilled ? "accent" : "control"}
    />
  );
}

const styles = StyleSheet.create({ touchTarget: { padding: spacing.xs } });
