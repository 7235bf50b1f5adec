import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/hooks/useFormatter";
import type { CartChange } from "@/lib/cart";
import { useCartStore } from "@/stores/cart";

export function CartChangeNotices(): ReactNode {
  const { t } = useTranslation();
  const { formatRupees } = useFormatter();
  const changes = useCartStore((state) => state.changes);

  function describeChange(change: CartChange): string {
    if (change.kind === "unavailable") return t("food.changes.unavailable", { name: change.name });
    return t(`food.changes.${change.kind}`, {
      name: change.name,
      oldAmount: formatRupees(change.oldAmount),
      newAmount: formatRupees(change.newAmount),
    });
  }

  return changes.map((change, index) => <Notice key={index} message={describeChange(change)} />);
}
