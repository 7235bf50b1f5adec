import { useTranslation } from "react-i18next";

import { getServerTime } from "@/api/serverTime";
import type { Tone } from "@/constants/theme";
import { DAY_MS } from "@/lib/format";

const WARNING_DAY_COUNT = 7;

/** Returns a function that describes the time left to complete a deletion request. */
export function useDeletionDeadline(): (dueAt: string) => { label: string; tone: Tone } {
  const { t } = useTranslation();
  return (dueAt) => {
    const count = Math.ceil((Date.parse(dueAt) - getServerTime()) / DAY_MS);
    if (count <= 0) return { label: t("admin.overdue"), tone: "danger" };
    const tone = count <= WARNING_DAY_COUNT ? "warning" : "neutral";
    return { label: t("admin.deletions.dueIn", { count }), tone };
  };
}
