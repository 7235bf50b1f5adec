import { updateAssignment } from "@/api/driverAssignment";
import type { Coordinates } from "@/api/generated";
import { storeRide } from "@/api/jobCache";
import type { PositionSample } from "@/services/types";
import { QISSA_KHWANI } from "@tests/factories/places";
import { buildAcceptedRide } from "@tests/factories/rides";

import { createSimulatedLocation, SADDAR } from "./simulatedLocation";

const INTERVAL_MS = 5000;
const MAX_KM_PER_DEGREE = 111.7;

async function simulateTrip(
  durationMs: number,
  fixedPosition?: Coordinates,
): Promise<PositionSample> {
  updateAssignment({ job: { type: "ride", id: "ride-1" } });
  storeRide(buildAcceptedRide({ status: "in_progress", startedAt: new Date().toISOString() }));
  jest.useFakeTimers();
  const location = createSimulatedLocation(() => fixedPosition);
  await location.startTracking({
    intervalMs: INTERVAL_MS,
    notificationTitle: "",
    notificationBody: "",
    onSamples: async () => {},
  });
  jest.advanceTimersByTime(durationMs);
  await location.stopTracking();
  return location.getCurrentPosition();
}

it("stops at the end of the job's route", async () => {
  const position = await simulateTrip(200_000);

  expect(position).toMatchObject({ lat: QISSA_KHWANI.lat, lng: QISSA_KHWANI.lng });
});

it("moves more slowly than the server's limit of 150 km/h", async () => {
  const { lat, lng } = await simulateTrip(INTERVAL_MS);

  const distanceKm = Math.hypot(lat - SADDAR.lat, lng - SADDAR.lng) * MAX_KM_PER_DEGREE;
  expect(distanceKm / (INTERVAL_MS / 3_600_000)).toBeLessThan(150);
});

it("stays at a fixed position during a job", async () => {
  expect(await simulateTrip(INTERVAL_MS, SADDAR)).toMatchObject(SADDAR);
});
