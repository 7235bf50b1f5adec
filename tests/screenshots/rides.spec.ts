import type { Page } from "@playwright/test";

import type { RidePublic } from "@/api/generated";
import { QISSA_KHWANI, SADDAR } from "@tests/factories/places";
import {
  buildAcceptedRide,
  buildCompletedRide,
  buildDriverCard,
  buildDriverLocation,
  LONG_TRIP,
  LONG_TRIP_RECALCULATION,
} from "@tests/factories/rides";
import { clickButton, getButton, getVisibleText, test } from "@tests/support/browserFixtures";
import { LOGIN_PHONES } from "@tests/support/devServer";
import {
  bookRide,
  getOfferedRideId,
  sendDriverPosition,
  setDriverOnline,
} from "@tests/support/rideActions";

import { captureClickResult, captureFallbackStates, captureScreen } from "./capture";

async function captureAfterText(page: Page, text: string | RegExp, name: string) {
  await getVisibleText(page, text).waitFor();
  await captureScreen(page, name);
}

test("request without location", async ({ openApp, server }) => {
  const user = await server.createUser();
  const page = await openApp({ user, permissions: { location: "askable" } });
  await clickButton(page, "Rides");
  await captureAfterText(page, "Use your location?", "ride-location-reason");
  await clickButton(page, "Not now");
  await captureAfterText(page, "Location is off", "ride-location-denied");

  await clickButton(page, "Back");
  await captureFallbackStates(page, "activity", /\/activity(\?|$)/, () =>
    page.getByRole("tab", { name: "Activity" }).click(),
  );
  await captureAfterText(page, "No rides or orders yet", "activity-empty");
});

test("booking to rating", async ({ openApp, server }) => {
  const driver = await server.signIn(LOGIN_PHONES.carDriver);
  await setDriverOnline(driver);
  await setDriverOnline(await server.signIn(LOGIN_PHONES.bikeDriver));
  const user = await server.createUser();
  const savedPlace = { clientId: crypto.randomUUID(), kind: "work", place: QISSA_KHWANI };
  await user.http.post("/users/me/saved-places", savedPlace);
  const page = await openApp({ user });
  await clickButton(page, "Rides");
  await captureAfterText(page, "Landmark", "ride-request-start");
  await clickButton(page, "Work");
  await captureAfterText(page, "Book bike", "ride-request");
  await captureClickResult(getButton(page, "Fare details"), "ride-fare-details");
  await clickButton(page, "Done");
  await captureClickResult(getButton(page, "Landmark"), "ride-landmark");
  await clickButton(page, "Save");
  await page.context().setOffline(true);
  await captureScreen(page, "ride-request-offline");
  await page.context().setOffline(false);

  await setDriverOnline(driver);
  await page.getByRole("radio", { name: "Car" }).click();
  await clickButton(page, /^Book car/);
  await getButton(page, "Cancel ride").waitFor();
  const rideId = await getOfferedRideId(driver);
  await driver.http.post(`/rides/${rideId}/accept`);
  await captureAfterText(page, "Imran is on the way", "ride-accepted");
  await captureClickResult(getButton(page, "Safety"), "ride-safety");
  await page.evaluate(() => window.rawanPreview?.dismissSheet?.());
  await sendDriverPosition(driver, SADDAR);
  await captureAfterText(page, "Imran is arriving", "ride-arriving");
  await driver.http.post(`/rides/${rideId}/start`);
  await captureAfterText(page, "You are on your way", "ride-in-progress");
  await driver.http.post(`/rides/${rideId}/complete`);
  await page.getByRole("radio", { name: "4 stars" }).click();
  await captureScreen(page, "ride-rating");
  await clickButton(page, "Skip");
  await clickButton(page, /^Notifications/);
  await captureScreen(page, "notifications");
});

test("search without a driver", async ({ openApp, server }) => {
  const user = await server.createUser();
  await bookRide(user, "bike");
  const page = await openApp({ user });
  await clickButton(page, /^Finding your driver/);
  await captureAfterText(page, "Cancel ride", "ride-searching");
  await server.runTasks({ afterSeconds: 180 });
  await captureAfterText(page, "No driver found", "ride-no-driver");

  await clickButton(page, /^Try again/);
  await captureClickResult(getButton(page, "Cancel ride"), "ride-cancel");
  await clickButton(page, "Yes, cancel");
  await captureAfterText(page, "You cancelled this ride", "ride-cancelled");
});

test("late and recalculated rides", async ({ openApp, server }) => {
  const user = await server.createUser();
  const id = await bookRide(user, "bike");
  const pastTime = new Date(Date.now() - 240_000).toISOString();
  const driver = buildDriverCard({ name: "Sahibzada Muhammad Ibrahim Yousafzai", rating: null });
  // These states take over 30 minutes to reach on the server, so the test supplies the ride.
  let ride: RidePublic = buildAcceptedRide({
    ...LONG_TRIP,
    id,
    driver,
    status: "in_progress",
    overdueAt: pastTime,
    driverLocation: buildDriverLocation({ ...SADDAR, sampledAt: pastTime, etaMin: 185 }),
  });
  const page = await openApp({ user });
  await page.route(`**/rides/${id}`, (route) => route.fulfill({ json: ride }));
  await page.getByRole("tab", { name: "Account" }).click();
  await clickButton(page, "Settings");
  await clickButton(page, /^Data saver/);
  await clickButton(page, /^On/);
  await page.reload();
  await clickButton(page, /^Finding your driver/);
  await captureAfterText(page, "Show map", "ride-data-saver");
  await clickButton(page, "Show map");
  await captureScreen(page, "ride-overdue");

  ride = buildCompletedRide({ ...LONG_TRIP, ...LONG_TRIP_RECALCULATION, id, driver });
  await page.reload();
  await clickButton(page, /^Finding your driver/);
  await captureAfterText(page, "the fare changed", "ride-fare-changed");
});

test.describe(() => {
  test.use({ serverOptions: { hasSampleData: true } });

  test("activity and receipt", async ({ openApp, server }) => {
    const user = await server.signIn(LOGIN_PHONES.customer);
    await user.http.post(`/rides/${await bookRide(user, "bike")}/cancel`);
    await bookRide(user, "car");
    const page = await openApp({ user });
    await captureAfterText(page, "Finding your driver", "home-active-ride");
    await page.getByRole("tab", { name: "Activity" }).click();
    await captureAfterText(page, "Completed", "activity");

    await captureFallbackStates(page, "ride-receipt", /\/rides\/[\w-]+$/, () =>
      clickButton(page, /^Car ride/),
    );
    await captureAfterText(page, "Book again", "ride-receipt");
    const blockRow = await getButton(page, /Block the driver/).elementHandle();
    await captureScreen(page, "ride-receipt-help", async () => blockRow?.scrollIntoViewIfNeeded());
    await clickButton(page, "Back");
    await clickButton(page, /Cancelled/);
    await captureAfterText(page, "Book again", "ride-receipt-cancelled");
  });
});
