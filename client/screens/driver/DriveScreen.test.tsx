import { screen, waitFor } from "@testing-library/react-native";

import { recordServerTime } from "@/api/serverTime";
import {
  buildDeliveryOffer,
  buildDriverProfile,
  buildOffer,
  OFFER_TIMEOUT_MS,
} from "@tests/factories/drivers";
import { buildAcceptedRide } from "@tests/factories/rides";
import { arrangeDriver } from "@tests/support/driverApp";
import { pressButton, pressControl } from "@tests/support/interactions";
import { openScreen, renderApp, restartApp } from "@tests/support/renderApp";

async function renderWaitingDriver() {
  const driver = arrangeDriver();
  await renderApp(driver.device);
  await screen.findByText("Waiting for requests");
  return driver;
}

async function renderOffer(offer = buildOffer()) {
  const driver = await renderWaitingDriver();
  await driver.sendOffer(offer);
  await screen.findByRole("button", { name: "Accept" });
  return driver;
}

describe("availability", () => {
  it("shows today's total beside the toggle", async () => {
    await renderWaitingDriver();

    expect(await screen.findByText("Today Rs 2,340 · 9 jobs")).toBeVisible();
  });

  it("gives the reason for location before going online", async () => {
    const { api, device } = arrangeDriver({ online: false });
    device.permissionStatuses.location = "askable";
    await renderApp(device);

    await pressControl("switch", "Online");

    expect(await screen.findByText(/even when another app is open/)).toBeVisible();
    expect(api.listRequests("PUT /drivers/me/availability")).toEqual([]);
  });

  it("goes online when the driver declines notifications", async () => {
    const { device } = arrangeDriver({ online: false });
    device.permissionStatuses.notifications = "askable";
    await renderApp(device);

    await pressButton("Go online");
    await pressButton("Not now");

    expect(await screen.findByText("You are online")).toBeVisible();
  });

  it("tells a driver whom the server has set offline", async () => {
    const { assignment, device, sendOffer } = arrangeDriver({ online: false });
    await renderApp(device);
    await pressButton("Go online");
    await screen.findByText("You are online");

    assignment.online = false;
    await sendOffer(buildOffer({ status: "expired" }));

    expect(await screen.findByText(/You were set offline/)).toBeVisible();
  });

  it("sets a driver who signs out offline", async () => {
    const { assignment } = await renderWaitingDriver();
    await openScreen("Settings");
    await pressButton("Sign out");

    await pressButton("Sign out");

    await waitFor(() => expect(assignment.online).toBe(false));
  });

  it("shows a suspended driver the reason instead of the toggle", async () => {
    const profile = buildDriverProfile({ status: "suspended", statusReason: "Unsafe driving" });

    await renderApp(arrangeDriver({ online: false, profile }).device);

    expect(await screen.findByText("Reason: Unsafe driving")).toBeVisible();
    expect(screen.queryByRole("switch")).toBeNull();
  });
});

describe("an offer", () => {
  it("opens from a screen of customer mode", async () => {
    const { device, sendOffer } = arrangeDriver({ mode: "customer" });
    await renderApp(device);
    await openScreen("Settings");

    await sendOffer(buildOffer());

    expect(await screen.findByRole("button", { name: "Accept" })).toBeVisible();
  });

  it("opens again after a restart", async () => {
    const { device } = await renderOffer();

    await restartApp(device);

    expect(await screen.findByRole("button", { name: "Accept" })).toBeVisible();
  });

  it("stops ringing when it is withdrawn", async () => {
    const { device, sendOffer } = await renderOffer();
    const stopRinging = jest.mocked(device.services.attention.startRinging).mock.results[0]?.value;

    await sendOffer(buildOffer({ status: "withdrawn" }));

    await waitFor(() => expect(stopRinging).toHaveBeenCalled());
  });

  it("closes at its deadline on the server's clock, without an event", async () => {
    await renderOffer();

    recordServerTime(Date.now() + OFFER_TIMEOUT_MS);

    expect(await screen.findByText("Waiting for requests")).toBeVisible();
  });

  it("shows what a courier pays and collects", async () => {
    await renderOffer(buildDeliveryOffer());

    expect(screen.getByText("Rs 600")).toBeVisible();
    expect(screen.getByText("Rs 700")).toBeVisible();
  });

  it("becomes the job when it is accepted", async () => {
    const { api } = await renderOffer();
    api.setResponse("POST /rides/ride-1/accept", buildAcceptedRide());

    await pressButton("Accept");

    expect(await screen.findByText("Go to the pickup")).toBeVisible();
  });

  it("closes when it is declined", async () => {
    const { api } = await renderOffer(buildDeliveryOffer());
    api.setResponse("POST /orders/order-1/decline-delivery", {});

    await pressButton("Decline");

    expect(await screen.findByText("Waiting for requests")).toBeVisible();
  });

  it("closes with the server's message when the acceptance is too late", async () => {
    const { api, assignment } = await renderOffer();
    assignment.offer = null;
    api.setError("POST /rides/ride-1/accept", 409, { code: "offer_closed", message: "Too late." });

    await pressButton("Accept");

    expect(await screen.findByText("Too late.")).toBeOnTheScreen();
    expect(await screen.findByText("Waiting for requests")).toBeVisible();
  });
});
