import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { buildEarningsSummary } from "@tests/factories/drivers";
import { SADDAR } from "@tests/factories/places";
import {
  buildAcceptedRide,
  buildCompletedRide,
  LONG_TRIP,
  LONG_TRIP_RECALCULATION,
} from "@tests/factories/rides";
import { clickButton, getButton, getVisibleText, test } from "@tests/support/browserFixtures";
import { LOGIN_PHONES, type TestUser } from "@tests/support/devServer";
import { bookRide, sendDriverPosition } from "@tests/support/rideActions";

import { captureClickResult, captureFallbackStates, captureScreen } from "./capture";

const DRIVER_POSITION = { lat: 34.0075, lng: 71.5365 };

async function captureState(page: Page, text: string | RegExp, name: string) {
  await getVisibleText(page, text).waitFor();
  await captureScreen(page, `driver-${name}`);
}

async function goOnline(page: Page, driver: TestUser) {
  await clickButton(page, "Go online");
  await getVisibleText(page, "Waiting for requests").waitFor();
  await sendDriverPosition(driver, DRIVER_POSITION);
}

function bookCar(customer: TestUser) {
  return bookRide(customer, "car", { ...SADDAR, note: "Blue gate, beside the bakery" });
}

async function placeOrder(customer: TestUser, vendor: TestUser): Promise<string> {
  const [item] = (await vendor.http.get("/restaurants/me/menu")).data.items;
  const order = {
    clientId: randomUUID(),
    restaurantId: item.restaurantId,
    lines: [{ itemId: item.id, qty: 2 }],
    address: { ...SADDAR, note: "Second floor, above the pharmacy" },
    note: "Extra chutney, please",
    expectedTotal: 700,
    driverMayCall: true,
  };
  return (await customer.http.post("/orders", order)).data.id;
}

test("driver application", async ({ openApp, server }) => {
  const [user, admin] = [await server.createUser(), await server.signIn(LOGIN_PHONES.admin)];
  const driverPath = `/admin/drivers/${(await user.http.get("/users/me")).data.id}`;
  const page = await openApp({ user });
  await page.getByRole("tab", { name: "Account" }).click();
  await clickButton(page, /^Become a driver/);
  await captureState(page, "Keep the whole fare", "introduction");

  await clickButton(page, "Start application");
  await captureState(page, "Your vehicle", "form");
  await page.getByLabel("Make and model").fill("Honda CD 70");
  await page.getByLabel("Colour").fill("Red");
  await page.getByLabel("Number plate").fill("lea 1234");
  await clickButton(page, "Add licence photo");
  const photo = { name: "licence.png", mimeType: "image/png", buffer: await page.screenshot() };
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, "Choose from gallery");
  await (await fileChooser).setFiles(photo);
  await page.getByLabel("CNIC number").fill("17301");
  await captureClickResult(getButton(page, "Send for approval"), "driver-form-error");
  await page.getByLabel("CNIC number").fill("17301-1234567-1");
  await clickButton(page, "Send for approval");
  await captureState(page, "We are checking your details", "pending");

  await admin.http.post(`${driverPath}/reject`, { reason: "The licence photo is blurred." });
  await captureState(page, "Correct your details", "rejected");
  await clickButton(page, "Apply again");
  await page.getByLabel("CNIC number").fill("17301-1234567-1");
  await clickButton(page, "Send for approval");
  await getVisibleText(page, "We are checking your details").waitFor();
  await admin.http.post(`${driverPath}/approve`);
  await captureState(page, "Change vehicle", "approved");

  await clickButton(page, "Start driving");
  await getVisibleText(page, "Ready to work?").waitFor();
  await admin.http.post(`${driverPath}/suspend`, { reason: "Two reports of unsafe driving." });
  await captureState(page, "Call support", "suspended");
});

test("driver availability", async ({ openApp, server }) => {
  const user = await server.signIn(LOGIN_PHONES.bikeDriver);
  const page = await openApp({ user, mode: "driver", permissions: { location: "askable" } });
  await captureState(page, "Ready to work?", "offline");
  await captureClickResult(getButton(page, "Go online"), "driver-location-reason");
  await clickButton(page, "Not now");

  await user.http.put("/drivers/me/availability", { online: true });
  await page.reload();
  await captureState(page, "Requests are paused", "location-missing");
  await clickButton(page, "Try again");
  await clickButton(page, "Continue");
  await captureState(page, "Waiting for requests", "waiting");

  await captureFallbackStates(page, "driver-earnings", /\/earnings(\?|$)/, () =>
    page.getByRole("tab", { name: "Earnings" }).click(),
  );
  await captureState(page, "No earnings yet", "earnings-empty");
});

test("driver ride", async ({ openApp, server }) => {
  const [driver, customer] = [
    await server.signIn(LOGIN_PHONES.carDriver),
    await server.createUser(),
  ];
  const page = await openApp({ user: driver, mode: "driver", position: DRIVER_POSITION });
  await goOnline(page, driver);
  const cancelledRideId = await bookCar(customer);
  await clickButton(page, "Accept");
  await captureState(page, "Go to the pickup", "ride-accepted");
  await captureClickResult(getButton(page, "Cancel ride"), "driver-ride-cancel");
  await customer.http.post(`/rides/${cancelledRideId}/cancel`);
  await captureState(page, "There is no cash to collect", "ride-cancelled");

  await bookCar(customer);
  await clickButton(page, "Accept");
  await getButton(page, "I have arrived").waitFor();
  await sendDriverPosition(driver, SADDAR);
  await captureState(page, "Meet the customer", "ride-arrived");
  await clickButton(page, "Start ride");
  await captureState(page, "Drive to the drop-off", "ride-started");
  await page.context().setOffline(true);
  await captureState(page, "No connection", "ride-offline");
  await page.context().setOffline(false);
  await clickButton(page, "Complete ride");
  await clickButton(page, "Yes, finish");
  await captureState(page, "Cash to collect", "ride-completed");

  await bookCar(customer);
  await captureState(page, "Car ride", "ride-offer");
});

test("driver fallback states", async ({ openApp, server }) => {
  const user = await server.signIn(LOGIN_PHONES.bikeDriver);
  const page = await openApp({ user, mode: "driver" });
  await page.addInitScript(() => localStorage.removeItem("rawan:queryCache"));
  await captureFallbackStates(page, "driver-drive", /\/assignment$/, () => page.reload());

  await goOnline(page, user);
  await user.http.put("/drivers/me/availability", { online: false });
  await page.reload();
  await captureState(page, "You were set offline", "set-offline");
});

test("driver no-show and changed fare", async ({ openApp, server }) => {
  const page = await openApp({ user: await server.signIn(LOGIN_PHONES.carDriver), mode: "driver" });
  // These states take minutes to reach on the server, so the test supplies the ride.
  let ride = buildAcceptedRide({
    ...LONG_TRIP,
    status: "arriving",
    noShowAt: new Date().toISOString(),
  });
  const assignment = { online: true, offer: null, job: { type: "ride", id: ride.id } };
  await page.route(`**/rides/${ride.id}`, (route) => route.fulfill({ json: ride }));
  await page.route("**/assignment", (route) => route.fulfill({ json: assignment }));
  await page.reload();
  await captureState(page, "Customer did not come", "ride-no-show");

  ride = buildCompletedRide({ ...LONG_TRIP, ...LONG_TRIP_RECALCULATION });
  await page.reload();
  await captureState(page, "the fare changed", "ride-fare-changed");
});

test("driver delivery and earnings", async ({ openApp, server }) => {
  const [driver, vendor] = [
    await server.signIn(LOGIN_PHONES.bikeDriver),
    await server.signIn(LOGIN_PHONES.vendor),
  ];
  const page = await openApp({ user: driver, mode: "driver", position: DRIVER_POSITION });
  await goOnline(page, driver);
  const orderId = await placeOrder(await server.createUser(), vendor);
  await vendor.http.post(`/orders/${orderId}/accept`, { preparationMin: 10 });
  await clickButton(page, "Accept");
  await captureState(page, "Go to the restaurant", "delivery-accepted");
  await captureClickResult(getButton(page, "See the order"), "driver-delivery-items");
  await clickButton(page, "Done");
  await vendor.http.post(`/orders/${orderId}/ready`);
  await clickButton(page, "Confirm pickup");
  await captureState(page, "Deliver the order", "delivery-started");

  await page.getByRole("tab", { name: "Account" }).click();
  for (const name of ["Settings", /^Data saver/, "On", "Back"]) await clickButton(page, name);
  await page.getByRole("tab", { name: "Drive" }).click();
  await captureState(page, "Deliver the order", "data-saver");
  await clickButton(page, "Confirm delivery");
  await clickButton(page, "Yes, finish");
  await captureState(page, "Cash to collect", "delivery-completed");
  await clickButton(page, "Done");

  await page.route("**/earnings/summary", (route) =>
    route.fulfill({ json: buildEarningsSummary() }),
  );
  await page.reload();
  await page.getByRole("tab", { name: "Earnings" }).click();
  await captureState(page, "Dera Kabab House", "earnings-today");
  await page.getByRole("tab", { name: "This week" }).click();
  await captureState(page, "Rs 11,480", "earnings-week");
  await clickButton(page, /^Dera Kabab House/);
  await captureState(page, "Order number", "earning-details");

  const nextOrderId = await placeOrder(await server.createUser(), vendor);
  await vendor.http.post(`/orders/${nextOrderId}/accept`, { preparationMin: 10 });
  await captureState(page, "Food delivery", "delivery-offer");
});
