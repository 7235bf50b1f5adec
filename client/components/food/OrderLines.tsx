import type { ReactElement } from "react";
import { View } from "react-native";

import type { OrderLine } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Layout";
import { radii, spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { createThemedStyles } from "@/hooks/useTheme";

export function OrderLines({ lines }: { lines: OrderLine[] }): ReactElement {
  const styles = useStyles();
  const { formatRupees } = useFormatter();
  return (
    <Column gap="sm">
      {lines.map((line) => (
        <Row key={line.itemId} accessible>
          <View style={styles.quantity}>
            <AppText variant="smallLabel" color="primaryText" align="center">
              {`${line.qty}×`}
            </AppText>
          </View>
          <AppText flex>{line.name}</AppText>
          <AppText variant="small">{formatRupees(line.price * line.qty)}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quantity: {
    justifyContent: "center",
    minWidth: 34,
    minHeight: 28,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.primaryTint,
  },
}));
