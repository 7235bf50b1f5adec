import type { FareBreakdown, RidePublic } from "@/api/generated";

export interface FareChange {
  estimatedFare: number;
  estimatedKm: number;
  recalculation: FareBreakdown;
  /** True if the final fare is less than `recalculation.total`. */
  isCapped: boolean;
}

/** Returns null unless the final fare of `ride` differs from its estimate. */
export function getFareChange(ride: RidePublic): FareChange | null {
  const { fareEstimate, fareRecalculation, finalFare } = ride;
  if (!fareRecalculation || finalFare === null || finalFare === fareEstimate) return null;
  return {
    estimatedFare: fareEstimate,
    estimatedKm: ride.distanceKm,
    recalculation: fareRecalculation,
    isCapped: finalFare < fareRecalculation.total,
  };
}
