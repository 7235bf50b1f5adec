import { act } from "@testing-library/react-native";

import type {
  DriverAssignmentPublic,
  DriverProfilePublic,
  OfferPublic,
  OrderPublic,
  RidePublic,
} from "@/api/generated";
import type { AppMode } from "@/stores/session";
import { buildDriverProfile, buildEarningsSummary } from "@tests/factories/drivers";
import { buildAcceptedRide } from "@tests/factories/rides";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

interface DriverOptions extends Partial<DriverAssignmentPublic> {
  mode?: AppMode;
  profile?: DriverProfilePublic;
}

/** Arranges an online driver. `assignment` is the fake server's state, which a test can change. */
export function arrangeDriver({
  mode = "driver",
  profile = buildDriverProfile(),
  ...overrides
}: DriverOptions = {}) {
  const { api, device } = arrangeSignedInUser({ mode, roles: ["customer", "driver"] });
  const assignment: DriverAssignmentPublic = { online: true, offer: null, job: null, ...overrides };
  api.setResponse("GET /drivers/me", { profile });
  api.setResponse("GET /drivers/me/assignment", () => ({ ...assignment }));
  api.setResponse("GET /drivers/me/earnings/summary", buildEarningsSummary());
  api.setResponse("POST /drivers/me/locations", {});
  api.setResponse("PUT /drivers/me/availability", ({ body }) => {
    Object.assign(assignment, body);
    return { ...profile, online: assignment.online };
  });

  async function sendOffer(offer: OfferPublic) {
    assignment.offer = offer.status === "open" ? offer : null;
    assignment.job = offer.status === "accepted" ? { type: offer.jobType, id: offer.jobId } : null;
    await act(async () => device.socket.receiveEvent("ride:offer", offer));
  }

  return { api, device, assignment, sendOffer };
}

export function arrangeDriverOnRide(initialRide = buildAcceptedRide()) {
  const driver = arrangeDriver({ job: { type: "ride", id: initialRide.id } });

  /** Makes `ride` the fake server's state, and returns it. */
  function setRide(ride: RidePublic) {
    driver.api.setResponse(`GET /rides/${ride.id}`, ride);
    if (ride.endedAt) driver.assignment.job = null;
    return ride;
  }

  setRide(initialRide);
  return { ...driver, setRide };
}

export function arrangeDriverOnDelivery(order: OrderPublic) {
  const driver = arrangeDriver({ job: { type: "delivery", id: order.id } });
  driver.api.setResponse(`GET /orders/${order.id}`, order);
  return driver;
}
