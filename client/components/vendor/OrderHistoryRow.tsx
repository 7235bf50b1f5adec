import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { OrderSummaryPublic } from "@/api/generated";
import { JobStatusBadge } from "@/components/jobs/JobStatusBadge";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Layout";
import { spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { summarizeOrderLines } from "@/lib/orderLines";

export function OrderHistoryRow({ order }: { order: OrderSummaryPublic }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDateTime, formatRupees } = useFormatter();
  return (
    <AppPressable onPress={() => navigate("VendorOrder", { orderId: order.id })}>
      <Row style={styles.row}>
        <Column flex>
          <AppText variant="label">{t("vendor.order.title", { number: order.number })}</AppText>
          <AppText variant="small" numberOfLines={1}>
            {summarizeOrderLines(order.lines)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(order.endedAt)}
          </AppText>
        </Column>
        <Column gap="xs" align="flex-end">
          {order.status === "delivered" && (
            <AppText variant="label">{formatRupees(order.vendorAmount)}</AppText>
          )}
          <JobStatusBadge status={order.status} />
        </Column>
      </Row>
    </AppPressable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
