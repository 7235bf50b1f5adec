import type {
  AdminDeletionRequestPublic,
  AdminDriverPublic,
  AdminRidePublic,
  AdminUserPublic,
  ContactPublic,
  OverviewPublic,
} from "@/api/generated";
import { buildDriverProfile } from "@tests/factories/drivers";
import { QISSA_KHWANI, SADDAR } from "@tests/factories/places";

export const CONTACT: ContactPublic = {
  id: "user-2",
  name: "Junaid Orakzai",
  phone: "+923010000007",
  photoUrl: null,
  isSuspended: false,
};

export function buildOverview(overrides: Partial<OverviewPublic> = {}): OverviewPublic {
  const jobs = { count: 0, completedCount: 0, completedAmount: 0 };
  const queue = { count: 0, oldestAt: null };
  return {
    onlineDriverCount: 0,
    liveJobCount: 0,
    overdueJobCount: 0,
    ridesToday: jobs,
    ordersToday: jobs,
    driverApplications: queue,
    restaurantApplications: queue,
    reports: queue,
    deletionRequestCount: 0,
    nextDeletionDueAt: null,
    ...overrides,
  };
}

export function buildAdminDriver(overrides: Partial<AdminDriverPublic> = {}): AdminDriverPublic {
  const profile = buildDriverProfile({ userId: CONTACT.id, status: "pending" });
  return { ...profile, ...CONTACT, cnic: "17301-1234567-1", ...overrides };
}

export function buildAdminUser(overrides: Partial<AdminUserPublic> = {}): AdminUserPublic {
  return {
    ...CONTACT,
    roles: ["customer"],
    createdAt: "2026-03-01T08:00:00Z",
    suspensionReason: null,
    deletionRequest: null,
    driverStatus: null,
    restaurant: null,
    rideCount: 0,
    orderCount: 0,
    listingCount: 0,
    reportCount: 0,
    ...overrides,
  };
}

export function buildAdminRide(): AdminRidePublic {
  return {
    id: "ride-1",
    status: "requested",
    vehicleType: "bike",
    customer: CONTACT,
    driver: null,
    plate: null,
    pickup: SADDAR,
    dropoff: QISSA_KHWANI,
    distanceKm: 3,
    fareEstimate: 130,
    finalFare: null,
    isOverdue: false,
    cancelledBy: null,
    endReason: null,
    createdAt: new Date().toISOString(),
    endedAt: null,
  };
}

export function buildOverdueDeletionRequest(): AdminDeletionRequestPublic {
  return { ...CONTACT, requestedAt: "2020-03-01T08:00:00Z", dueAt: "2020-03-31T08:00:00Z" };
}
