import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { MenuItemPublic } from "@/api/generated";
import { SADDAR } from "@tests/factories/places";
import { clickButton, getButton, getVisibleText, test } from "@tests/support/browserFixtures";
import { type DevServer, LOGIN_PHONES, type TestUser } from "@tests/support/devServer";

import { captureClickResult, captureFallbackStates, captureScreen } from "./capture";
import { assignCourier, setLongRestaurantValues } from "./foodRequests";

const COVER_PHOTO_PATH = `${__dirname}/../../server/dev/seed/pictures/food/chapli-kebab.webp`;
const SELF_DELIVERY_STEPS = ["accept", "self-deliver", "ready", "pick-up", "deliver"];

function clickTab(page: Page, name: RegExp) {
  return page.getByRole("tab", { name }).click();
}

async function placeOrder(server: DevServer, vendor: TestUser, note = "") {
  const customer = await server.createUser();
  const items: MenuItemPublic[] = (await vendor.http.get("/restaurants/me/menu")).data.items;
  const cart = {
    restaurantId: items[0]?.restaurantId,
    lines: items.slice(0, 2).map((item, index) => ({ itemId: item.id, qty: 2 - index })),
    address: { ...SADDAR, note: "Green gate behind the mosque" },
  };
  const { total } = (await customer.http.post("/orders/quote", cart)).data;
  const body = { ...cart, note, clientId: randomUUID(), expectedTotal: total, driverMayCall: true };
  const { id } = (await customer.http.post("/orders", body)).data;
  return { customer, path: `/orders/${id}` };
}

async function completeSelfDelivery(vendor: TestUser, orderPath: string) {
  for (const step of SELF_DELIVERY_STEPS) await vendor.http.post(`${orderPath}/${step}`, {});
}

test("application", async ({ openApp, server }) => {
  const applicant = await server.createUser();
  const admin = await server.signIn(LOGIN_PHONES.admin);
  const page = await openApp({ user: applicant });
  await clickTab(page, /Account/);
  await captureFallbackStates(page, "vendor-application", /\/restaurants\/me$/, () =>
    clickButton(page, /^Add your restaurant/),
  );
  await getButton(page, "Get started").waitFor();
  await captureScreen(page, "vendor-introduction");

  await clickButton(page, "Get started");
  await captureClickResult(getButton(page, "Send application"), "vendor-form-errors");
  await clickButton(page, "Add photo");
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, "Choose from gallery");
  await (await fileChooser).setFiles(COVER_PHOTO_PATH);
  await page.getByLabel("Restaurant name").fill("Haji Gul Rahman Shinwari Tikka and Karahi House");
  await clickButton(page, "Choose the address");
  await clickButton(page, "Current location");
  await page.getByLabel("Delivery fee").fill("120");
  await page.getByLabel("Minimum order").fill("1,000");
  await captureScreen(page, "vendor-form");
  await clickButton(page, "Send application");
  await getButton(page, "Build your menu").waitFor();
  await captureScreen(page, "vendor-pending");
  await clickButton(page, "Build your menu");
  await captureScreen(page, "vendor-menu-empty");
  await clickButton(page, "Back");

  const { restaurant } = (await applicant.http.get("/restaurants/me")).data;
  const adminPath = `/admin/restaurants/${restaurant.id}`;
  await admin.http.post(`${adminPath}/reject`, { reason: "The phone number does not answer." });
  await captureScreen(page, "vendor-rejected");
  await clickButton(page, "Apply again");
  await clickButton(page, "Send application");
  await getButton(page, "Build your menu").waitFor();
  await admin.http.post(`${adminPath}/approve`);
  await captureScreen(page, "vendor-approved");
  await clickButton(page, "Switch to restaurant mode");
  await captureScreen(page, "vendor-board-closed");
  await clickButton(page, "Open now");
  await captureScreen(page, "vendor-board-empty");
  await admin.http.post(`${adminPath}/suspend`, { reason: "Several complaints about hygiene." });
  await captureScreen(page, "vendor-suspended");
});

test("order board", async ({ openApp, server }) => {
  const vendor = await server.signIn(LOGIN_PHONES.vendor);
  const page = await openApp({ user: vendor, mode: "vendor" });
  await placeOrder(server, vendor, "Less spicy, please");
  const secondOrder = await placeOrder(server, vendor);
  await page.getByRole("tab", { name: "New 2" }).waitFor();
  await captureScreen(page, "vendor-board-new");
  await captureClickResult(getButton(page, "Reject"), "vendor-reject");
  await page.evaluate(() => window.rawanPreview?.dismissSheet?.());
  await captureClickResult(getButton(page, "Accept"), "vendor-accept");
  await clickButton(page, "Accept order");
  await clickTab(page, /Cooking 1/);
  await captureScreen(page, "vendor-board-cooking");

  await secondOrder.customer.http.post(`${secondOrder.path}/cancel`, {});
  await clickButton(page, "Start preparing");
  await getButton(page, "Start preparing").waitFor({ state: "hidden" });
  await clickButton(page, "Ready");
  await captureScreen(page, "vendor-board-ready");
  await clickButton(page, "Close");
  await captureClickResult(getButton(page, "Deliver it yourself"), "vendor-self-delivery");
  await clickButton(page, "I will deliver it");
  await clickButton(page, "Start delivery");
  await captureScreen(page, "vendor-board-delivering");
  await captureClickResult(getButton(page, "Mark delivered"), "vendor-collect-cash");
});

test("order board with a courier", async ({ openApp, server }) => {
  const vendor = await server.signIn(LOGIN_PHONES.vendor);
  const page = await openApp({ user: vendor, mode: "vendor" });
  await page.addInitScript(() => localStorage.removeItem("rawan:queryCache"));
  await captureFallbackStates(page, "vendor-board", /\/orders\/board/, () => page.reload());

  const { path } = await placeOrder(server, vendor);
  await vendor.http.post(`${path}/accept`, {});
  await assignCourier(server, vendor, path);
  await clickTab(page, /Ready 1/);
  await getButton(page, "Call the rider").waitFor();
  await captureScreen(page, "vendor-board-courier");
});

test("long names and large amounts", async ({ openApp, server }) => {
  const vendor = await server.signIn(LOGIN_PHONES.vendor);
  await setLongRestaurantValues(vendor);
  const { path } = await placeOrder(server, vendor);
  const page = await openApp({ user: vendor, mode: "vendor" });
  await getButton(page, "Accept").waitFor();
  await captureScreen(page, "vendor-board-long-values");
  await clickTab(page, /Menu/);
  await captureScreen(page, "vendor-menu-long-values");
  await completeSelfDelivery(vendor, path);
  await clickTab(page, /Restaurant/);
  await captureScreen(page, "vendor-profile-long-values");
});

test("menu editor", async ({ openApp, server }) => {
  const page = await openApp({ user: await server.signIn(LOGIN_PHONES.vendor), mode: "vendor" });
  await captureFallbackStates(page, "vendor-menu", /\/restaurants\/me\/menu/, () =>
    clickTab(page, /Menu/),
  );
  await page.getByRole("switch", { name: "Seekh kabab is available" }).click();
  await captureScreen(page, "vendor-menu");
  await captureClickResult(getButton(page, "Rename Grill"), "vendor-category-rename");
  await clickButton(page, "Save");
  await page.getByRole("searchbox").fill("pizza");
  await captureScreen(page, "vendor-menu-no-match");
  await clickButton(page, "Clear");

  await clickButton(page, /^Chapli kabab/);
  await captureScreen(page, "vendor-item-edit");
  await captureClickResult(getButton(page, "Delete item"), "vendor-item-delete");
  await clickButton(page, "Delete");
  await clickButton(page, "Add item");
  await captureScreen(page, "vendor-item-new");
});

test("restaurant profile", async ({ openApp, server }) => {
  const vendor = await server.signIn(LOGIN_PHONES.vendor);
  const rejectedOrder = await placeOrder(server, vendor);
  await vendor.http.post(`${rejectedOrder.path}/reject`, { reason: "Closing soon" });
  const deliveredOrder = await placeOrder(server, vendor, "Less spicy, please");
  await completeSelfDelivery(vendor, deliveredOrder.path);

  const page = await openApp({ user: vendor, mode: "vendor" });
  await captureFallbackStates(page, "vendor-history", /\/orders\/history/, () =>
    clickTab(page, /Restaurant/),
  );
  await getButton(page, /Delivered/).waitFor();
  await captureScreen(page, "vendor-profile");
  for (const [status, label] of Object.entries({ delivered: /Delivered/, rejected: /Rejected/ })) {
    await clickButton(page, label);
    await getVisibleText(page, "Subtotal").waitFor();
    await captureScreen(page, `vendor-order-${status}`);
    await clickButton(page, "Back");
  }
  await clickButton(page, "Edit restaurant details");
  await captureScreen(page, "vendor-profile-edit");
});
