import path from "node:path";

import type { Locator, Page } from "@playwright/test";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../build/screenshots");
const SETTLE_TIME_MS = 450;
const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

const ALL_VARIANTS = [LARGE_PHONE, SMALL_PHONE].flatMap((viewport) =>
  (["light", "dark"] as const).flatMap((colorScheme) =>
    (["en", "ur", "ps"] as const).map((locale) => ({ locale, colorScheme, viewport })),
  ),
);

type Variant = (typeof ALL_VARIANTS)[number];

const DEFAULT_VARIANT: Variant = { locale: "en", colorScheme: "light", viewport: LARGE_PHONE };
const QUICK_VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { locale: "ps", colorScheme: "light", viewport: SMALL_PHONE },
  { locale: "ur", colorScheme: "dark", viewport: LARGE_PHONE },
];
const variants = process.env.SCREENSHOT_VARIANTS === "quick" ? QUICK_VARIANTS : ALL_VARIANTS;

/** Saves the current screen in each language, colour scheme and size, and their contact sheet. */
export async function captureScreen(
  page: Page,
  name: string,
  prepareVariant?: () => Promise<void>,
) {
  const images: Buffer[] = [];
  for (const variant of variants) {
    await applyVariant(page, variant);
    await prepareVariant?.();
    const fileName = `${variant.locale}-${variant.colorScheme}-${variant.viewport.width}.png`;
    images.push(await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, fileName) }));
  }
  await applyVariant(page, DEFAULT_VARIANT);
  await prepareVariant?.();
  await saveContactSheet(page, name, images);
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
  await page.getByRole("button", { name: "Retry" }).first().waitFor();
  await captureScreen(page, `${name}-error`);

  await page.context().setOffline(true);
  await captureScreen(page, `${name}-offline`);
  await page.unroute(urlPattern);
  await page.context().setOffline(false);
}

async function applyVariant(page: Page, { locale, colorScheme, viewport }: Variant) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  // The page learns of a new size and colour scheme only in its next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate((newLocale) => window.rawanPreview?.setLocale?.(newLocale), locale);
  await page.waitForTimeout(SETTLE_TIME_MS);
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
