import type { ReactElement } from "react";

import { CountBadge } from "@/components/ui/Badge";
import { useNewOrders } from "@/hooks/vendor/useVendorOrders";

export function NewOrdersBadge(): ReactElement {
  return <CountBadge count={useNewOrders().length} />;
}
