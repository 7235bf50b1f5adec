import path from "node:path";

import { expect, type Locator, type Page } from "@playwright/test";

import { DEFAULT_VARIANT, type Variant, VARIANTS } from "./variants";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../build/screenshots");
export const SETTLE_TIME_MS = 450;
const MIN_TOUCH_TARGET = 44;

/** Saves the current screen in each language, colour scheme and size, and their contact sheet. */
export async function captureScreen(
  page: Page,
  name: string,
  prepareVariant?: () => Promise<void>,
) {
  const images: Buffer[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await prepareVariant?.();
    const { locale, colorScheme, viewport, textScale } = variant;
    const fileName = `${locale}-${colorScheme}-${viewport.width}${textScale ? "-large-text" : ""}.png`;
    images.push(await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, fileName) }));
  }
  await applyVariant(page, DEFAULT_VARIANT);
  await prepareVariant?.();
  await saveContactSheet(page, name, images);
  expect.soft(await listSmallControls(page), `touch targets on ${name}`).toEqual([]);
}

/** Captures the sheet or form error that `control` produces, clicking it in each language. */
export async function captureClickResult(control: Locator, name: string) {
  const page = control.page();
  const element = await control.elementHandle();
  await captureScreen(page, name, async () => {
    await page.evaluate(() => window.rawanPreview?.dismissSheet?.());
    await element?.click();
    await page.waitForTimeout(SETTLE_TIME_MS);
  });
}

/** Captures the loading, error and offline states of the screen that `openScreen` opens. */
export async function captureFallbackStates(
  page: Page,
  name: string,
  urlPattern: RegExp,
  openScreen: () => Promise<unknown>,
) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(urlPattern, (route) => failure.then(() => route.abort()));
  await openScreen();
  await page.getByRole("progressbar").first().waitFor();
  await captureScreen(page, `${name}-loading`);

  failRequests();
  // A change of language refetches, which shows the skeleton again.
  await captureScreen(page, `${name}-error`, () =>
    expect(page.getByRole("progressbar")).toHaveCount(0),
  );

  // A route disables the HTTP cache, which serves the illustrations offline.
  await page.unroute(urlPattern);
  await page.context().setOffline(true);
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}

async function applyVariant(page: Page, { locale, colorScheme, viewport, textScale = 1 }: Variant) {
  // Text elements have dir="auto". Icons do too, but they are hidden and do not scale on a phone.
  await page.addStyleTag({ content: `[dir="auto"]:not([aria-hidden]) { zoom: ${textScale}; }` });
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  // The page learns of a new size and colour scheme only in its next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate((newLocale) => window.rawanPreview?.setLocale?.(newLocale), locale);
  await page.waitForTimeout(SETTLE_TIME_MS);
}

function listSmallControls(page: Page) {
  const controls = page.locator("[role=button], [role=radio], [role=switch], [role=tab]");
  return controls
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TOUCH_TARGET,
    );
}

async function saveContactSheet(page: Page, name: string, images: Buffer[]) {
  const sheet = await page.context().newPage();
  const columnCount = Math.min(images.length, 6);
  await sheet.setContent(`
    <body style="margin: 0; padding: 12px; width: max-content; background: #8a908c; display: grid;
      grid-template-columns: repeat(${columnCount}, auto); gap: 12px; align-items: start">
      ${images.map((image) => `<img src="data:image/png;base64,${image.toString("base64")}">`).join("")}
    </body>`);
  await sheet.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), fullPage: true });
  await sheet.close();
}
