import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { HttpStatusCode, isAxiosError } from "axios";
import { useEffect } from "react";

import { getErrorBody } from "@/api/errors";
import {
  createOrder,
  type OrderCreate,
  type OrderPublic,
  type OrderQuotePublic,
  type Place,
  quoteOrder,
} from "@/api/generated";
import { storeOrder } from "@/api/jobCache";
import { INLINE_ERROR_OPTIONS, invalidateTags, queryClient } from "@/api/queryClient";
import { useSavedPlaces } from "@/hooks/places/useSavedPlaces";
import { useLocale } from "@/hooks/useLocale";
import { type Cart, isRequestedOrder, serializeCart } from "@/lib/cart";
import { endOrderAttempt, reconcileCart, replaceCart, useCartStore } from "@/stores/cart";
import { showToast } from "@/stores/toast";

const QUOTE_QUERY_KEY = "orderQuote";
/** The errors of `POST /orders` whose cause a new quote shows as a notice. */
const QUOTE_ERROR_CODES = [
  "below_minimum",
  "items_unavailable",
  "out_of_range",
  "restaurant_closed",
  "restaurant_unavailable",
  "total_changed",
];

/** The last chosen delivery address, or else the saved home. */
export function useDeliveryAddress(): Place | undefined {
  const { data: savedPlaces } = useSavedPlaces();
  const address = useCartStore((state) => state.address);
  return address ?? savedPlaces?.find((saved) => saved.kind === "home")?.place;
}

/** Prices `cart` on the server, and updates the stored cart from each quote. */
export function useOrderQuote(
  cart: Cart,
  address: Place | undefined,
): UseQueryResult<OrderQuotePublic> {
  const body = { ...serializeCart(cart), address };
  const query = useQuery({
    // The server words the quote's problem in the request's language.
    queryKey: [QUOTE_QUERY_KEY, body, useLocale()],
    queryFn: async ({ signal }) => (await quoteOrder({ body, signal })).data,
    staleTime: 0,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });

  useEffect(() => {
    if (query.data) reconcileCart(query.data);
  }, [query.data]);

  const changeCount = useCartStore((state) => state.changes.length);
  const isClosed = query.data?.problem?.code === "restaurant_closed";
  useEffect(() => {
    if (changeCount > 0 || isClosed) void invalidateTags("restaurants");
  }, [changeCount, isClosed]);

  return query;
}

export function useCreateOrder(): UseMutationResult<OrderPublic, Error, OrderCreate> {
  return useMutation({
    ...INLINE_ERROR_OPTIONS,
    mutationFn: async (body) => (await createOrder({ body })).data,
    onSuccess: (order, request) => {
      storeOrder(order);
      void invalidateTags("activity", "profile");
      // The user can leave checkout and fill another cart while the request is pending.
      if (useCartStore.getState().cart?.clientId !== request.clientId) return;
      if (isRequestedOrder(order, request)) replaceCart(null);
      else endOrderAttempt();
    },
    onError: async (error) => {
      const body = getErrorBody(error);
      if (body && !QUOTE_ERROR_CODES.includes(body.code)) {
        showToast({ kind: "error", message: body.message });
      }
      // Only a conflict proves that the server has no order with this clientId.
      if (!isAxiosError(error) || error.response?.status !== HttpStatusCode.Conflict) return;
      endOrderAttempt();
      await queryClient.invalidateQueries({ queryKey: [QUOTE_QUERY_KEY] });
    },
  });
}
