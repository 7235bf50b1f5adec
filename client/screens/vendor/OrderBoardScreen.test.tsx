import { act, screen, waitFor } from "@testing-library/react-native";

import type { OrderPublic } from "@/api/generated";
import { invalidateTags } from "@/api/queryClient";
import { recordServerTime } from "@/api/serverTime";
import { ACTIVE_JOB_REFETCH_INTERVAL_MS } from "@/constants/network";
import { buildOrder } from "@tests/factories/orders";
import { SADDAR } from "@tests/factories/places";
import { buildOwnRestaurant } from "@tests/factories/restaurants";
import { buildDriverCard } from "@tests/factories/rides";
import { buildEndedVendorOrder, buildVendorOrder } from "@tests/factories/vendors";
import type { FakeDevice } from "@tests/support/FakeDevice";
import { pressButton, pressControl } from "@tests/support/interactions";
import { renderVendorApp } from "@tests/support/vendorApp";

const HOUR_MS = 3_600_000;

async function openEmptyBoard() {
  const app = await renderVendorApp();
  await screen.findByText("Waiting for orders");
  return app;
}

async function openBoardStage(tabName: string, overrides: Partial<OrderPublic> = {}) {
  const app = await renderVendorApp({ orders: [buildVendorOrder(overrides)] });
  await pressControl("tab", `${tabName} 1`);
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

  it("lets the screen sleep when the board loses focus", async () => {
    const { device } = await openEmptyBoard();

    await pressControl("tab", "Menu");

    expect(getStopFunction(device.services.attention.keepScreenAwake)).toHaveBeenCalledTimes(1);
  });
});

describe("actions", () => {
  it("opens the restaurant", async () => {
    const { api } = await renderVendorApp({ restaurant: buildOwnRestaurant({ isOpen: false }) });
    api.setResponse("PUT /restaurants/me/open", buildOwnRestaurant());

    await pressControl("switch", "Open for orders");

    await screen.findByText("Waiting for orders");
    expect(api.listRequests("PUT /restaurants/me/open")).toMatchObject([
      { body: { isOpen: true } },
    ]);
  });

  it("accepts with 20 minutes of preparation by default", async () => {
    const { api } = await openBoardStage("New");
    api.setResponse("POST /orders/order-1/accept", buildVendorOrder({ status: "accepted" }));

    await pressButton("Accept");
    await pressButton("Accept order");

    await screen.findByRole("button", { name: "Start preparing" });
    expect(api.listRequests("POST /orders/order-1/accept")).toMatchObject([
      { body: { preparationMin: 20 } },
    ]);
  });

  it("accepts with the chosen preparation time", async () => {
    const { api } = await openBoardStage("New");
    api.setResponse("POST /orders/order-1/accept", buildVendorOrder({ status: "accepted" }));

    await pressButton("Accept");
    await pressButton("40 min");
    await pressButton("Accept order");

    await screen.findByRole("button", { name: "Start preparing" });
    expect(api.listRequests("POST /orders/order-1/accept")).toMatchObject([
      { body: { preparationMin: 40 } },
    ]);
  });

  it("refetches the board when an acceptance fails", async () => {
    const { api } = await openBoardStage("New");
    api.setError("POST /orders/order-1/accept", 409, {
      code: "order_expired",
      message: "Time ran out.",
    });
    api.setResponse("GET /orders/board", { items: [] });

    await pressButton("Accept");
    await pressButton("Accept order");

    expect(await screen.findByText("Waiting for orders")).toBeVisible();
  });

  it("rejects with a reason", async () => {
    const { api } = await openBoardStage("New");
    api.setResponse("POST /orders/order-1/reject", buildEndedVendorOrder({ status: "rejected" }));

    await pressButton("Reject");
    await pressButton("Too busy");
    await pressButton("Reject order");

    await screen.findByText("Waiting for orders");
    expect(api.listRequests("POST /orders/order-1/reject")).toMatchObject([
      { body: { reason: "Too busy" } },
    ]);
  });

  it("cancels an accepted order with a reason", async () => {
    const { api } = await openBoardStage("Cooking", { status: "preparing" });
    api.setResponse("POST /orders/order-1/cancel", buildEndedVendorOrder({ status: "cancelled" }));

    await pressButton("Cancel order");
    await pressButton("An item is sold out");
    await pressButton("Cancel order");

    await screen.findByText("Waiting for orders");
    expect(api.listRequests("POST /orders/order-1/cancel")).toMatchObject([
      { body: { reason: "An item is sold out" } },
    ]);
  });

  it("marks an order ready without starting preparation", async () => {
    const { api } = await openBoardStage("Cooking", { status: "accepted" });
    api.setResponse("POST /orders/order-1/ready", buildVendorOrder({ status: "ready" }));

    await pressButton("Ready");

    expect(await screen.findByRole("tab", { name: "Ready 1" })).toBeSelected();
  });

  it("disables Accept while offline", async () => {
    const { device } = await openBoardStage("New");

    await act(async () => device.setNetworkState({ isConnected: false }));

    expect(screen.getByRole("button", { name: "Accept" })).toBeDisabled();
  });
});

describe("delivery", () => {
  it("calls the courier", async () => {
    const courier = buildDriverCard();
    const { device } = await openBoardStage("Ready", { status: "ready", courier });

    await pressButton("Call the rider");

    expect(device.services.links.openDialer).toHaveBeenCalledWith(courier.phone);
  });

  it("does not offer self-delivery once a courier is assigned", async () => {
    await openBoardStage("Ready", { status: "ready", courier: buildDriverCard() });

    expect(screen.queryByRole("button", { name: "Deliver it yourself" })).toBeNull();
  });

  it("shows the total to collect after the vendor takes over the delivery", async () => {
    const { api } = await openBoardStage("Ready", { status: "ready" });
    api.setResponse(
      "POST /orders/order-1/self-deliver",
      buildVendorOrder({ status: "ready", isVendorDelivery: true, vendorAmount: 700 }),
    );

    await pressButton("Deliver it yourself");
    await pressButton("I will deliver it");

    await screen.findByText("Cash to collect");
    expect(screen.getByText("Rs 700")).toBeVisible();
  });

  it("opens directions to the delivery address", async () => {
    const { device } = await openBoardStage("Ready", { status: "ready", isVendorDelivery: true });

    await pressButton("Navigate");

    expect(device.services.links.openDirections).toHaveBeenCalledWith(SADDAR);
  });

  it("removes the order once the vendor has collected the cash", async () => {
    const { api } = await openBoardStage("Ready", { status: "on_the_way", isVendorDelivery: true });
    api.setResponse("POST /orders/order-1/deliver", buildEndedVendorOrder());

    await pressButton("Mark delivered");
    await pressButton("Cash collected");

    expect(await screen.findByText("Waiting for orders")).toBeVisible();
  });
});
