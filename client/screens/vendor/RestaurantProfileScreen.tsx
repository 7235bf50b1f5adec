import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Divider } from "@/components/ui/Divider";
import { Column } from "@/components/ui/Layout";
import { PagedList } from "@/components/ui/PagedList";
import { QueryFallback } from "@/components/ui/QueryView";
import { Screen, ScrollScreen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StateView } from "@/components/ui/StateView";
import { DailySalesCard } from "@/components/vendor/DailySalesCard";
import { OrderHistoryRow } from "@/components/vendor/OrderHistoryRow";
import { RestaurantSummaryCard } from "@/components/vendor/RestaurantSummaryCard";
import { spacing } from "@/constants/theme";
import { useOwnRestaurant } from "@/hooks/vendor/useOwnRestaurant";
import { useDailySales, useOrderHistory } from "@/hooks/vendor/useVendorOrders";

export function RestaurantProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const restaurant = useOwnRestaurant();
  const sales = useDailySales().data;
  const history = useOrderHistory();
  const header = <TabHeader title={t("tabs.restaurant")} />;

  if (!restaurant.data) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={restaurant} />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <PagedList
        query={history}
        renderItem={({ item }) => <OrderHistoryRow order={item} />}
        ItemSeparatorComponent={Divider}
        header={
          <Column gap="lg" style={styles.summary}>
            {sales && <DailySalesCard sales={sales} />}
            <RestaurantSummaryCard restaurant={restaurant.data} />
            <SectionHeader title={t("vendor.history.title")} />
          </Column>
        }
        emptyState={
          <StateView
            illustration="receipt"
            title={t("vendor.history.emptyTitle")}
            message={t("vendor.history.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: spacing.sm } });
