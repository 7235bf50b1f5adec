import { randomUUID } from "node:crypto";

import { SADDAR } from "@tests/factories/places";
import type { TestUser } from "@tests/support/devServer";

/** Orders the first menu item of `vendor`, and returns the order's id. */
export async function placeOrder(customer: TestUser, vendor: TestUser): Promise<string> {
  const [item] = (await vendor.http.get("/restaurants/me/menu")).data.items;
  const cart = {
    restaurantId: item.restaurantId,
    lines: [{ itemId: item.id, qty: 4 }],
    address: SADDAR,
  };
  const { total } = (await customer.http.post("/orders/quote", cart)).data;
  const response = await customer.http.post("/orders", {
    ...cart,
    clientId: randomUUID(),
    note: "Less spicy, please",
    expectedTotal: total,
  });
  return response.data.id;
}
