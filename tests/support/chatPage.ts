import type { Page } from "@playwright/test";

import { clickButton } from "@tests/support/browserFixtures";

const PHOTO_PATH = require.resolve("@lobehub/fluent-emoji-3d/assets/1f6b0.webp");

export async function openThread(page: Page, rowName: RegExp) {
  await page.getByRole("tab", { name: "Chats" }).click();
  await clickButton(page, rowName);
}

export async function sendText(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await clickButton(page, "Send");
}

export async function attachPhoto(page: Page) {
  await clickButton(page, "Add photo");
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, "Choose from gallery");
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByRole("button", { name: "Remove photo" }).waitFor();
}
