import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { DailySalesPublic } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { BrandGradient } from "@/components/ui/BrandGradient";
import { radii, spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";

export function DailySalesCard({ sales }: { sales: DailySalesPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatRupees } = useFormatter();
  return (
    <BrandGradient accessible style={styles.card}>
      <AppText variant="smallLabel" color="onBrand">
        {t("vendor.sales.title")}
      </AppText>
      <AppText variant="amount" color="onBrand" numberOfLines={1} adjustsFontSizeToFit>
        {formatRupees(sales.amount)}
      </AppText>
      <AppText variant="small" color="onBrand">
        {t("vendor.sales.orderCount", { count: sales.orderCount })}
      </AppText>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg, borderRadius: radii.card } });
