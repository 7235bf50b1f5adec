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
        <Row key={line.itemId} accessible align="flex-start">
          <View style={styles.quantity}>
            <AppText variant="smallLabel" color="primaryText" align="center">
              {`${line.qty}×`}
            </AppText>
          </View>
          <Row wrap style={styles.text}>
            <AppText style={styles.name}>{line.name}</AppText>
            <AppText variant="small" style={styles.amount}>
              {formatRupees(line.price * line.qty)}
            </AppText>
          </Row>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The amount wraps under a long name.
  text: { flex: 1, alignSelf: "center", rowGap: 0 },
  name: { maxWidth: "100%" },
  amount: { marginStart: "auto" },
  quantity: {
    justifyContent: "center",
    minWidth: 34,
    minHeight: 28,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.primaryTint,
  },
}));
