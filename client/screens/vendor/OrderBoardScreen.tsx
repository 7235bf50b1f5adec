import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import type { OrderPublic } from "@/api/generated";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { QueryFallback } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { BoardEmptyState } from "@/components/vendor/BoardEmptyState";
import { BoardHeader } from "@/components/vendor/BoardHeader";
import { BoardOrderCard } from "@/components/vendor/BoardOrderCard";
import { EndedOrderNotice } from "@/components/vendor/EndedOrderNotice";
import { spacing } from "@/constants/theme";
import { useOnScreenTarget } from "@/hooks/notifications/useOnScreenTarget";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useServices } from "@/hooks/useServices";
import { useNewOrders, useOrderBoard } from "@/hooks/vendor/useVendorOrders";
import {
  BOARD_STAGES,
  type BoardStage,
  filterOrdersByStage,
  getBoardStage,
} from "@/lib/orderBoard";

export function OrderBoardScreen(): ReactElement {
  const { t } = useTranslation();
  const { attention } = useServices();
  const board = useOrderBoard();
  const refreshControl = useRefreshControl(board.refetch);
  const [stage, setStage] = useState<BoardStage>("new");
  const orders = board.data ?? [];
  const visibleOrders = filterOrdersByStage(orders, stage);
  const newOrderCount = useNewOrders().length;
  const newOrdersLabel =
    newOrderCount > 0 ? t("vendor.board.seeNewOrders", { count: newOrderCount }) : undefined;

  useFocusEffect(useCallback(() => attention.keepScreenAwake(), [attention]));
  useOnScreenTarget("vendor_orders");
  useAnnouncement(newOrdersLabel);

  function getStageLabel(value: BoardStage): string {
    const name = t(`vendor.stages.${value}.name`);
    const orderCount = filterOrdersByStage(orders, value).length;
    return orderCount > 0 ? `${name} ${orderCount}` : name;
  }

  function handleOrderUpdated(order: OrderPublic): void {
    // The selection moves with a stage's only order, so that it does not stay on an empty list.
    if (visibleOrders.length === 1) setStage(getBoardStage(order) ?? "new");
  }

  return (
    <Screen
      header={<BoardHeader />}
      offlineMessage={t("vendor.board.offline")}
      footer={
        stage !== "new" &&
        newOrdersLabel && (
          <Button icon="notifications" label={newOrdersLabel} onPress={() => setStage("new")} />
        )
      }
    >
      <Column gap="sm" style={styles.controls}>
        <SegmentedControl
          options={BOARD_STAGES.map((value) => ({ value, label: getStageLabel(value) }))}
          value={stage}
          onChange={setStage}
        />
        <EndedOrderNotice />
      </Column>
      <FlatList
        key={stage}
        data={visibleOrders}
        renderItem={({ item }) => <BoardOrderCard order={item} onUpdated={handleOrderUpdated} />}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          board.data ? (
            <BoardEmptyState stage={stage} />
          ) : (
            <QueryFallback query={board} skeleton={<BoardSkeleton />} />
          )
        }
      />
    </Screen>
  );
}

function BoardSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={240} radius="card" />
      <SkeletonBlock height={200} radius="card" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
