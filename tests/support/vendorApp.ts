import type { MenuItemPublic, OrderPublic, OwnRestaurantPublic, UserPublic } from "@/api/generated";
import type { AppMode } from "@/stores/session";
import { buildOwnRestaurant } from "@tests/factories/restaurants";
import { buildVendorOrder } from "@tests/factories/vendors";
import { pressControl } from "@tests/support/interactions";
import { renderApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

interface VendorAppOptions {
  mode?: AppMode;
  roles?: UserPublic["roles"];
  restaurant?: OwnRestaurantPublic | null;
  orders?: OrderPublic[];
  menu?: MenuItemPublic[];
}

export async function renderVendorApp({
  mode = "vendor",
  roles = ["customer", "vendor"],
  restaurant = buildOwnRestaurant(),
  orders = [],
  menu = [],
}: VendorAppOptions = {}) {
  const { api, device } = arrangeSignedInUser({ mode, roles });
  api.setResponse("GET /restaurants/me", { restaurant });
  api.setResponse("GET /restaurants/me/menu", { items: menu });
  api.setResponse("GET /orders/board", { items: orders });
  api.setResponse("GET /orders/sales", { amount: 0, orderCount: 0 });
  await renderApp(device);
  return { api, device };
}

/** Opens the board's tab `tabName`, which holds one order. */
export async function openBoardStage(tabName: string, overrides: Partial<OrderPublic> = {}) {
  const app = await renderVendorApp({ orders: [buildVendorOrder(overrides)] });
  await pressControl("tab", `${tabName} 1`);
  return app;
}
