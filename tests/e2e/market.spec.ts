import { expect, type Page, type Request } from "@playwright/test";

import { clickButton, getButton, getVisibleText, test } from "@tests/support/browserFixtures";
import { LOGIN_PHONES } from "@tests/support/devServer";

const MAX_FIRST_SCREEN_BYTES = 250_000;
const MIN_RENDERED_PHOTO_COUNT = 8;
const SCREEN_WIDTH = 390;
const SWIPE_STEP_COUNT = 10;

test.use({ serverOptions: { hasSampleData: true } });

async function openSofa(page: Page) {
  await clickButton(page, "Market");
  await clickButton(page, /Three-seat sofa/);
}

async function swipeGallery(page: Page, startX: number, endX: number) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: startX + ((endX - startX) * step) / SWIPE_STEP_COUNT, y: 200 }],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

async function measureResponseBytes(request: Request | undefined) {
  if (!request) throw new Error("request was not recorded");
  const { responseHeadersSize, responseBodySize } = await request.sizes();
  return responseHeadersSize + responseBodySize;
}

test("the first feed screen transfers at most 250 KB", async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser() });

  await clickButton(page, "Market");

  const photos = page.getByRole("button", { name: / km$/ }).locator('img[src*="/media/"]');
  await photos.nth(MIN_RENDERED_PHOTO_COUNT - 1).waitFor();
  await expect(photos.last()).toHaveJSProperty("complete", true);
  const photoUrls = await photos.evaluateAll((images) =>
    images.map((image) => image.getAttribute("src")),
  );
  const requests = await page.requests();
  const sizes = await Promise.all(
    [
      requests.findLast((request) => request.url().includes("/listings?")),
      ...photoUrls.map((url) => requests.find((request) => request.url() === url)),
    ].map(measureResponseBytes),
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(MAX_FIRST_SCREEN_BYTES);
});

for (const { locale, startX, endX } of [
  { locale: "en", startX: 350, endX: 40 },
  { locale: "ps", startX: 40, endX: 350 },
] as const) {
  test(`a swipe shows the gallery's next photo in ${locale}`, async ({ openApp, server }) => {
    const page = await openApp({ user: await server.createUser() });
    await openSofa(page);
    await getButton(page, "Photo 1").waitFor();
    await page.evaluate((newLocale) => window.rawanPreview?.setLocale?.(newLocale), locale);

    await swipeGallery(page, startX, endX);

    await expect(getVisibleText(page, "2 / 3")).toBeVisible();
  });
}

test("a double tap zooms the photo in the viewer", async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser() });
  await openSofa(page);
  await clickButton(page, "Photo 1");
  const photo = page.getByRole("img", { name: "Photo", exact: true }).first();
  await expect(photo).toHaveJSProperty("complete", true);

  await page.mouse.dblclick(SCREEN_WIDTH / 2, 420);

  await expect
    .poll(async () => (await photo.boundingBox())?.width)
    .toBeGreaterThan(2 * SCREEN_WIDTH);
});

test("a report of a listing appears in the back office", async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser() });
  await openSofa(page);

  await clickButton(page, "Report this listing");
  await clickButton(page, "Scam or fraud");
  await page.getByLabel("Details (optional)").fill("The photos are from a catalogue");
  await clickButton(page, "Send report");
  await getVisibleText(page, "We will look at your report").waitFor();

  const adminPage = await openApp({ user: await server.signIn(LOGIN_PHONES.admin), mode: "admin" });
  await clickButton(adminPage, /^Reports/);
  await expect(getVisibleText(adminPage, "The photos are from a catalogue")).toBeVisible();
});
