import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { StopSymbol } from "@/components/map/MarkerIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Column, Row } from "@/components/ui/Layout";
import { RowText } from "@/components/ui/ListRow";
import { spacing } from "@/constants/theme";

const SYMBOL_SIZE = 16;

export interface TripStop {
  title: string;
  subtitle?: string;
  onPress?: () => void;
  /** A control at the end of the row, outside the area that `onPress` covers. */
  trailing?: ReactNode;
}

interface TripStopsProps {
  pickup: TripStop;
  dropoff: TripStop;
}

export function TripStops({ pickup, dropoff }: TripStopsProps): ReactElement {
  return (
    <Card variant="filled" style={styles.card}>
      <StopRow kind="pickup" {...pickup} />
      <View style={styles.divider}>
        <Divider />
      </View>
      <StopRow kind="dropoff" {...dropoff} />
    </Card>
  );
}

function StopRow({
  kind,
  title,
  subtitle,
  onPress,
  trailing,
}: TripStop & { kind: "pickup" | "dropoff" }): ReactElement {
  const content = (
    <Row style={styles.stop}>
      <StopSymbol kind={kind} size={SYMBOL_SIZE} />
      <RowText title={title} subtitle={subtitle} />
    </Row>
  );
  return (
    <Row gap="sm">
      <Column flex>
        {onPress ? <AppPressable onPress={() => onPress()}>{content}</AppPressable> : content}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.none, paddingVertical: spacing.none },
  stop: { minHeight: 56, paddingVertical: spacing.sm },
  divider: { marginStart: SYMBOL_SIZE + spacing.md },
});
