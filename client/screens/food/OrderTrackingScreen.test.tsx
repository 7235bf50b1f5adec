import { screen, waitFor } from "@testing-library/react-native";

import type { OrderPublic } from "@/api/generated";
import { buildOrder } from "@tests/factories/orders";
import { buildDriverCard, buildDriverLocation } from "@tests/factories/rides";
import type { FakeApi } from "@tests/support/FakeApi";
import type { FakeDevice } from "@tests/support/FakeDevice";
import { arrangeFoodCustomer, KABAB, setMenu } from "@tests/support/foodApi";
import { pressButton } from "@tests/support/interactions";
import { openScreen, renderApp } from "@tests/support/renderApp";

const PAST_TIME = "2026-03-01T08:00:00Z";
const COURIER = buildDriverCard();
const ON_THE_WAY = { status: "on_the_way", courier: COURIER, courierId: COURIER.id } as const;
const CANCELLED = { version: 2, status: "cancelled", endedAt: PAST_TIME } as const;

let api: FakeApi;
let device: FakeDevice;

beforeEach(() => {
  ({ api, device } = arrangeFoodCustomer());
});

async function openOrder(
  overrides: Partial<OrderPublic> = {},
  screenName: "OrderTracking" | "OrderReceipt" = "OrderTracking",
) {
  api.setResponse("GET /orders/order-1", buildOrder(overrides));
  await renderApp(device);
  await openScreen(screenName, { orderId: "order-1" });
  await screen.findByText(/Order 1042/);
}

function queryMap() {
  return screen.queryByTestId("map", { includeHiddenElements: true });
}

it("shows Ready after reconnecting if the order became ready while offline", async () => {
  await openOrder({ status: "preparing" });
  device.setNetworkState({ isConnected: false });
  device.socket.disconnect();
  api.setResponse("GET /orders/order-1", buildOrder({ version: 2, status: "ready" }));

  device.setNetworkState({ isConnected: true });

  expect(await screen.findByLabelText("Step 4 of 6: Ready")).toBeVisible();
});

it.each([
  ["not_answered", null, "The restaurant did not answer in time."],
  ["rejected_by_vendor", "No gas", "The restaurant could not take this order. Reason: No gas"],
] as const)("explains a rejection with the cause %s", async (endCause, endReason, expectedText) => {
  await openOrder();

  device.socket.receiveEvent(
    "order:update",
    buildOrder({ version: 2, status: "rejected", endedAt: PAST_TIME, endCause, endReason }),
  );

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it("counts the minutes to the estimated arrival", async () => {
  const estimatedArrivalAt = new Date(Date.now() + 32 * 60_000).toISOString();

  await openOrder({ status: "accepted", estimatedArrivalAt });

  expect(screen.getByLabelText("Arrives in 32 minutes")).toBeVisible();
});

it("cancels a placed order after confirmation", async () => {
  api.setResponse("POST /orders/order-1/cancel", buildOrder(CANCELLED));
  await openOrder();

  await pressButton("Cancel order");
  await pressButton("Yes, cancel it");

  expect(await screen.findByText("Your order was cancelled")).toBeVisible();
});

it("removes Cancel when the vendor's acceptance wins the race", async () => {
  await openOrder();
  api.setError("POST /orders/order-1/cancel", 409, { code: "order_accepted", message: "Too late" });
  api.setResponse("GET /orders/order-1", buildOrder({ version: 2, status: "accepted" }));

  await pressButton("Cancel order");
  await pressButton("Yes, cancel it");

  await screen.findByText("Your order is accepted");
  expect(screen.queryByRole("button", { name: "Cancel order" })).toBeNull();
});

it("closes an overdue order", async () => {
  api.setResponse("POST /orders/order-1/cancel", buildOrder({ ...CANCELLED, endCause: "overdue" }));
  await openOrder({ status: "preparing", estimatedArrivalAt: PAST_TIME, overdueAt: PAST_TIME });

  await pressButton("Close order");
  await pressButton("Yes, close it");

  expect(await screen.findByText(/closed because it was very late/)).toBeVisible();
});

it("moves the courier's marker on a location event", async () => {
  await openOrder(ON_THE_WAY);
  const position = buildDriverLocation({ jobType: "delivery", jobId: "order-1" });

  device.socket.receiveEvent("driver:location", position);

  await waitFor(() =>
    expect(queryMap()?.props.markers.at(-1)).toMatchObject({ id: "courier", position }),
  );
});

it.each([
  ["Call the rider", COURIER.phone],
  ["Call the restaurant", buildOrder().restaurant.phone],
])("opens the dialer from %s", async (label, expectedPhone) => {
  await openOrder({ ...ON_THE_WAY, status: "ready" });

  await pressButton(label);

  expect(device.services.links.openDialer).toHaveBeenCalledWith(expectedPhone);
});

it("hides the call button of an erased restaurant", async () => {
  const restaurant = { ...buildOrder().restaurant, phone: "" };

  await openOrder({ status: "delivered", endedAt: PAST_TIME, restaurant }, "OrderReceipt");

  expect(screen.queryByRole("button", { name: "Call the restaurant" })).toBeNull();
});

it("has a chat button if the restaurant delivers", async () => {
  await openOrder({ status: "on_the_way", isVendorDelivery: true });

  expect(screen.getByRole("button", { name: "Chat" })).toBeVisible();
});

it("replaces the map with the stops on 2G", async () => {
  device.setNetworkState({ is2g: true });

  await openOrder(ON_THE_WAY);

  expect(screen.getByText("Saddar")).toBeVisible();
  expect(queryMap()).toBeNull();
});

it("orders again from a receipt at the current prices", async () => {
  setMenu(api, [{ ...KABAB, price: 350 }]);
  await openOrder({ status: "delivered", endedAt: PAST_TIME }, "OrderReceipt");

  await pressButton("Order again");

  expect(await screen.findByRole("button", { name: "Place order · Rs 800" })).toBeEnabled();
});
