import { screen } from "@testing-library/react-native";

import { buildOffer } from "@tests/factories/drivers";
import { buildAcceptedRide } from "@tests/factories/rides";
import { arrangeDriver, arrangeDriverOnRide } from "@tests/support/driverApp";
import { pressButton } from "@tests/support/interactions";
import { renderApp } from "@tests/support/renderApp";

beforeEach(() => void jest.useFakeTimers());

async function receiveOffer() {
  const { device, sendOffer } = arrangeDriver();
  await renderApp(device);
  await screen.findByText("Waiting for requests");
  await sendOffer(buildOffer());
  return device;
}

it("rings for an offer while timers are paused", async () => {
  const device = await receiveOffer();

  expect(device.services.attention.startRinging).toHaveBeenCalled();
});

it("disables Accept when an offer first appears", async () => {
  await receiveOffer();

  expect(await screen.findByRole("button", { name: "Accept" })).toBeDisabled();
});

it("disables Start ride for the second tap of a double tap", async () => {
  const { api, device } = arrangeDriverOnRide();
  const arrivingRide = buildAcceptedRide({ version: 3, status: "arriving" });
  api.setResponse("POST /rides/ride-1/arrive", arrivingRide);
  await renderApp(device);

  await pressButton("I have arrived");

  expect(await screen.findByRole("button", { name: "Start ride" })).toBeDisabled();
});
