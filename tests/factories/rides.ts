import { encode } from "@googlemaps/polyline-codec";

import type {
  DriverCardPublic,
  DriverLocationPublic,
  FareBreakdown,
  FareRulePublic,
  RideOptionPublic,
  RidePublic,
} from "@/api/generated";

import { QISSA_KHWANI, SADDAR } from "./places";

export const TRIP_POLYLINE = encode([SADDAR, QISSA_KHWANI]);

export const BIKE_FARE_RULE: FareRulePublic = {
  vehicleType: "bike",
  baseFare: 50,
  perKm: 20,
  perMin: 2,
  minimumFare: 80,
};

export function buildFareBreakdown(overrides: Partial<FareBreakdown> = {}): FareBreakdown {
  return {
    distanceKm: 3.4,
    durationMin: 9,
    baseFare: 50,
    distanceFare: 68,
    timeFare: 18,
    minimumFareAdjustment: 0,
    roundingAdjustment: 4,
    total: 140,
    ...overrides,
  };
}

export function buildRideOption(overrides: Partial<RideOptionPublic> = {}): RideOptionPublic {
  return {
    vehicleType: "bike",
    distanceKm: 3.4,
    durationMin: 9,
    polyline: TRIP_POLYLINE,
    fareEstimate: 140,
    fareBreakdown: buildFareBreakdown(),
    fareRule: BIKE_FARE_RULE,
    pickupEtaMin: 3,
    ...overrides,
  };
}

export function buildDriverCard(overrides: Partial<DriverCardPublic> = {}): DriverCardPublic {
  return {
    id: "driver-1",
    name: "Imran Khattak",
    photoUrl: null,
    phone: "+923007654321",
    vehicleType: "bike",
    vehicleModel: "Honda CD 70",
    vehicleColor: "Red",
    plate: "BC 4821",
    rating: 4.9,
    ratingCount: 120,
    ...overrides,
  };
}

export function buildDriverLocation(
  overrides: Partial<DriverLocationPublic> = {},
): DriverLocationPublic {
  return {
    jobType: "ride",
    jobId: "ride-1",
    lat: 34.003,
    lng: 71.538,
    sampledAt: new Date().toISOString(),
    etaMin: 6,
    ...overrides,
  };
}

/** Builds a ride in the `requested` status, whose customer is the user of `buildProfile`. */
export function buildRide(overrides: Partial<RidePublic> = {}): RidePublic {
  const now = new Date().toISOString();
  return {
    id: "ride-1",
    version: 1,
    status: "requested",
    vehicleType: "bike",
    customerId: "user-1",
    customer: { id: "user-1", name: "Ayesha Khan", photoUrl: null, phone: null },
    driverId: null,
    driver: null,
    driverLocation: null,
    driverMayCall: false,
    pickup: SADDAR,
    dropoff: QISSA_KHWANI,
    distanceKm: 3.4,
    durationMin: 9,
    polyline: TRIP_POLYLINE,
    approachPolyline: null,
    fareRule: BIKE_FARE_RULE,
    fareEstimate: 140,
    fareBreakdown: buildFareBreakdown(),
    fareRecalculation: null,
    finalFare: null,
    cancelledBy: null,
    cancelCause: null,
    cancelReason: null,
    rating: null,
    searchExpiresAt: new Date(Date.now() + 180_000).toISOString(),
    noShowAt: null,
    overdueAt: null,
    createdAt: now,
    updatedAt: now,
    startedAt: null,
    endedAt: null,
    ...overrides,
  };
}

export function buildAcceptedRide(overrides: Partial<RidePublic> = {}): RidePublic {
  const driver = buildDriverCard();
  const driverLocation = buildDriverLocation();
  return buildRide({
    version: 2,
    status: "accepted",
    driverId: driver.id,
    driver,
    driverLocation,
    approachPolyline: encode([driverLocation, SADDAR]),
    searchExpiresAt: null,
    ...overrides,
  });
}

export function buildCompletedRide(overrides: Partial<RidePublic> = {}): RidePublic {
  const now = new Date().toISOString();
  return buildAcceptedRide({
    version: 5,
    status: "completed",
    driver: buildDriverCard({ phone: null }),
    driverLocation: null,
    approachPolyline: null,
    finalFare: 140,
    startedAt: now,
    endedAt: now,
    ...overrides,
  });
}

/** Ride overrides with long names and large amounts, which test a layout. */
export const LONG_TRIP: Partial<RidePublic> = {
  vehicleType: "car",
  customer: {
    id: "user-1",
    name: "Syeda Gul Makai Bibi Kakakhel",
    photoUrl: null,
    phone: "+923001112223",
  },
  pickup: { ...SADDAR, label: "Hayatabad Medical Complex, Emergency Gate" },
  dropoff: { ...QISSA_KHWANI, label: "Saidu Teaching Hospital, Saidu Sharif" },
  distanceKm: 172.5,
  durationMin: 185,
  fareEstimate: 8620,
};

export const LONG_TRIP_RECALCULATION: Partial<RidePublic> = {
  finalFare: 10_920,
  fareRecalculation: buildFareBreakdown({
    distanceKm: 219.5,
    durationMin: 230,
    baseFare: 120,
    distanceFare: 9878,
    timeFare: 920,
    roundingAdjustment: 2,
    total: 10_920,
  }),
};
