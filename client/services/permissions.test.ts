import { Camera } from "expo-camera";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";

import { permissions } from "@/services/permissions";

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

describe.each([
  ["camera", Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
  ["location", Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync],
  ["notifications", Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync],
] as const)("%s", (kind, getResponse, showPrompt) => {
  it.each([
    [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
    [{ status: "undetermined", granted: false, canAskAgain: true }, "askable"],
    [{ status: "denied", granted: false, canAskAgain: true }, "askable"],
    [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
    [{ status: "denied", granted: true, canAskAgain: true }, "blocked"],
  ])("reports %j as %s", async (response, expected) => {
    (getResponse as jest.Mock).mockResolvedValueOnce(response);

    expect(await permissions.getStatus(kind)).toBe(expected);
  });

  it("returns the answer to the system prompt", async () => {
    (showPrompt as jest.Mock).mockResolvedValueOnce({ status: "granted" });

    expect(await permissions.requestPermission(kind)).toBe("granted");
  });
});

it("reports photos as askable only until the first request", async () => {
  const initialStatus = await permissions.getStatus("photos");

  await permissions.requestPermission("photos");

  expect([initialStatus, await permissions.getStatus("photos")]).toEqual(["askable", "granted"]);
});
