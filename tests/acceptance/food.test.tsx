import { screen } from "@testing-library/react-native";

import type { MenuItemPublic } from "@/api/generated";
import { setDeliveryAddress } from "@/stores/cart";
import { SADDAR } from "@tests/factories/places";
import { LOGIN_PHONES, type TestUser } from "@tests/support/devServer";
import { pressButton } from "@tests/support/interactions";

import { renderAppAs, setUpServer } from "./support";

const server = setUpServer();

let customer: TestUser;
let vendor: TestUser;

beforeEach(async () => {
  customer = await server.createUser();
  vendor = await server.signIn(LOGIN_PHONES.vendor);
  setDeliveryAddress(SADDAR);
  await renderAppAs(server, customer);
  await pressButton(/Dera Kabab House/);
  await pressButton("Add Chapli kabab");
  await pressButton("Add Chapli kabab");
});

it("shows subtotal 600, fee 100 and total 700 for two items of Rs 300", async () => {
  await pressButton(/^View cart/);

  await screen.findByRole("button", { name: "Place order · Rs 700", disabled: false });
  expect(screen.root).toHaveTextContent(/SubtotalRs 600Delivery feeRs 100TotalRs 700/);
});

it("pushes a notification and shows the Ready step when the vendor marks ready", async () => {
  await pressButton(/^View cart/);
  await pressButton(/^Place order/);
  await screen.findByText("Waiting for the restaurant");
  const [order] = (await vendor.http.get("/orders/board")).data.items;
  await vendor.http.post(`/orders/${order.id}/accept`, {});

  await vendor.http.post(`/orders/${order.id}/ready`);
  await server.runTasks();

  expect(await screen.findByLabelText("Step 4 of 6: Ready")).toBeVisible();
  expect((await customer.http.get("/dev/pushes")).data.items).toContainEqual(
    expect.objectContaining({ title: `Order ${order.number} is ready` }),
  );
});

it("removes an item at checkout, with a notice, after the vendor makes it unavailable", async () => {
  await pressButton("Add Seekh kabab");
  const items: MenuItemPublic[] = (await vendor.http.get("/restaurants/me/menu")).data.items;
  const item = items.find(({ name }) => name === "Seekh kabab");
  await vendor.http.put(`/restaurants/me/menu/${item?.id}/availability`, { available: false });

  await pressButton("View cart, 3 items, Rs 1,020");

  expect(await screen.findByText(/^Seekh kabab just sold out/)).toBeVisible();
  await screen.findByRole("button", { name: "Place order · Rs 700", disabled: false });
  expect(screen.queryByText("Seekh kabab")).toBeNull();
});
