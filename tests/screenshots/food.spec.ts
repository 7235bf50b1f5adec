import type { Page } from "@playwright/test";

import type { MenuItemPublic } from "@/api/generated";
import { clickButton, getButton, getVisibleText, test } from "@tests/support/browserFixtures";
import { LOGIN_PHONES, type TestUser } from "@tests/support/devServer";

import { captureClickResult, captureFallbackStates, captureScreen } from "./capture";

const COURIER_POSITION = { lat: 34.0032, lng: 71.558 };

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

async function reportCourierLocation(courier: TestUser) {
  const now = new Date();
  await courier.http.post("/drivers/me/locations", {
    samples: [{ ...COURIER_POSITION, accuracyM: 5, recordedAt: now }],
    sentAt: now,
  });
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

  const items: MenuItemPublic[] = (await vendor.http.get("/restaurants/me/menu")).data.items;
  const [chapliKabab, , seekhKabab] = items;
  for (const item of [
    { ...chapliKabab, price: 250 },
    { ...seekhKabab, available: false },
  ]) {
    const { id, category, name, description, price, photoId, available } = item;
    const body = { category, name, description, price, photoId, available };
    await vendor.http.put(`/restaurants/me/menu/${id}`, body);
  }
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
  const courier = await server.signIn(LOGIN_PHONES.bikeDriver);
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

  await courier.http.put("/drivers/me/availability", { online: true });
  await reportCourierLocation(courier);
  await vendor.http.post(`${orderPath}/ready`);
  await server.runTasks();
  await courier.http.post(`${orderPath}/accept-delivery`);
  await courier.http.post(`${orderPath}/pick-up`);
  await reportCourierLocation(courier);
  await captureScreen(page, "food-tracking-on-the-way");

  await clickButton(page, /Details/);
  await courier.http.post(`${orderPath}/deliver`);
  await captureScreen(page, "food-receipt");
  await clickButton(page, "Back");
  await captureScreen(page, "food-tracking-delivered");
});
