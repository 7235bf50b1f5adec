import type {
  DriverProfilePublic,
  EarningPublic,
  EarningsSummaryPublic,
  OfferPublic,
} from "@/api/generated";
import { QISSA_KHWANI, SADDAR } from "@tests/factories/places";
import { TRIP_POLYLINE } from "@tests/factories/rides";

export const OFFER_TIMEOUT_MS = 20_000;

export function buildDriverProfile(
  overrides: Partial<DriverProfilePublic> = {},
): DriverProfilePublic {
  return {
    userId: "user-1",
    vehicleType: "bike",
    vehicleModel: "Honda CD 70",
    vehicleColor: "Red",
    plate: "BC 4821",
    rating: null,
    ratingCount: 0,
    licencePhoto: { id: "photo-1", url: "/photos/photo-1", thumbnailUrl: "/photos/photo-1" },
    status: "approved",
    statusReason: null,
    appliedAt: "2027-01-04T08:00:00Z",
    online: false,
    ...overrides,
  };
}

/** Builds an open offer for the ride of `buildRide`. */
export function buildOffer(overrides: Partial<OfferPublic> = {}): OfferPublic {
  return {
    id: "offer-1",
    jobType: "ride",
    jobId: "ride-1",
    status: "open",
    vehicleType: "bike",
    pickup: SADDAR,
    dropoff: QISSA_KHWANI,
    approach: { distanceKm: 2.3, durationMin: 6, polyline: TRIP_POLYLINE },
    trip: { distanceKm: 3.4, durationMin: 9, polyline: TRIP_POLYLINE },
    earning: 140,
    cashToCollect: 140,
    cashToPay: 0,
    restaurantName: null,
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + OFFER_TIMEOUT_MS).toISOString(),
    ...overrides,
  };
}

/** Builds an open offer for the order of `buildOrder`. */
export function buildDeliveryOffer(overrides: Partial<OfferPublic> = {}): OfferPublic {
  return buildOffer({
    id: "offer-2",
    jobType: "delivery",
    jobId: "order-1",
    restaurantName: "Dera Kabab House",
    earning: 100,
    cashToCollect: 700,
    cashToPay: 600,
    ...overrides,
  });
}

export function buildEarning(overrides: Partial<EarningPublic> = {}): EarningPublic {
  return {
    id: "earning-1",
    jobType: "ride",
    jobId: "ride-1",
    amount: 140,
    label: QISSA_KHWANI.label,
    distanceKm: 3.4,
    at: new Date().toISOString(),
    ...overrides,
  };
}

/** Builds the summary of a Friday with Rs 2,340, in a week with Rs 11,480. */
export function buildEarningsSummary(): EarningsSummaryPublic {
  const today = { date: "2027-01-08", amount: 2340, rideCount: 6, deliveryCount: 3 };
  return {
    today,
    week: { amount: 11_480, rideCount: 30, deliveryCount: 15 },
    days: [2300, 1750, 3010, 2080, today.amount, 0, 0].map((amount, index) => ({
      date: `2027-01-${String(4 + index).padStart(2, "0")}`,
      amount,
      rideCount: amount && today.rideCount,
      deliveryCount: amount && today.deliveryCount,
    })),
  };
}
