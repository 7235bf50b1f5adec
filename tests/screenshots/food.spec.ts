import type { Page } from "@playwright/test";

import type { OrderPublic } from "@/api/generated";
import { clickButton, getButton, getVisibleText, test } from "@tests/support/browserFixtures";
import { LOGIN_PHONES, type TestUser } from "@tests/support/devServer";

import { captureClickResult, captureFallbackStates, captureScreen } from "./capture";
import {
  assignCourier,
  LONG_ITEM_NAME,
  LONG_RESTAURANT_NAME,
  reportCourierLocation,
  setLongRestaurantValues,
  updateMenuItem,
} from "./foodRequests";

async function openCheckout(page: Page, itemNames: string[]) {
  await clickButton(page, /Dera Kabab House/);
  for (const name of itemNames) await clickButton(page, `Add ${name}`);
  await clickButton(page, /^View cart/);
}

async function chooseAddress(page: Page) {
  await clickButton(page, "Add delivery address");
  await clickButton(page, /Current location/);
}

async function placeOrder(page: Page, vendor: TestUser) {
  await clickButton(page, /^Place order/);
  await getButton(page, "Cancel order").waitFor();
  return `/orders/${(await vendor.http.get("/orders/board")).data.items[0].id}`;
}

test.describe("with sample data", () => {
  test.use({ serverOptions: { hasSampleData: true } });

  test("restaurants and menus", async ({ openApp, server }) => {
    const page = await openApp({ user: await server.createUser() });
    await getButton(page, /Dera Kabab House/).waitFor();
    await captureScreen(page, "food-home");
    await clickButton(page, "Food");
    await captureScreen(page, "food-restaurants");
    await captureFallbackStates(page, "food-restaurants", /\/restaurants\?/, () =>
      clickButton(page, "Lowest fee"),
    );
    await page.getByRole("searchbox").fill("sushi");
    await getVisibleText(page, "Nothing found").waitFor();
    await captureScreen(page, "food-no-results");
    await page.getByRole("searchbox").fill("kabab");
    await getButton(page, /Dera Kabab House/).waitFor();
    await captureScreen(page, "food-search");

    await captureFallbackStates(page, "food-menu", /\/menu$/, () =>
      clickButton(page, /Dera Kabab House/),
    );
    await clickButton(page, "Add Chapli kabab");
    await clickButton(page, "Add Chapli kabab");
    await captureScreen(page, "food-menu");
    await clickButton(page, /^Chicken tikka/);
    await captureScreen(page, "food-menu-item");
    await clickButton(page, /^Add to cart/);
    await clickButton(page, "Rice");
    await captureScreen(page, "food-menu-scrolled");

    await clickButton(page, "Back");
    await page.getByRole("searchbox").fill("mandi karahi");
    await clickButton(page, /Mandi Karahi/);
    await captureClickResult(getButton(page, "Add Chicken karahi, half"), "food-replace-cart");
  });
});

test("checkout", async ({ openApp, server }) => {
  const vendor = await server.signIn(LOGIN_PHONES.vendor);
  const page = await openApp({ user: await server.createUser() });
  await clickButton(page, "Food");
  await clickButton(page, "Cart");
  await captureScreen(page, "food-cart-empty");
  await clickButton(page, "Browse restaurants");
  await openCheckout(page, ["Chapli kabab", "Seekh kabab"]);
  await captureScreen(page, "food-checkout-no-address");
  await chooseAddress(page);
  await captureClickResult(getButton(page, /Note/), "food-checkout-note");
  await clickButton(page, "Less spicy, please");
  await clickButton(page, "Save");
  await captureScreen(page, "food-checkout");

  await updateMenuItem(vendor, "Chapli kabab", { price: 250 });
  await updateMenuItem(vendor, "Seekh kabab", { available: false });
  await clickButton(page, /^Place order/);
  await getVisibleText(page, /minimum order/).waitFor();
  await captureScreen(page, "food-checkout-changes");

  await page.context().setOffline(true);
  await captureScreen(page, "food-checkout-offline");
  await vendor.http.put("/restaurants/me/open", { isOpen: false });
  await page.context().setOffline(false);
  await getVisibleText(page, /is closed right now/).waitFor();
  await clickButton(page, "Add more items");
  await captureScreen(page, "food-menu-closed");
  await clickButton(page, "Back");
  await captureScreen(page, "food-restaurants-closed");
});

test("tracking", async ({ openApp, server }) => {
  const vendor = await server.signIn(LOGIN_PHONES.vendor);
  const page = await openApp({ user: await server.createUser() });
  await openCheckout(page, ["Chapli kabab", "Chapli kabab", "Chicken tikka"]);
  await chooseAddress(page);
  const rejectedOrderPath = await placeOrder(page, vendor);
  await captureScreen(page, "food-tracking-placed");
  await captureClickResult(getButton(page, "Cancel order"), "food-tracking-cancel");
  await clickButton(page, "Keep my order");
  await vendor.http.post(`${rejectedOrderPath}/reject`, { reason: "The gas is off" });
  await captureScreen(page, "food-tracking-rejected");

  await clickButton(page, "Order again");
  const orderPath = await placeOrder(page, vendor);
  await vendor.http.post(`${orderPath}/accept`, {});
  await vendor.http.post(`${orderPath}/start-preparing`);
  await captureScreen(page, "food-tracking-preparing");

  const courier = await assignCourier(server, vendor, orderPath);
  await courier.http.post(`${orderPath}/pick-up`);
  await reportCourierLocation(courier);
  await captureScreen(page, "food-tracking-on-the-way");

  await clickButton(page, /Details/);
  await courier.http.post(`${orderPath}/deliver`);
  await captureScreen(page, "food-receipt");
  await clickButton(page, "Back");
  await captureScreen(page, "food-tracking-delivered");
});

test("long names and large amounts", async ({ openApp, server }) => {
  const vendor = await server.signIn(LOGIN_PHONES.vendor);
  await setLongRestaurantValues(vendor);
  const page = await openApp({ user: await server.createUser() });
  await clickButton(page, "Food");
  await captureScreen(page, "food-restaurants-long-values");
  await clickButton(page, new RegExp(LONG_RESTAURANT_NAME));
  await getButton(page, `Add ${LONG_ITEM_NAME}`).click({ clickCount: 12, delay: 100 });
  await captureScreen(page, "food-menu-long-values");
  await clickButton(page, /^View cart/);
  await chooseAddress(page);
  await captureScreen(page, "food-checkout-long-values");
  const orderPath = await placeOrder(page, vendor);
  await vendor.http.post(`${orderPath}/accept`, { preparationMin: 120 });
  await vendor.http.post(`${orderPath}/self-deliver`);
  await captureScreen(page, "food-tracking-long-values");
  await clickButton(page, /Details/);
  await captureScreen(page, "food-receipt-long-values");
});

test("no restaurants", async ({ openApp, server }) => {
  const vendor = await server.signIn(LOGIN_PHONES.vendor);
  const admin = await server.signIn(LOGIN_PHONES.admin);
  const { restaurant } = (await vendor.http.get("/restaurants/me")).data;
  const page = await openApp({ user: await server.createUser() });
  await getButton(page, /Dera Kabab House/).waitFor();
  await admin.http.post(`/admin/restaurants/${restaurant.id}/suspend`, { reason: "Hygiene" });
  await clickButton(page, /Dera Kabab House/);
  await captureScreen(page, "food-menu-unavailable");
  await clickButton(page, "Browse restaurants");
  await clickButton(page, "Lowest fee");
  await getVisibleText(page, "No restaurants here yet").waitFor();
  await captureScreen(page, "food-restaurants-empty");
});

test("slow connection and overdue order", async ({ openApp, server }) => {
  const vendor = await server.signIn(LOGIN_PHONES.vendor);
  const page = await openApp({ user: await server.createUser() });
  await page.getByRole("tab", { name: "Account" }).click();
  await clickButton(page, "Settings");
  await clickButton(page, /^Data saver/);
  await clickButton(page, /^On/);
  await page.reload();
  await openCheckout(page, ["Chapli kabab"]);
  await chooseAddress(page);
  await page.route(/\/orders$/, (route) => route.abort(), { times: 1 });
  await clickButton(page, /^Place order/);
  await getVisibleText(page, /^We could not confirm/).waitFor();
  await captureScreen(page, "food-checkout-unconfirmed");

  const orderPath = await placeOrder(page, vendor);
  const order: OrderPublic = (await vendor.http.post(`${orderPath}/accept`, {})).data;
  await captureScreen(page, "food-tracking-data-saver");

  // An order takes over 30 minutes to become overdue on the server, so the test supplies it.
  const deadlines = { estimatedArrivalAt: order.createdAt, overdueAt: order.createdAt };
  await page.route(`**${orderPath}`, (route) =>
    route.fulfill({ json: { ...order, ...deadlines } }),
  );
  await clickButton(page, "Show map");
  await page.context().setOffline(true);
  await captureScreen(page, "food-tracking-offline");
  await page.context().setOffline(false);
  await getButton(page, "Close order").waitFor();
  await captureScreen(page, "food-tracking-overdue");
});
