import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Layout";
import { formatNumber } from "@/lib/format";

interface MetricCardProps {
  value: number;
  label: string;
  detail?: string;
  onPress?: () => void;
}

export function MetricCard({ value, label, detail, onPress }: MetricCardProps): ReactElement {
  return (
    <Card variant="filled" onPress={onPress} style={styles.card}>
      <Column accessible={!onPress}>
        <AppText variant="largeTitle">{formatNumber(value)}</AppText>
        <AppText variant="small" color="textSecondary">
          {label}
        </AppText>
        {detail ? (
          <AppText variant="captionLabel" color="primaryText">
            {detail}
          </AppText>
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
