import { addEventListener, configure, type NetInfoState } from "@react-native-community/netinfo";

import { network } from "@/services/network";

jest.mock("@react-native-community/netinfo", () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it("disables NetInfo's reachability request", () => {
  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [
    { type: "none", isConnected: false },
    { isConnected: false, is2g: false },
  ],
  [
    { type: "unknown", isConnected: null },
    { isConnected: true, is2g: false },
  ],
  [
    { type: "cellular", isConnected: true, details: { cellularGeneration: "2g" } },
    { isConnected: true, is2g: true },
  ],
  [
    { type: "cellular", isConnected: true, details: { cellularGeneration: "4g" } },
    { isConnected: true, is2g: false },
  ],
])("reports %j as %j", (state, expected) => {
  const listener = jest.fn();
  network.subscribeToState(listener);

  jest.mocked(addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
