import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { clickButton, getButton, getVisibleText, test } from "@tests/support/browserFixtures";
import { LOGIN_PHONES } from "@tests/support/devServer";

test.describe("with the worker", () => {
  test.use({ serverOptions: { hasWorker: true } });

  test("an order goes from the menu to the courier's earnings", async ({ openApp, server }) => {
    const courierUser = await server.signIn(LOGIN_PHONES.bikeDriver);
    const courier = await openApp({ user: courierUser, mode: "driver" });
    const vendor = await openApp({
      user: await server.signIn(LOGIN_PHONES.vendor),
      mode: "vendor",
    });
    const customer = await openApp({ user: await server.createUser() });
    await clickButton(courier, "Go online");

    await test.step("the customer orders", async () => {
      await clickButton(customer, "Food");
      await clickButton(customer, /Dera Kabab House/);
      await clickButton(customer, "Add Chapli kabab");
      await clickButton(customer, "Add Chapli kabab");
      await clickButton(customer, /^View cart/);
      await clickButton(customer, "Add delivery address");
      await clickButton(customer, /Current location/);
      await clickButton(customer, "Place order · Rs 700");
      await expect(customer.getByLabel("Step 1 of 6: Placed")).toBeVisible();
    });

    await test.step("the vendor prepares the food", async () => {
      await clickButton(vendor, "Accept");
      await clickButton(vendor, "Accept order");
      await expect(customer.getByLabel("Step 2 of 6: Accepted")).toBeVisible();
      await clickButton(vendor, "Start preparing");
      await expect(customer.getByLabel("Step 3 of 6: Preparing")).toBeVisible();
      await clickButton(vendor, "Ready");
      await expect(customer.getByLabel("Step 4 of 6: Ready")).toBeVisible();
    });

    await test.step("the courier delivers it", async () => {
      await clickButton(courier, "Accept");
      await expect(getVisibleText(customer, "Bilal Afridi")).toBeVisible();
      await expect(getVisibleText(vendor, "Bilal Afridi")).toBeVisible();
      await clickButton(courier, "Confirm pickup");
      await expect(customer.getByLabel("Step 5 of 6: On the way")).toBeVisible();
      await clickButton(courier, "Confirm delivery");
      await clickButton(courier, "Yes, finish");
      await expect(customer.getByLabel("Step 6 of 6: Delivered")).toBeVisible();
    });

    await test.step("the vendor has the subtotal and the courier the fee", async () => {
      await expect(getVisibleText(vendor, "today Rs 600 from 1 order")).toBeVisible();
      await clickButton(courier, "Done");
      await courier.getByRole("tab", { name: "Earnings" }).click();
      await expect(getButton(courier, /^Dera Kabab House/)).toContainText("Rs 100");
    });
  });
});

for (const locale of ["en", "ps"] as const) {
  test(`the category chips follow the menu's scroll in ${locale}`, async ({ openApp, server }) => {
    const vendor = await server.signIn(LOGIN_PHONES.vendor);
    for (const category of ["Family platters", "Cold drinks", "Winter specials"]) {
      const item = { clientId: randomUUID(), category, name: "Dish", price: 100 };
      await vendor.http.post("/restaurants/me/menu", item);
    }
    const page = await openApp({ user: await server.createUser() });
    await clickButton(page, /Dera Kabab House/);
    await page.evaluate((newLocale) => window.rawanPreview?.setLocale?.(newLocale), locale);
    await expect(getButton(page, "Grill")).toBeInViewport({ ratio: 0.9 });

    await getVisibleText(page, "Chapli kabab").hover();
    await page.mouse.wheel(0, 10_000);

    await expect(getButton(page, "Winter specials")).toBeInViewport({ ratio: 0.9 });
  });
}
