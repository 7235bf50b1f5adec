// Renders every icon in assets/ from assets/logo.svg.
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

const BRAND_COLOR = "#00843B";
const WHITE_FILTER = "brightness(0) invert(1)";
// Launchers crop an adaptive icon to a circle as small as 61% of its side.
const ADAPTIVE_LOGO_SCALE = 0.42;

const ICONS = [
  { name: "icon", size: 1024, logoScale: 0.62, background: BRAND_COLOR },
  { name: "adaptive-icon", size: 1024, logoScale: ADAPTIVE_LOGO_SCALE },
  { name: "monochrome-icon", size: 1024, logoScale: ADAPTIVE_LOGO_SCALE, filter: WHITE_FILTER },
  { name: "notification-icon", size: 96, logoScale: 0.88, filter: WHITE_FILTER },
  { name: "logo", size: 512, logoScale: 1 },
];

const logoUri = `data:image/svg+xml;base64,${readFileSync("assets/logo.svg", "base64")}`;
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const { name, size, logoScale, background = "none", filter = "none" } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <img src="${logoUri}" style="width: ${size * logoScale}px; filter: ${filter}">
    </body>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === "none" });
}
await browser.close();
