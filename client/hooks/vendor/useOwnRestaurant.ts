import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import {
  type OwnRestaurantPublic,
  type RestaurantUpdate,
  setRestaurantOpen,
  submitRestaurantApplication,
  updateOwnRestaurant,
} from "@/api/generated";
import { getVendorAccountOptions } from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/queryClient";
import { PERSISTED_QUERY_OPTIONS } from "@/api/queryPersistence";
import { usePermissions } from "@/hooks/usePermissions";

export interface PollingOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
}

/** The user's restaurant in any status, or null if the user has not applied. */
export function useOwnRestaurant(
  options?: PollingOptions,
): UseQueryResult<OwnRestaurantPublic | null> {
  return useQuery({
    ...getVendorAccountOptions(),
    ...PERSISTED_QUERY_OPTIONS,
    ...options,
    select: (account) => account.restaurant,
  });
}

export function storeOwnRestaurant(restaurant: OwnRestaurantPublic): void {
  queryClient.setQueryData(getVendorAccountOptions().queryKey, { restaurant });
}

export async function sendRestaurantApplication(body: RestaurantUpdate): Promise<void> {
  storeOwnRestaurant((await submitRestaurantApplication({ body })).data);
}

export async function saveRestaurant(body: RestaurantUpdate): Promise<void> {
  storeOwnRestaurant((await updateOwnRestaurant({ body })).data);
}

export function useSetRestaurantOpen(): UseMutationResult<OwnRestaurantPublic, Error, boolean> {
  const { t } = useTranslation();
  const { suggestPermission } = usePermissions();
  return useMutation({
    mutationFn: async (isOpen: boolean) => (await setRestaurantOpen({ body: { isOpen } })).data,
    onSuccess: (restaurant) => {
      storeOwnRestaurant(restaurant);
      if (restaurant.isOpen) {
        void suggestPermission("notifications", { reason: t("vendor.board.notificationsReason") });
      }
    },
  });
}
