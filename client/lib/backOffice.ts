import type { TFunction } from "i18next";

import type { ContactPublic, DriverStatus, RestaurantStatus } from "@/api/generated";
import type { Tone } from "@/constants/theme";
import { DAY_MS } from "@/lib/format";

const DELETION_WARNING_DAYS = 7;

export type ApplicationStatus = DriverStatus & RestaurantStatus;

/** A deleted or newly registered account has an empty `name`. */
export function getContactName(
  t: TFunction,
  { name, phone }: Pick<ContactPublic, "name" | "phone">,
): string {
  return name || t(phone ? "admin.people.unnamed" : "common.deletedUser");
}

export function describeDeletionDeadline(
  t: TFunction,
  dueAt: string,
  now: number,
): { label: string; tone: Tone } {
  const remainingDays = Math.ceil((Date.parse(dueAt) - now) / DAY_MS);
  if (remainingDays <= 0) return { label: t("admin.overdue"), tone: "danger" };
  return {
    label: t("admin.deletions.dueIn", { count: remainingDays }),
    tone: remainingDays <= DELETION_WARNING_DAYS ? "warning" : "neutral",
  };
}
