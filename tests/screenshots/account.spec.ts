import { clickButton, getButton, getVisibleText, test } from "@tests/support/browserFixtures";
import { LOGIN_PHONES } from "@tests/support/devServer";

import { captureClickResult, captureFallbackStates, captureScreen } from "./capture";

test.use({ serverOptions: { hasSampleData: true } });

test("sign-in", async ({ openApp, server }) => {
  const page = await openApp();
  await getVisibleText(page, "Choose your language").waitFor();
  await captureScreen(page, "auth-language");

  await clickButton(page, "Continue");
  await captureScreen(page, "auth-phone");
  await page.getByLabel("Mobile number").fill("091-1234567");
  await captureClickResult(getButton(page, "Send code"), "auth-phone-error");

  await page.getByLabel("Mobile number").fill("0300 1234567");
  await clickButton(page, "Send code");
  await page.getByLabel("6-digit code").fill("4827");
  await captureScreen(page, "auth-code");
  const code = await server.getLastCode("03001234567");
  await page.getByLabel("6-digit code").fill(code === "000000" ? "111111" : "000000");
  await captureScreen(page, "auth-code-error");

  await page.getByLabel("6-digit code").fill(code);
  await page.getByLabel("Your name").waitFor();
  await captureScreen(page, "auth-profile");
  await captureClickResult(getButton(page, "Add photo"), "photo-source");
  await clickButton(page, "Take a photo");
  await captureScreen(page, "photo-camera");
});

test("home and settings", async ({ openApp, server }) => {
  const page = await openApp({ user: await server.signIn(LOGIN_PHONES.carDriver) });
  await getVisibleText(page, "Where to?").waitFor();
  await captureScreen(page, "home");
  await captureFallbackStates(page, "notifications", /\/notifications(\?|$)/, () =>
    clickButton(page, /^Notifications/),
  );
  await captureScreen(page, "notifications-empty");
  await clickButton(page, "Back");

  await page.getByRole("tab", { name: "Account" }).click();
  await captureScreen(page, "account");
  await clickButton(page, "Settings");
  await captureScreen(page, "settings");
  await captureClickResult(getButton(page, /^Data saver/), "settings-data-saver");
  await clickButton(page, "Off");
  await captureClickResult(getButton(page, "Sign out"), "settings-sign-out");
});

test("places", async ({ openApp, server }) => {
  const page = await openApp({
    user: await server.createUser(),
    permissions: { location: "blocked" },
  });
  await page.getByRole("tab", { name: "Account" }).click();
  await clickButton(page, "Saved places");
  await captureScreen(page, "places-saved-empty");

  await clickButton(page, "Add home");
  await captureScreen(page, "places-search");
  await captureClickResult(getButton(page, "Current location"), "places-location-denied");
  await clickButton(page, "Type an address");
  await page.getByRole("searchbox").fill("zzzzqqq");
  await getVisibleText(page, "No place with that name").waitFor();
  await captureScreen(page, "places-search-empty");
  await page.getByRole("searchbox").fill("hayat abad");
  await getVisibleText(page, "Hayatabad").waitFor();
  await captureScreen(page, "places-search-results");

  await clickButton(page, "Clear");
  await clickButton(page, "Choose on map");
  await captureScreen(page, "places-map");
  await clickButton(page, "Confirm");
  await page.getByLabel("Landmark").fill("Green gate behind the mosque");
  await captureScreen(page, "places-saved-form");
  await clickButton(page, "Save");
  await captureScreen(page, "places-saved");
});
