import { screen, waitFor } from "@testing-library/react-native";

import type { EarningPublic } from "@/api/generated";
import { buildEarning } from "@tests/factories/drivers";
import { buildOrder } from "@tests/factories/orders";
import { arrangeDriver } from "@tests/support/driverApp";
import { pressButton, pressControl } from "@tests/support/interactions";
import { renderApp } from "@tests/support/renderApp";

async function openEarnings(items: EarningPublic[]) {
  const { api, device } = arrangeDriver();
  api.setResponse("GET /drivers/me/earnings", { items, nextCursor: null });
  await renderApp(device);
  await pressControl("tab", "Earnings");
  return api;
}

it("labels each bar of the week with its day and amount", async () => {
  await openEarnings([buildEarning()]);
  await screen.findByText("Rs 140");

  await pressControl("tab", "This week");

  expect(await screen.findByLabelText("Wed: Rs 3,010")).toBeVisible();
});

it("lists the jobs of one day under one heading", async () => {
  await openEarnings([buildEarning(), buildEarning({ id: "earning-2", label: "Hayatabad" })]);

  await screen.findByText("Hayatabad");

  expect(screen.getAllByRole("heading", { name: "Today" })).toHaveLength(1);
});

it("opens the details of a delivery", async () => {
  const api = await openEarnings([buildEarning({ jobType: "delivery", jobId: "order-1" })]);
  api.setResponse("GET /orders/order-1", buildOrder({ status: "delivered", address: null }));

  await pressButton(/Delivery/);

  expect(await screen.findByText("1042")).toBeVisible();
});

it("blocks the customer of a delivery", async () => {
  const order = buildOrder({ status: "delivered", customerId: "customer-1" });
  const api = await openEarnings([buildEarning({ jobType: "delivery", jobId: order.id })]);
  api.setResponse("GET /orders/order-1", order);
  api.setResponse("PUT /blocks/customer-1", {});
  await pressButton(/Delivery/);
  await pressButton(/Block the customer/);

  await pressButton("Block");

  await waitFor(() => expect(api.listRequests("PUT /blocks/customer-1")).toHaveLength(1));
});
