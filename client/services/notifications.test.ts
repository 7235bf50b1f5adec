import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";

import { notifications } from "@/services/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);
const RIDE_LINK = { target: "ride", targetId: "ride-1" } as const;
const listener = jest.fn();
let lastResponse: Notifications.NotificationResponse | null;

function buildResponse(data: object | undefined): Notifications.NotificationResponse {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

beforeEach(() => {
  listener.mockClear();
  lastResponse = null;
  nativeModule.getLastNotificationResponse.mockImplementation(() => lastResponse);
  nativeModule.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
});

it("names each Android channel", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await notifications.configureChannels({ requests: "A", updates: "B", messages: "C" });

  expect(nativeModule.setNotificationChannelAsync.mock.calls).toMatchObject([
    ["requests", { name: "A" }],
    ["updates", { name: "B" }],
    ["messages", { name: "C" }],
  ]);
});

it("shows a notification on its channel, with its link", async () => {
  const texts = { title: "Arriving", body: "Your driver is close." };

  await notifications.showNotification({ id: "1", channel: "updates", ...texts, ...RIDE_LINK });

  expect(nativeModule.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "1",
    content: { ...texts, sound: true, data: RIDE_LINK },
    trigger: { channelId: "updates" },
  });
});

it.each([
  ["active", false],
  ["background", true],
] as const)("in the %s state sets shouldShowBanner to %s", async (state, expected) => {
  AppState.currentState = state;
  const handler = nativeModule.setNotificationHandler.mock.lastCall?.[0];

  const behavior = await handler?.handleNotification(buildResponse(RIDE_LINK).notification);

  expect(behavior?.shouldShowBanner).toBe(expected);
});

it("returns the device's push token", async () => {
  nativeModule.getDevicePushTokenAsync.mockResolvedValue({ type: "android", data: "token" });

  expect(await notifications.getPushToken()).toBe("token");
});

it("returns no push token in a build without credentials", async () => {
  nativeModule.getDevicePushTokenAsync.mockRejectedValue(new Error("Firebase is not initialized"));

  expect(await notifications.getPushToken()).toBeNull();
});

it.each([
  [RIDE_LINK, [RIDE_LINK]],
  [{ target: "settings" }, [{ target: "settings", targetId: null }]],
  [undefined, []],
])("reports a tap with data %j as %j", (data, expected) => {
  notifications.subscribeToTaps(listener);

  nativeModule.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse(data));

  expect(listener.mock.calls.flat()).toEqual(expected);
});

it("reports the launching tap only to the first subscription", () => {
  lastResponse = buildResponse(RIDE_LINK);

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[RIDE_LINK]]);
});
