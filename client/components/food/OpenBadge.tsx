import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";

export function OpenBadge({ isOpen }: { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  if (isOpen) return <Badge tone="success" label={t("food.restaurants.open")} />;
  return <Badge tone="overlay" label={t("food.restaurants.closed")} />;
}
