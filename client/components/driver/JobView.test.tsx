import { act, screen } from "@testing-library/react-native";

import { buildDeliveryOffer, buildOffer } from "@tests/factories/drivers";
import { buildOrder } from "@tests/factories/orders";
import { QISSA_KHWANI, SADDAR } from "@tests/factories/places";
import { buildAcceptedRide, buildCompletedRide, buildFareBreakdown } from "@tests/factories/rides";
import { arrangeDriverOnDelivery, arrangeDriverOnRide } from "@tests/support/driverApp";
import { pressButton } from "@tests/support/interactions";
import { renderApp, restartApp } from "@tests/support/renderApp";

const PAST_TIME = "2020-01-01T00:00:00Z";
const STARTED_RIDE = buildAcceptedRide({ version: 4, status: "in_progress", startedAt: PAST_TIME });

async function renderRide(ride = buildAcceptedRide()) {
  const driver = arrangeDriverOnRide(ride);
  await renderApp(driver.device);
  await screen.findByText("Navigate");
  return driver;
}

async function completeRide(completedRide = buildCompletedRide()) {
  const driver = await renderRide(STARTED_RIDE);
  driver.api.setResponse("POST /rides/ride-1/complete", () => driver.setRide(completedRide));
  await pressButton("Complete ride");
  await pressButton("Yes, finish");
  await screen.findByText("Cash to collect");
  return driver;
}

describe("a ride", () => {
  it.each([
    ["pickup", buildAcceptedRide(), SADDAR],
    ["drop-off", STARTED_RIDE, QISSA_KHWANI],
  ])("navigates to the %s when that is the next stop", async (_name, ride, expectedStop) => {
    const { device } = await renderRide(ride);

    await pressButton("Navigate");

    expect(device.services.links.openDirections).toHaveBeenCalledWith(expectedStop);
  });

  it("shows the landmark note of the next stop", async () => {
    await renderRide(buildAcceptedRide({ pickup: { ...SADDAR, note: "Blue gate" } }));

    expect(screen.getByText("Blue gate")).toBeVisible();
  });

  it("has no call button if the customer's number is not shared", async () => {
    await renderRide();

    expect(screen.queryByRole("button", { name: "Call customer" })).toBeNull();
  });

  it("dials a shared number", async () => {
    const customer = { ...STARTED_RIDE.customer, phone: "+923001112223" };
    const { device } = await renderRide(buildAcceptedRide({ customer }));

    await pressButton("Call customer");

    expect(device.services.links.openDialer).toHaveBeenCalledWith(customer.phone);
  });

  it("loads no map on 2G", async () => {
    const { device } = arrangeDriverOnRide();
    device.setNetworkState({ is2g: true });

    await renderApp(device);

    expect(await screen.findByText(QISSA_KHWANI.label)).toBeVisible();
    expect(screen.queryByTestId("map", { includeHiddenElements: true })).toBeNull();
  });

  it("counts down before it allows a no-show report", async () => {
    const noShowAt = new Date(Date.now() + 290_000).toISOString();

    await renderRide(buildAcceptedRide({ status: "arriving", noShowAt }));

    expect(screen.getByText(/you can leave in \d:\d\d/)).toBeVisible();
    expect(screen.queryByRole("button", { name: "Customer did not come" })).toBeNull();
  });

  it("allows a no-show report after the countdown", async () => {
    await renderRide(buildAcceptedRide({ status: "arriving", noShowAt: PAST_TIME }));

    expect(screen.getByRole("button", { name: "Customer did not come" })).toBeEnabled();
  });

  it("ends when the response to its cancellation is lost", async () => {
    const { api } = await renderRide();
    api.setNetworkError("POST /rides/ride-1/driver-cancel");
    await pressButton("Cancel ride");
    await pressButton("The road is closed");
    api.setError("GET /rides/ride-1", 404, { code: "not_found", message: "Not found." });

    await pressButton("Cancel ride");

    expect(await screen.findByText("This job is no longer yours")).toBeVisible();
  });

  it("sends the reason for a cancellation", async () => {
    const { api, assignment } = await renderRide();
    api.setResponse("POST /rides/ride-1/driver-cancel", () => (assignment.job = null));

    await pressButton("Cancel ride");
    await pressButton("The road is closed");
    await pressButton("Cancel ride");

    await screen.findByText("Waiting for requests");
    expect(api.listRequests("POST /rides/ride-1/driver-cancel")).toMatchObject([
      { body: { reason: "The road is closed" } },
    ]);
  });

  it("shows that the customer cancelled", async () => {
    const { device, setRide } = await renderRide();
    const ride = setRide(
      buildAcceptedRide({
        version: 3,
        status: "cancelled",
        cancelledBy: "customer",
        endedAt: PAST_TIME,
      }),
    );

    await act(async () => device.socket.receiveEvent("ride:update", ride));

    expect(await screen.findByText("The customer cancelled")).toBeVisible();
  });

  it("shows that the server replaced the driver", async () => {
    const { api, sendOffer } = await renderRide();
    api.setError("GET /rides/ride-1", 404, { code: "not_found", message: "Not found." });

    await sendOffer(buildOffer({ status: "released" }));

    expect(await screen.findByText("This job is no longer yours")).toBeVisible();
  });
});

describe("the cash to collect", () => {
  it("has the reason for a changed fare", async () => {
    const fareRecalculation = buildFareBreakdown({ distanceKm: 5, total: 170 });

    await completeRide(buildCompletedRide({ finalFare: 170, fareRecalculation }));

    expect(screen.getByText("Rs 170")).toBeVisible();
    expect(
      screen.getByText(/5 km instead of 3.4 km, so the fare changed from Rs 140/),
    ).toBeVisible();
  });

  it("stays after a restart", async () => {
    const { device } = await completeRide();

    await restartApp(device);

    expect(await screen.findByText("Cash to collect")).toBeVisible();
  });

  it("stays when the driver accepts another job", async () => {
    const { sendOffer } = await completeRide();

    await sendOffer(buildDeliveryOffer({ status: "accepted" }));

    await screen.findByRole("button", { name: "Go to the next job" });
    expect(screen.getByText("Rs 140")).toBeVisible();
  });

  it("closes when it is dismissed", async () => {
    await completeRide();

    await pressButton("Done");

    expect(await screen.findByText("Waiting for requests")).toBeVisible();
  });
});

describe("a delivery", () => {
  it("cannot be picked up before the food is ready", async () => {
    const order = buildOrder({ status: "preparing", estimatedReadyAt: PAST_TIME });

    await renderApp(arrangeDriverOnDelivery(order).device);

    expect(await screen.findByText(/The food should be ready/)).toBeVisible();
    expect(screen.queryByRole("button", { name: "Confirm pickup" })).toBeNull();
  });

  it("shows the customer's address after pickup", async () => {
    const { api, device } = arrangeDriverOnDelivery(buildOrder({ status: "ready" }));
    const pickedUpOrder = buildOrder({ version: 2, status: "on_the_way", pickedUpAt: PAST_TIME });
    api.setResponse("POST /orders/order-1/pick-up", pickedUpOrder);
    await renderApp(device);

    await pressButton("Confirm pickup");

    expect(await screen.findByText(SADDAR.label)).toBeVisible();
  });

  it("is unassigned when the courier withdraws before pickup", async () => {
    const { api, assignment, device } = arrangeDriverOnDelivery(buildOrder({ status: "ready" }));
    api.setResponse("POST /orders/order-1/withdraw", () => (assignment.job = null));
    await renderApp(device);

    await pressButton("Leave delivery");
    await pressButton("Leave delivery");

    expect(await screen.findByText("Waiting for requests")).toBeVisible();
  });
});
