import * as Location from "expo-location";
import { Platform } from "react-native";

import { getCurrentPosition } from "@/services/location";

jest.mock("expo-location");

const nativeLocation = jest.mocked(Location);
const LOCATION = {
  coords: { latitude: 34, longitude: 71.5, accuracy: 8 },
  timestamp: 1000.4,
} as Location.LocationObject;
const EXPECTED_SAMPLE = { lat: 34, lng: 71.5, accuracyMeters: 8, timestamp: 1000 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, "OS", "ios");
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  nativeLocation.getCurrentPositionAsync.mockResolvedValue(LOCATION);
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(null);
});

it("converts the native location", async () => {
  expect(await getCurrentPosition()).toEqual(EXPECTED_SAMPLE);
});

it("times out if no position arrives", async () => {
  nativeLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = Promise.all([getCurrentPosition(), jest.runAllTimersAsync()]);

  await expect(result).rejects.toThrow("no position within 12000 ms");
});

it("falls back to the last known position", async () => {
  nativeLocation.getCurrentPositionAsync.mockRejectedValue(new Error("unavailable"));
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(LOCATION);

  expect(await getCurrentPosition()).toEqual(EXPECTED_SAMPLE);
});

it("rejects on iOS if location services are disabled", async () => {
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(getCurrentPosition()).rejects.toThrow("location services are disabled");
});

it("offers to enable location services on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  await getCurrentPosition();

  expect(nativeLocation.enableNetworkProviderAsync).toHaveBeenCalledTimes(1);
});
