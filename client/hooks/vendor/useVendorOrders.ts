import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { DailySalesPublic, OrderPublic, OrderSummaryPublic } from "@/api/generated";
import {
  getDailySalesOptions,
  getDailySalesQueryKey,
  getOrderBoardOptions,
  getOrderOptions,
  listRestaurantOrdersInfiniteOptions,
  listRestaurantOrdersInfiniteQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { storeOrder } from "@/api/jobCache";
import { queryClient } from "@/api/queryClient";
import { PERSISTED_QUERY_OPTIONS } from "@/api/queryPersistence";
import { type PagedQuery, usePagedQuery } from "@/hooks/usePagedQuery";
import type { PollingOptions } from "@/hooks/vendor/useOwnRestaurant";
import { filterOrdersByStage, mergeBoardOrder } from "@/lib/orderBoard";

// The total resets at midnight, which sends no event.
const SALES_REFETCH_INTERVAL_MS = 5 * 60_000;

export function useOrderBoard(options?: PollingOptions): UseQueryResult<OrderPublic[]> {
  return useQuery({
    ...getOrderBoardOptions(),
    ...PERSISTED_QUERY_OPTIONS,
    ...options,
    select: (page) => page.items,
  });
}

/** Reads the unanswered orders from the cached board, and makes no request. */
export function useNewOrders(): OrderPublic[] {
  return filterOrdersByStage(useOrderBoard({ enabled: false }).data ?? [], "new");
}

export function useDailySales(): UseQueryResult<DailySalesPublic> {
  return useQuery({ ...getDailySalesOptions(), refetchInterval: SALES_REFETCH_INTERVAL_MS });
}

export function useOrderHistory(): PagedQuery<OrderSummaryPublic> {
  return usePagedQuery(listRestaurantOrdersInfiniteOptions());
}

/** Applies an order from a response or an event to the board, the sales and the history. */
export function storeVendorOrder(received: OrderPublic): void {
  // The order's own cache entry keeps the highest version even after the order leaves the board.
  storeOrder(received);
  const orderKey = getOrderOptions({ path: { order_id: received.id } }).queryKey;
  const order = queryClient.getQueryData(orderKey) ?? received;

  updateBoard(order);
  if (order.endedAt) {
    void queryClient.invalidateQueries({ queryKey: getDailySalesQueryKey() });
    void queryClient.invalidateQueries({ queryKey: listRestaurantOrdersInfiniteQueryKey() });
  }
}

function updateBoard(order: OrderPublic): void {
  const { queryKey } = getOrderBoardOptions();
  queryClient.setQueryData(
    queryKey,
    (board) => board && { ...board, items: mergeBoardOrder(board.items, order) },
  );
  // A response in flight may predate `order` and would overwrite it.
  if (queryClient.isFetching({ queryKey })) {
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
}
