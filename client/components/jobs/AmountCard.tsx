import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BrandGradient } from "@/components/ui/BrandGradient";
import { Circle } from "@/components/ui/Circle";
import { Illustration } from "@/components/ui/Illustration";
import type { IllustrationName } from "@/constants/illustrations";
import { radii, spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";

interface AmountCardProps {
  title: string;
  amount: number;
  caption?: string;
  illustration?: IllustrationName;
}

export function AmountCard({
  title,
  amount,
  caption,
  illustration,
}: AmountCardProps): ReactElement {
  const { formatRupees } = useFormatter();
  return (
    <BrandGradient accessible style={styles.card}>
      {illustration && (
        <Circle size={64} color="onBrand" style={styles.illustration}>
          <Illustration name={illustration} size={42} />
        </Circle>
      )}
      <AppText color="onBrand" align="center">
        {title}
      </AppText>
      <AppText variant="amount" color="onBrand" numberOfLines={1} adjustsFontSizeToFit>
        {formatRupees(amount)}
      </AppText>
      {caption ? (
        <AppText variant="small" color="onBrand" align="center">
          {caption}
        </AppText>
      ) : null}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", padding: spacing.lg, borderRadius: radii.card },
  illustration: { marginBottom: spacing.sm },
});
