import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { DailyEarnings, EarningsSummaryPublic } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { BrandGradient } from "@/components/ui/BrandGradient";
import { Column, Row } from "@/components/ui/Layout";
import { radii, spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { createThemedStyles } from "@/hooks/useTheme";
import { formatNumber } from "@/lib/format";

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

export type EarningsPeriod = "today" | "week";

interface EarningsCardProps {
  summary: EarningsSummaryPublic;
  period: EarningsPeriod;
}

export function EarningsCard({ summary, period }: EarningsCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatRupees, joinParts } = useFormatter();
  const total = summary[period];

  function formatEarningsDate(day: DailyEarnings = summary.today): string {
    // A date without a time is parsed as UTC, which can be another day on the phone.
    return formatDate(`${day.date}T00:00:00`);
  }

  return (
    <BrandGradient style={styles.card}>
      <Column accessible>
        <AppText variant="small" color="onBrand">
          {period === "today"
            ? formatEarningsDate(summary.today)
            : `${formatEarningsDate(summary.days[0])} – ${formatEarningsDate(summary.days.at(-1))}`}
        </AppText>
        <AppText variant="amount" color="onBrand" numberOfLines={1} adjustsFontSizeToFit>
          {formatRupees(total.amount)}
        </AppText>
        <AppText variant="small" color="onBrand">
          {joinParts(
            t("driver.earnings.rideCount", { count: total.rideCount }),
            t("driver.earnings.deliveryCount", { count: total.deliveryCount }),
          )}
        </AppText>
      </Column>
      {period === "week" && <WeekChart summary={summary} />}
    </BrandGradient>
  );
}

function WeekChart({ summary }: { summary: EarningsSummaryPublic }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRupees } = useFormatter();
  const weekdays = t("driver.earnings.weekdays").split(",");
  const maxAmount = Math.max(1, ...summary.days.map((day) => day.amount));

  return (
    <Row gap="none" align="flex-end">
      {summary.days.map(({ date, amount }, index) => {
        const isToday = date === summary.today.date;
        const height = Math.max(MIN_BAR_HEIGHT, (amount / maxAmount) * MAX_BAR_HEIGHT);
        return (
          <Column
            key={date}
            accessible
            role="img"
            aria-label={`${weekdays[index]}: ${formatRupees(amount)}`}
            flex
            gap="xs"
            align="center"
          >
            {amount > 0 && <ChartLabel text={formatNumber(amount)} isBold={isToday} />}
            <View style={[styles.bar, isToday && styles.todayBar, { height }]} />
            <ChartLabel text={weekdays[index]} isBold={isToday} />
          </Column>
        );
      })}
    </Row>
  );
}

function ChartLabel({ text, isBold }: { text: string | undefined; isBold: boolean }): ReactElement {
  return (
    <AppText
      variant={isBold ? "captionLabel" : "caption"}
      color="onBrand"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  bar: { width: 26, borderRadius: radii.small, backgroundColor: colors.onBrand, opacity: 0.5 },
  todayBar: { backgroundColor: colors.accent, opacity: 1 },
}));
