import { act, screen, waitFor } from "@testing-library/react-native";

import type { OrderPublic } from "@/api/generated";
import { invalidateTags } from "@/api/queryClient";
import { recordServerTime } from "@/api/serverTime";
import { ACTIVE_JOB_REFETCH_INTERVAL_MS } from "@/constants/network";
import { buildOrder } from "@tests/factories/orders";
import { buildOwnRestaurant } from "@tests/factories/restaurants";
import { buildEndedVendorOrder, buildVendorOrder } from "@tests/factories/vendors";
import type { FakeDevice } from "@tests/support/FakeDevice";
import { pressControl } from "@tests/support/interactions";
import { openBoardStage, renderVendorApp } from "@tests/support/vendorApp";

const HOUR_MS = 3_600_000;

async function openEmptyBoard() {
  const app = await renderVendorApp();
  await screen.findByText("Waiting for orders");
  return app;
}

function receiveOrder(device: FakeDevice, order: OrderPublic) {
  return act(async () => device.socket.receiveEvent("order:update", order));
}

function getStopFunction(startFunction: () => unknown) {
  return jest.mocked(startFunction).mock.results.at(-1)?.value;
}

beforeEach(() => void jest.useFakeTimers());

describe("live updates", () => {
  it("shows an order that arrives over the socket", async () => {
    const { device } = await openEmptyBoard();

    await receiveOrder(device, buildVendorOrder());

    expect(await screen.findByText("Order 1042")).toBeVisible();
  });

  it("ignores an order that the owner placed as a customer", async () => {
    const { device } = await openEmptyBoard();

    await receiveOrder(device, buildOrder({ id: "order-2", number: 1043 }));
    await receiveOrder(device, buildVendorOrder());

    await screen.findByText("Order 1042");
    expect(screen.queryByText("Order 1043")).toBeNull();
  });

  it("does not restore an ended order when an older version arrives", async () => {
    const { device } = await openBoardStage("New");
    await receiveOrder(device, buildEndedVendorOrder());

    await receiveOrder(device, buildVendorOrder());
    await receiveOrder(device, buildVendorOrder({ id: "order-2", number: 1043 }));

    await screen.findByText("Order 1043");
    expect(screen.queryByText("Order 1042")).toBeNull();
  });

  it("repeats a board request that was in flight when an event arrived", async () => {
    const { api, device } = await openEmptyBoard();
    api.setResponse("GET /orders/board", () => new Promise(() => {}));
    await act(async () => void invalidateTags("orders"));
    const items = [buildVendorOrder(), buildVendorOrder({ id: "order-2", number: 1043 })];
    api.setResponse("GET /orders/board", { items });

    await receiveOrder(device, buildVendorOrder());

    expect(await screen.findByRole("tab", { name: "New 2" })).toBeVisible();
  });

  it("finds an order whose event was lost at the next refetch", async () => {
    const { api } = await openEmptyBoard();
    api.setResponse("GET /orders/board", { items: [buildVendorOrder()] });

    await act(() => jest.advanceTimersByTimeAsync(ACTIVE_JOB_REFETCH_INTERVAL_MS + 1000));

    expect(screen.getByText("Order 1042")).toBeVisible();
  });

  it("keeps polling the orders of a closed restaurant until they end", async () => {
    const { api } = await renderVendorApp({
      restaurant: buildOwnRestaurant({ isOpen: false }),
      orders: [buildVendorOrder({ status: "on_the_way" })],
    });
    await pressControl("tab", "Ready 1");
    api.setResponse("GET /orders/board", { items: [] });

    await act(() => jest.advanceTimersByTimeAsync(ACTIVE_JOB_REFETCH_INTERVAL_MS + 1000));

    expect(screen.getByText("Nothing to deliver")).toBeVisible();
  });

  it("reports an order that the customer cancelled", async () => {
    const { device } = await openBoardStage("New");

    await receiveOrder(
      device,
      buildEndedVendorOrder({ status: "cancelled", endCause: "cancelled_by_customer" }),
    );

    expect(await screen.findByText("Order 1042 was cancelled.")).toBeVisible();
  });

  it("refetches today's sales when an order is delivered", async () => {
    const { api, device } = await openBoardStage("Ready", { status: "on_the_way" });
    api.setResponse("GET /orders/sales", { amount: 600, orderCount: 1 });

    await receiveOrder(device, buildEndedVendorOrder());

    expect(await screen.findByText("Open · today Rs 600 from 1 order")).toBeVisible();
  });

  it("shows that the server closed the restaurant", async () => {
    const { device } = await openEmptyBoard();

    device.socket.receiveEvent("restaurant:update", buildOwnRestaurant({ isOpen: false }));

    expect(await screen.findByText("Your restaurant is closed")).toBeVisible();
  });

  it("makes no vendor request for a user without the role", async () => {
    const { api } = await renderVendorApp({ mode: "customer", roles: ["customer"] });

    await screen.findByText("Where to?");

    expect(api.listRequests("GET /restaurants/me")).toEqual([]);
    expect(api.listRequests("GET /orders/board")).toEqual([]);
  });
});

describe("alerts", () => {
  it("rings for a new order in customer mode", async () => {
    const { device } = await renderVendorApp({ mode: "customer", orders: [buildVendorOrder()] });

    await screen.findByText("See 1 new order");

    expect(device.services.attention.startRinging).toHaveBeenCalledTimes(1);
  });

  it("stops ringing when the order is answered", async () => {
    const { device } = await openBoardStage("New");
    const stopRinging = getStopFunction(device.services.attention.startRinging);

    await receiveOrder(device, buildVendorOrder({ status: "accepted", version: 2 }));

    await waitFor(() => expect(stopRinging).toHaveBeenCalledTimes(1));
  });

  it("stops ringing when the order expires without an event", async () => {
    const { device } = await openBoardStage("New", {
      expiresAt: new Date(Date.now() + 25_000).toISOString(),
    });

    await act(() => jest.advanceTimersByTimeAsync(25_000));

    expect(getStopFunction(device.services.attention.startRinging)).toHaveBeenCalledTimes(1);
  });

  it("counts down on the server's clock", async () => {
    const serverTime = Date.now() + HOUR_MS;
    recordServerTime(serverTime);

    await openBoardStage("New", { expiresAt: new Date(serverTime + 239_000).toISOString() });

    expect(screen.getByText(/^3:\d\d left$/)).toBeVisible();
  });

  it("releases the wake lock when the board loses focus", async () => {
    const { device } = await openEmptyBoard();

    await pressControl("tab", "Menu");

    expect(getStopFunction(device.services.attention.keepScreenAwake)).toHaveBeenCalledTimes(1);
  });
});
