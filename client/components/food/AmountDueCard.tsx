import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OrderPublic } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { useFormatter } from "@/hooks/useFormatter";
import { summarizeOrderLines } from "@/lib/orderLines";

export function AmountDueCard({ order }: { order: OrderPublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRupees } = useFormatter();
  return (
    <Card
      variant="filled"
      onPress={() => navigation.navigate("OrderReceipt", { orderId: order.id })}
    >
      <Row>
        <Column flex>
          <AppText variant="label">
            {t("food.tracking.keepCashReady", { amount: formatRupees(order.total) })}
          </AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {summarizeOrderLines(order.lines)}
          </AppText>
        </Column>
        <AppText variant="smallLabel" color="primaryText">
          {t("food.tracking.details")}
        </AppText>
      </Row>
    </Card>
  );
}
