import type { Page } from "@playwright/test";

import { clickButton, getButton, getVisibleText, test } from "@tests/support/browserFixtures";
import { postService } from "@tests/support/chatRequests";
import { LOGIN_PHONES } from "@tests/support/devServer";

import {
  captureClickResult,
  captureFallbackStates,
  captureScreen,
  SETTLE_TIME_MS,
} from "./capture";

const FEED_URL_PATTERN = /\/listings(\?|$)/;
const DETAIL_URL_PATTERN = /\/listings\/[\da-f-]{36}/;
const PHOTO_PATHS = ["1f6cb-fe0f", "1fa91"].map((name) =>
  require.resolve(`@lobehub/fluent-emoji-3d/assets/${name}.webp`),
);

async function chooseGalleryPhotos(page: Page) {
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, "Choose from gallery");
  await (await fileChooser).setFiles(PHOTO_PATHS);
}

test.describe("with sample listings", () => {
  test.use({ serverOptions: { hasSampleData: true } });

  test("feed", async ({ openApp, server }) => {
    const page = await openApp({ user: await server.createUser() });
    await getVisibleText(page, "For sale nearby").scrollIntoViewIfNeeded();
    await captureScreen(page, "market-home");
    await clickButton(page, "Market");
    await getButton(page, /150cc bike/).waitFor();
    await captureScreen(page, "market-feed");

    await captureClickResult(getButton(page, "Filters"), "market-filters");
    await page.getByRole("tab", { name: "Services" }).click();
    await clickButton(page, "Show results");
    await captureScreen(page, "market-services");
    await clickButton(page, /Plumber, same day/);
    await captureScreen(page, "listing-service");
    await clickButton(page, "Back");

    await page.getByRole("searchbox").fill("zzzzqqq");
    await getVisibleText(page, "Nothing matches").waitFor();
    await captureScreen(page, "market-no-results");
    await clickButton(page, "Show everything");
    await page.context().setOffline(true);
    await captureScreen(page, "market-cached");
  });

  test("detail", async ({ openApp, server }) => {
    const page = await openApp({ user: await server.signIn(LOGIN_PHONES.customer) });
    await clickButton(page, "Market");
    await page.getByRole("searchbox").fill("sofa");
    await captureFallbackStates(page, "listing", DETAIL_URL_PATTERN, () =>
      clickButton(page, /Three-seat sofa/),
    );
    await getButton(page, "Chat").waitFor();
    await captureScreen(page, "listing");
    await clickButton(page, "Photo 1");
    await captureScreen(page, "photo-viewer");
    await clickButton(page, "Close");
    await captureClickResult(getButton(page, "Report this listing"), "listing-report");
  });

  test("own listings", async ({ openApp, server }) => {
    const user = await server.signIn(LOGIN_PHONES.customer);
    const page = await openApp({ user });
    await page.getByRole("tab", { name: "Account" }).click();
    await clickButton(page, "My listings");
    await getButton(page, /Running shoes/).waitFor();
    await captureScreen(page, "my-listings");
    await clickButton(page, /Running shoes/);
    await captureScreen(page, "listing-sold");
    await clickButton(page, "Back");

    await clickButton(page, /Samsung Galaxy/);
    await captureScreen(page, "listing-own");
    await captureClickResult(getButton(page, "Delete"), "listing-delete");
    await clickButton(page, "Not now");
    await clickButton(page, "Edit");
    await captureScreen(page, "listing-edit");
    await clickButton(page, "Back");
    await clickButton(page, "Back");

    const { items } = (await user.http.get("/listings/mine")).data;
    for (const { id } of items) await user.http.delete(`/listings/${id}`);
    await clickButton(page, /Pressure cooker/);
    await captureScreen(page, "listing-removed");
  });
});

test("empty marketplace and new listing", async ({ openApp, server }) => {
  const page = await openApp({
    user: await server.createUser(),
    permissions: { camera: "blocked", location: "blocked" },
  });
  await clickButton(page, "Market");
  await getVisibleText(page, "Nothing for sale yet").waitFor();
  await captureScreen(page, "market-empty");
  await captureFallbackStates(page, "market", FEED_URL_PATTERN, () =>
    clickButton(page, "Vehicles"),
  );
  await clickButton(page, "Show everything");

  await clickButton(page, "Post an item");
  await captureClickResult(getButton(page, "Post"), "listing-form-errors");
  const addPhotoButton = await getButton(page, "Add photo").elementHandle();
  await captureScreen(page, "listing-camera-denied", async () => {
    await page.evaluate(() => window.rawanPreview?.dismissSheet?.());
    await addPhotoButton?.click();
    await clickButton(page, /Take a photo|تصویر کھینچیں|تصویر واخلئ/);
    await page.waitForTimeout(SETTLE_TIME_MS);
  });

  let failUploads = () => {};
  const failure = new Promise<void>((resolve) => (failUploads = resolve));
  await page.route(/\/photos$/, (route) => failure.then(() => route.abort()), { times: 1 });
  await chooseGalleryPhotos(page);
  await page.getByLabel("Title").fill("Three-seat sofa");
  await clickButton(page, "Household");
  await captureScreen(page, "listing-form-uploading");
  failUploads();
  await captureScreen(page, "listing-form-upload-failed");
  await clickButton(page, "Retry");

  await page.getByRole("tab", { name: "Service" }).click();
  await getButton(page, "Choose your area").scrollIntoViewIfNeeded();
  await page.context().setOffline(true);
  await captureScreen(page, "listing-form-offline");
});

test("long names and large amounts", async ({ openApp, server }) => {
  const seller = await server.createUser("Sahibzada Muhammad Asfandyar Khan Yousafzai");
  await postService(seller, { price: null, priceNote: "After a visit" });
  await postService(seller, {
    category: "construction",
    title: "Complete five marla house, grey structure and finishing, with all materials",
    price: 10_000_000,
    priceNote: "For two storeys, paid in six instalments",
    serviceArea: "Hayatabad, Regi Model Town, University Town, Warsak Road and Charsadda Road",
    description: "شل کاله تجربه لرو. نقشه، مواد او مزدوري ټول زمونږ په ذمه دي.",
  });
  const page = await openApp({ user: await server.createUser() });

  await page.getByRole("tab", { name: "Account" }).click();
  await clickButton(page, "My listings");
  await getVisibleText(page, "You have no listings").waitFor();
  await captureScreen(page, "my-listings-empty");
  await clickButton(page, "Back");

  await page.getByRole("tab", { name: "Home" }).click();
  await clickButton(page, "Market");
  await getButton(page, /five marla/).waitFor();
  await captureScreen(page, "market-long-text");
  await clickButton(page, /five marla/);
  await getButton(page, "Chat").waitFor();
  await captureScreen(page, "listing-long-text");
});
