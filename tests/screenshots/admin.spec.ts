import type { Page } from "@playwright/test";

import {
  clickButton,
  getButton,
  getVisibleText,
  test as baseTest,
} from "@tests/support/browserFixtures";
import { type DevServer, LOGIN_PHONES } from "@tests/support/devServer";
import { placeOrder } from "@tests/support/orderRequests";
import { bookRide, setDriverOnline } from "@tests/support/rideActions";

import { captureClickResult, captureFallbackStates, captureScreen } from "./capture";

const test = baseTest.extend<{ adminPage: Page }>({
  adminPage: async ({ openApp, server }, provide) => {
    const page = await openApp({ user: await server.signIn(LOGIN_PHONES.admin), mode: "admin" });
    await getVisibleText(page, "Needs you").waitFor();
    await provide(page);
  },
});

test.use({ serverOptions: { hasSampleData: true } });

function clickTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

async function captureLoadedScreen(page: Page, expectedText: string, name: string) {
  await getVisibleText(page, expectedText).waitFor();
  await captureScreen(page, name);
}

async function submitReason(page: Page, reason: string, submitLabel: string) {
  await clickButton(page, reason);
  await page.getByRole("button", { name: submitLabel }).last().click();
}

async function waitForToastToClose(page: Page, message: string) {
  await getVisibleText(page, message).waitFor();
  await getVisibleText(page, message).waitFor({ state: "hidden" });
}

async function createLiveJobs(server: DevServer) {
  const customer = await server.signIn(LOGIN_PHONES.customer);
  const driver = await server.signIn(LOGIN_PHONES.bikeDriver);
  await setDriverOnline(driver);
  const rideId = await bookRide(customer, "bike");
  for (const action of ["accept", "arrive", "start"]) {
    await driver.http.post(`/rides/${rideId}/${action}`);
  }
  await bookRide(await server.createUser("Sahibzada Muhammad Asfandyar Khan"), "car");
  await placeOrder(customer, await server.signIn(LOGIN_PHONES.vendor));
}

/** The server's clock cannot be advanced, so this edits its responses. */
function markJobsOverdue(page: Page) {
  return page.route(/\/admin\/(overview|jobs\/live|rides\/[^/]+)$/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text())
      .replace('"isOverdue":false', '"isOverdue":true')
      .replace('"overdueJobCount":0', '"overdueJobCount":1');
    await route.fulfill({ response, body });
  });
}

test("live jobs", async ({ adminPage: page, server }) => {
  await captureFallbackStates(page, "admin-live", /\/admin\/jobs/, () => clickTab(page, "Live"));
  await captureLoadedScreen(page, "Nothing on the road", "admin-live-empty");

  await createLiveJobs(server);
  await markJobsOverdue(page);
  await clickTab(page, "Overview");
  await captureLoadedScreen(page, "1 job is overdue", "admin-overview");
  await clickButton(page, "See all");
  await captureLoadedScreen(page, "In progress", "admin-live");
  await clickButton(page, /Order \d+/);
  await captureLoadedScreen(page, "Subtotal", "admin-order");
  await clickButton(page, "Back");
  await clickButton(page, /In progress/);
  await captureLoadedScreen(page, "Estimated fare", "admin-ride");

  await page.unrouteAll({ behavior: "wait" });
  await captureClickResult(getButton(page, "Cancel ride"), "admin-ride-cancel");
  await submitReason(page, "Breakdown", "Cancel ride");
  await getVisibleText(page, "Cancelled by the back office").waitFor();
  await clickButton(page, "Back");
  await clickTab(page, "Cancelled today");
  await captureLoadedScreen(page, "Reason: Breakdown", "admin-live-cancelled");
});

test("applications", async ({ adminPage: page }) => {
  await clickButton(page, /^Driver applications/);
  await captureLoadedScreen(page, "Junaid Orakzai", "admin-drivers");
  await captureFallbackStates(page, "admin-driver", /\/admin\/drivers\//, () =>
    clickButton(page, /Junaid/),
  );
  await captureLoadedScreen(page, "Driving licence", "admin-driver");
  await captureClickResult(getButton(page, "Reject"), "admin-driver-reject");
  await submitReason(page, "Licence has expired", "Reject");
  await waitForToastToClose(page, "Driver rejected");
  await captureLoadedScreen(page, "Rejected · ", "admin-driver-rejected");
  await page.reload();

  await clickButton(page, /^Restaurant applications/);
  await clickButton(page, "Approved");
  await captureLoadedScreen(page, "Dera Kabab House", "admin-restaurants");
  await clickButton(page, "Rejected");
  await captureLoadedScreen(page, "None rejected", "admin-restaurants-empty");
  await clickButton(page, "Waiting");
  await clickButton(page, /Landi Kotal/);
  await captureLoadedScreen(page, "Minimum order", "admin-restaurant");
  await captureClickResult(getButton(page, "Approve"), "admin-restaurant-approve");
});

test("fares, people and the audit log", async ({ adminPage: page }) => {
  await clickButton(page, /^Fare rules/);
  await captureLoadedScreen(page, "Base fare", "admin-fares");
  await clickButton(page, /^Bike/);
  await page.getByLabel("Minimum fare").fill("85");
  await captureClickResult(getButton(page, "Save"), "admin-fare-form-error");
  await page.getByLabel("Minimum fare").fill("100");
  await captureLoadedScreen(page, "Rs 100", "admin-fare-form");
  await clickButton(page, "Save");
  await getVisibleText(page, "Fares changed").waitFor();
  await page.reload();

  await clickTab(page, "People");
  await captureLoadedScreen(page, "+92 300", "admin-people");
  await page.getByRole("searchbox").fill("zzz");
  await captureLoadedScreen(page, "Nobody found", "admin-people-empty");
  await page.getByRole("searchbox").fill("sohail");
  await clickButton(page, /Sohail Yousafzai/);
  await captureClickResult(getButton(page, "Suspend account"), "admin-user-suspend");
  await submitReason(page, "Fraud", "Suspend account");
  await waitForToastToClose(page, "Account suspended");
  await captureLoadedScreen(page, "Reinstate account", "admin-user");
  await clickButton(page, /^Listings/);
  await captureLoadedScreen(page, "Remove listing", "admin-user-listings");
  await page.reload();

  await clickButton(page, /^Audit log/);
  await captureLoadedScreen(page, "Account suspended", "admin-audit-log");
});

test("reports and deletion requests", async ({ adminPage: page }) => {
  await clickButton(page, /^Reports/);
  await captureLoadedScreen(page, "Close report", "admin-reports");
  await clickTab(page, "Closed");
  await captureLoadedScreen(page, "No closed reports", "admin-reports-empty");
  await clickButton(page, "Back");

  await clickButton(page, /^Deletion requests/);
  await captureLoadedScreen(page, "Irfan Wazir", "admin-deletions");
  await captureClickResult(getButton(page, "Delete their data"), "admin-deletion-confirm");
});

test("privacy", async ({ adminPage: page }) => {
  await clickTab(page, "Account");
  await clickButton(page, "Settings");
  await clickButton(page, "About and support");
  await captureScreen(page, "privacy-about");
  await clickButton(page, "Back");

  await clickButton(page, "Delete my data");
  await captureLoadedScreen(page, "What we delete", "privacy-deletion");
  await captureClickResult(getButton(page, "Request deletion"), "privacy-deletion-confirm");
  await clickButton(page, "Yes, delete my data");
  await captureLoadedScreen(page, "Withdraw my request", "privacy-deletion-pending");
});
