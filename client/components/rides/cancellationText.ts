import type { TFunction } from "i18next";

import type { RidePublic } from "@/api/generated";

/** Describes who or what ended a cancelled `ride`. */
export function getCancellationText(
  t: TFunction,
  ride: RidePublic,
): { title: string; message: string } {
  const cause = ride.cancelCause ?? ride.cancelledBy ?? "customer";
  return {
    title: t(`rides.cancelled.${cause}`),
    message: ride.cancelReason
      ? t("rides.cancelled.noFareWithReason", { reason: ride.cancelReason })
      : t("rides.cancelled.noFare"),
  };
}
