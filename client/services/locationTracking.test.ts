import { waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import { startTracking, stopTracking } from "@/services/locationTracking";
import type { PositionSample } from "@/services/types";

jest.mock("expo-location");
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

const START_TIMESTAMP = 1_800_000_000_000;
const nativeLocation = jest.mocked(Location);
const [, executeTask] = (defineTask as jest.Mock).mock.lastCall;
const [, handleAppStateChange] = (AppState.addEventListener as jest.Mock).mock.lastCall;

let taskOptions: Location.LocationTaskOptions | undefined;
let reportedSeconds: number[];

const OPTIONS = {
  intervalMs: 5000,
  notificationTitle: "You are online",
  notificationBody: "Sharing your location",
  onSamples: async (samples: PositionSample[]) => {
    reportedSeconds.push(...samples.map(({ timestamp }) => (timestamp - START_TIMESTAMP) / 1000));
  },
};

function deliverLocations(...offsetsInSeconds: number[]): Promise<void> {
  const locations = offsetsInSeconds.map((offset) => ({
    coords: { latitude: 34, longitude: 71.5, accuracy: 8 },
    timestamp: START_TIMESTAMP + offset * 1000,
  }));
  return executeTask({ data: { locations }, error: null });
}

beforeEach(async () => {
  AppState.currentState = "active";
  reportedSeconds = [];
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  nativeLocation.hasStartedLocationUpdatesAsync.mockImplementation(async () => !!taskOptions);
  nativeLocation.startLocationUpdatesAsync.mockImplementation(async (_, options) => {
    if (AppState.currentState === "background") throw new Error("foreground service not allowed");
    taskOptions = options;
  });
  nativeLocation.stopLocationUpdatesAsync.mockImplementation(async () => {
    if (!taskOptions) throw new Error("task not found");
    taskOptions = undefined;
  });
  await stopTracking();
});

it("runs a foreground service with the given texts", async () => {
  await startTracking(OPTIONS);

  expect(taskOptions?.foregroundService).toMatchObject({
    notificationTitle: "You are online",
    notificationBody: "Sharing your location",
  });
});

it("requests locations while the phone is stationary", async () => {
  await startTracking(OPTIONS);

  expect(taskOptions).toMatchObject({ distanceInterval: 0, pausesUpdatesAutomatically: false });
});

it.each([
  ["arrive every second", [0, 1, 2, 3, 4, 5, 6], [0, 5]],
  ["arrive slightly early", [0, 4.8, 9.7], [0, 4.8, 9.7]],
  ["follow a clock change", [0, -3600, -3595], [0, -3600, -3595]],
])("keeps the interval when locations %s", async (_, offsets, expected) => {
  await startTracking(OPTIONS);

  await deliverLocations(...offsets);

  expect(reportedSeconds).toEqual(expected);
});

it("changes the interval in the background", async () => {
  await startTracking(OPTIONS);
  AppState.currentState = "background";

  await startTracking({ ...OPTIONS, intervalMs: 30_000 });
  await deliverLocations(0, 5, 25, 30);

  expect(reportedSeconds).toEqual([0, 30]);
});

it("defers a start in the background until the app is active", async () => {
  AppState.currentState = "background";
  await startTracking(OPTIONS);

  AppState.currentState = "active";
  handleAppStateChange("active");

  await waitFor(() => expect(taskOptions).toBeDefined());
});

it("keeps tracking when a start overlaps the previous stop", async () => {
  await startTracking(OPTIONS);

  await Promise.all([stopTracking(), startTracking(OPTIONS)]);

  expect(taskOptions).toBeDefined();
});

it("leaves no task when a stop overlaps the start", async () => {
  await Promise.all([startTracking(OPTIONS), stopTracking()]);

  expect(taskOptions).toBeUndefined();
});

it("stops a task that a killed app left registered", async () => {
  taskOptions = {};

  await deliverLocations(0);

  expect(taskOptions).toBeUndefined();
});

it("ignores a location error", async () => {
  await startTracking(OPTIONS);

  await executeTask({ data: null, error: { code: 0, message: "location unknown" } });

  expect(reportedSeconds).toEqual([]);
});

it("rejects a start while location services are disabled", async () => {
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(startTracking(OPTIONS)).rejects.toThrow("location services are disabled");
});
