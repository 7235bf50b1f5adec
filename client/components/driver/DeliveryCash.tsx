import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Layout";
import { radii, spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { createThemedStyles } from "@/hooks/useTheme";
import type { JobCash } from "@/lib/driverJob";

const AMOUNT_NAMES = ["cashToPay", "cashToCollect", "earning"] as const;

/** What a courier pays the restaurant, collects from the customer and keeps. */
export function DeliveryCash({ cash }: { cash: JobCash }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRupees } = useFormatter();
  return (
    <Row gap="xs" align="stretch" style={styles.row}>
      {AMOUNT_NAMES.map((name) => (
        <Column key={name} accessible flex justify="space-between">
          <AppText variant="caption" color="textSecondary" align="center">
            {t(`driver.cash.${name}`)}
          </AppText>
          <AppText
            variant="label"
            color={name === "earning" ? "primaryText" : "text"}
            align="center"
          >
            {formatRupees(cash[name])}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    padding: spacing.sm,
    borderRadius: radii.photo,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
