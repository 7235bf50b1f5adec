import { randomUUID } from "node:crypto";

import type { Coordinates, Place, RideOptionPublic, VehicleType } from "@/api/generated";
import { QISSA_KHWANI, SADDAR } from "@tests/factories/places";
import type { TestUser } from "@tests/support/devServer";

/** About 750 m from `SADDAR`, so a driver here is nearby but has not arrived. */
export const DRIVER_START: Coordinates = { lat: 34.003, lng: 71.538 };

export async function sendDriverPosition(driver: TestUser, { lat, lng }: Coordinates) {
  const now = new Date();
  await driver.http.post("/drivers/me/locations", {
    samples: [{ lat, lng, accuracyM: 5, recordedAt: now }],
    sentAt: now,
  });
}

export async function setDriverOnline(driver: TestUser) {
  await driver.http.put("/drivers/me/availability", { online: true });
  await sendDriverPosition(driver, DRIVER_START);
}

export async function getOfferedRideId(driver: TestUser): Promise<string> {
  return (await driver.http.get("/drivers/me/assignment")).data.offer.jobId;
}

export async function bookRide(
  customer: TestUser,
  vehicleType: VehicleType,
  pickup: Place = SADDAR,
): Promise<string> {
  const stops = { pickup, dropoff: QISSA_KHWANI };
  const options: RideOptionPublic[] = (await customer.http.post("/rides/estimate", stops)).data
    .options;
  const expectedFare = options.find((option) => option.vehicleType === vehicleType)?.fareEstimate;
  const booking = { ...stops, clientId: randomUUID(), vehicleType, expectedFare };
  return (await customer.http.post("/rides", booking)).data.id;
}
