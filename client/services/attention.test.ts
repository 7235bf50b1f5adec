import { setImmediate } from "node:timers/promises";

import { notificationAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Vibration } from "react-native";

import { attention } from "@/services/attention";

const mockPlayer = {
  loop: false,
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock("expo-audio", () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: async () => undefined,
}));
jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success" },
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

describe("with two callers ringing", () => {
  let stopFirst: () => void;
  let stopSecond: () => void;

  beforeEach(async () => {
    stopFirst = attention.startRinging();
    stopSecond = attention.startRinging();
    await setImmediate();
  });

  afterEach(() => {
    stopFirst();
    stopSecond();
  });

  it("plays one looping sound", () => {
    expect(mockPlayer.play.mock.contexts).toMatchObject([{ loop: true }]);
  });

  it("repeats one vibration pattern", () => {
    expect(jest.mocked(Vibration.vibrate).mock.calls).toEqual([[expect.any(Array), true]]);
  });

  it("continues when one caller stops twice", () => {
    stopFirst();
    stopFirst();

    expect(mockPlayer.pause).not.toHaveBeenCalled();
  });

  it("ends when both callers have stopped", () => {
    stopFirst();
    stopSecond();

    expect(mockPlayer.release).toHaveBeenCalledTimes(1);
    expect(Vibration.cancel).toHaveBeenCalledTimes(1);
  });
});

it("does not play a ring that stopped before the audio mode was set", async () => {
  attention.startRinging()();
  await setImmediate();

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

it("releases the keep-awake tag that it activated", () => {
  attention.keepScreenAwake()();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(
    jest.mocked(activateKeepAwakeAsync).mock.lastCall?.[0],
  );
});

it("plays the success haptic", () => {
  attention.playSuccessHaptic();

  expect(notificationAsync).toHaveBeenCalledWith("success");
});
