import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabHeader } from "@/components/ui/ScreenHeader";
import { Toggle } from "@/components/ui/Toggle";
import { useIsOnline } from "@/hooks/useConnection";
import { useFormatter } from "@/hooks/useFormatter";
import { useOwnRestaurant, useSetRestaurantOpen } from "@/hooks/vendor/useOwnRestaurant";
import { useDailySales } from "@/hooks/vendor/useVendorOrders";

export function BoardHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatRupees, joinParts } = useFormatter();
  const isOnline = useIsOnline();
  const restaurant = useOwnRestaurant().data;
  const sales = useDailySales().data;
  const setOpen = useSetRestaurantOpen();

  if (!restaurant) return <TabHeader title={t("tabs.orders")} />;
  return (
    <TabHeader
      title={restaurant.name}
      subtitle={joinParts(
        t(restaurant.isOpen ? "vendor.board.open" : "vendor.board.closed"),
        sales &&
          sales.orderCount > 0 &&
          t("vendor.board.sales", { amount: formatRupees(sales.amount), count: sales.orderCount }),
      )}
      action={
        <Toggle
          label={t("vendor.board.openToggle")}
          value={restaurant.isOpen}
          disabled={!isOnline || setOpen.isPending || restaurant.status !== "approved"}
          onChange={setOpen.mutate}
        />
      }
    />
  );
}
