import { screen } from "@testing-library/react-native";

import { buildOwnRestaurant } from "@tests/factories/restaurants";
import { buildEndedVendorOrder, buildOrderSummary } from "@tests/factories/vendors";
import { fillField, pressButton, pressControl } from "@tests/support/interactions";
import { renderVendorApp } from "@tests/support/vendorApp";

async function openProfile(history = [buildOrderSummary()]) {
  const app = await renderVendorApp();
  app.api.setResponse("GET /orders/history", { items: history });
  await pressControl("tab", "Restaurant");
  return app;
}

it("shows the new delivery fee after a save", async () => {
  const { api } = await openProfile();
  api.setResponse("PUT /restaurants/me", buildOwnRestaurant({ deliveryFee: 150 }));
  await pressButton("Edit restaurant details");
  await fillField("Delivery fee", "150");

  await pressButton("Save");

  expect(await screen.findByText("Rs 150")).toBeOnTheScreen();
});

it("adds an order to the history when it ends", async () => {
  const { api, device } = await openProfile([]);
  await screen.findByText("No orders yet");
  api.setResponse("GET /orders/history", { items: [buildOrderSummary()] });

  device.socket.receiveEvent("order:update", buildEndedVendorOrder());

  expect(await screen.findByText("Order 1042")).toBeOnTheScreen();
});

it("shows why a past order was cancelled", async () => {
  const { api } = await openProfile([buildOrderSummary({ status: "cancelled" })]);
  api.setResponse(
    "GET /orders/order-1",
    buildEndedVendorOrder({
      status: "cancelled",
      endCause: "cancelled_by_courier",
      endReason: "Flat tyre",
    }),
  );

  await pressButton(/Order 1042/);

  expect(await screen.findByText(/Flat tyre/)).toBeVisible();
});
