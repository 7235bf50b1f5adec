import { expect, type Page } from "@playwright/test";

import type { Coordinates, RidePublic } from "@/api/generated";
import { clickButton, getVisibleText, test } from "@tests/support/browserFixtures";
import { LOGIN_PHONES } from "@tests/support/devServer";
import { DRIVER_START } from "@tests/support/rideActions";

const PHONE = "0333 9876543";

// Without a GPU, animations over a street-level map can delay Accept past the 20 s offer timeout.
test.use({ serverOptions: { hasWorker: true }, contextOptions: { reducedMotion: "reduce" } });

/** Takes the first result, whose spelling depends on the region. */
async function choosePlace(page: Page, searchText: string) {
  await page.getByRole("searchbox").fill(searchText);
  await clickButton(page, /Peshawar.* km$/);
}

function setPosition(page: Page, { lat, lng }: Coordinates) {
  return page.evaluate((position) => void Object.assign(window.rawanPreview ?? {}, { position }), {
    lat,
    lng,
  });
}

test("a new user rides from Saddar to Qissa Khwani Bazaar", async ({ openApp, server }) => {
  const customer = await openApp();
  const driver = await openApp({
    user: await server.signIn(LOGIN_PHONES.carDriver),
    mode: "driver",
    position: DRIVER_START,
  });
  await clickButton(driver, "Go online");
  await expect(getVisibleText(driver, "Waiting for requests")).toBeVisible();

  await test.step("sign up", async () => {
    await customer.getByRole("radio", { name: "English" }).click();
    await clickButton(customer, "Continue");
    await customer.getByLabel("Mobile number").fill(PHONE);
    await clickButton(customer, "Send code");
    await customer.getByLabel("6-digit code").waitFor();
    await customer.getByLabel("6-digit code").fill(await server.getLastCode(PHONE));
    await customer.getByLabel("Your name").fill("Palwasha Khan");
    await clickButton(customer, "Continue");
  });

  const ride = await test.step("book a car", async (): Promise<RidePublic> => {
    await clickButton(customer, "Where to?");
    await choosePlace(customer, "Qissa Khwani Bazaar");
    await clickButton(customer, /Pickup$/);
    await choosePlace(customer, "Saddar Bazaar");
    await customer.getByRole("radio", { name: "Car" }).click();
    const response = customer.waitForResponse(`${server.url}/rides`);
    await clickButton(customer, /^Book car/);
    return (await response).json();
  });
  const expectedFare = `Rs ${ride.fareEstimate}`;

  await test.step("drive to the pickup", async () => {
    await clickButton(driver, "Accept");
    await expect(getVisibleText(customer, "Imran is on the way")).toBeVisible();
    await expect(customer.getByTestId("marker-driver")).toBeVisible();
    await setPosition(driver, ride.pickup);
    await expect(getVisibleText(customer, "Imran is arriving")).toBeVisible();
  });

  await test.step("drive to the drop-off", async () => {
    await clickButton(driver, "Start ride");
    await expect(getVisibleText(customer, "You are on your way")).toBeVisible();
    await setPosition(driver, ride.dropoff);
    const getMarkerOffset = (id: string) =>
      customer.getByTestId(`marker-${id}`).evaluate((marker: HTMLElement) => marker.offsetLeft);
    await expect
      .poll(async () => (await getMarkerOffset("dropoff")) - (await getMarkerOffset("driver")))
      .toBeLessThan(2);
    await clickButton(driver, "Complete ride");
    await clickButton(driver, "Yes, finish");
  });

  await test.step("pay and rate", async () => {
    await expect(getVisibleText(driver, "Cash to collect")).toBeVisible();
    await expect(getVisibleText(driver, expectedFare)).toBeVisible();
    await expect(getVisibleText(customer, "Pay the driver in cash")).toBeVisible();
    await expect(getVisibleText(customer, expectedFare)).toBeVisible();
    await customer.getByRole("radio", { name: "5 stars" }).click();
    await clickButton(customer, "Send rating");
    await customer.getByRole("tab", { name: "Activity" }).click();
    await clickButton(customer, /^Car ride.*Sad+ar.*Khwani Bazaar/);
    await expect(customer.getByRole("img", { name: "5 stars" })).toBeVisible();
  });
});
