import { expect, type Page, type Request } from "@playwright/test";

import { clickButton, getButton, getVisibleText, test } from "@tests/support/browserFixtures";

const MAX_FIRST_SCREEN_BYTES = 250_000;
const MIN_RENDERED_PHOTO_COUNT = 8;
const SCREEN_WIDTH = 390;

test.use({ serverOptions: { hasSampleData: true } });

async function openSofa(page: Page) {
  await clickButton(page, "Market");
  await clickButton(page, /Three-seat sofa/);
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

test("the gallery's counter follows its scroll position", async ({ openApp, server }) => {
  const page = await openApp({ user: await server.createUser() });
  await openSofa(page);

  await getButton(page, "Photo 3").scrollIntoViewIfNeeded();

  await expect(getVisibleText(page, "3 / 3")).toBeVisible();
});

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
