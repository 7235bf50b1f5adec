import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { getServerTime } from "@/api/serverTime";
import { useDirection } from "@/hooks/useLocale";
import { createFormatter, type Formatter } from "@/lib/format";

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const direction = useDirection();
  return useMemo(() => createFormatter(t, direction, getServerTime), [t, direction]);
}
