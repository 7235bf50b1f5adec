import { expect } from "@playwright/test";

import { clickButton, getButton, getVisibleText, test } from "@tests/support/browserFixtures";
import { attachPhoto, openThread, sendText } from "@tests/support/chatPage";
import { postMessage, postService } from "@tests/support/chatRequests";

test("a buyer's offline messages reach the seller, who replies", async ({ openApp, server }) => {
  const seller = await server.createUser("Sohail Yousafzai");
  await postService(seller);
  const sellerPage = await openApp({ user: seller });
  const buyerPage = await openApp({ user: await server.createUser("Zarmina Gul") });

  await clickButton(buyerPage, "Market");
  await clickButton(buyerPage, /Plumber, same day/);
  await expect(getVisibleText(buyerPage, "Sohail Yousafzai")).toBeVisible();
  await buyerPage.context().setOffline(true);
  await clickButton(buyerPage, "Chat");
  await sendText(buyerPage, "Salaam");
  await attachPhoto(buyerPage);
  await sendText(buyerPage, "This tap leaks");
  await expect(buyerPage.getByText("Pending")).toHaveCount(2);

  await buyerPage.context().setOffline(false);
  await expect(buyerPage.getByRole("img", { name: "Sent" })).toHaveCount(2);
  await expect(sellerPage.getByRole("tab", { name: "Chats" })).toContainText("2");

  await openThread(sellerPage, /Zarmina Gul/);
  const photo = getButton(sellerPage, "Open photo").locator("img[src^='blob:']");
  await expect(photo).not.toHaveJSProperty("naturalWidth", 0);
  await sendText(sellerPage, "ماښام راځم");
  await expect(getVisibleText(buyerPage, "ماښام راځم")).toBeInViewport();

  await clickButton(sellerPage, "Back");
  await expect(sellerPage.getByRole("tab", { name: "Chats" })).not.toContainText(/\d/);
});

test("a long thread opens at its end and pages to its start", async ({ openApp, server }) => {
  const seller = await server.createUser("Sohail Yousafzai");
  const buyer = await server.createUser("Zarmina Gul");
  const subject = { type: "listing", id: (await postService(seller)).id } as const;
  for (let sequence = 1; sequence <= 55; sequence++) {
    await postMessage(buyer, { subject, text: `Message ${sequence}.` });
  }
  const page = await openApp({ user: seller });

  await openThread(page, /Zarmina Gul/);
  await expect(getVisibleText(page, "Message 55.")).toBeInViewport();

  // A shorter viewport resizes the list as an open keyboard does.
  await page.setViewportSize({ width: 390, height: 500 });
  await expect(getButton(page, "Send")).toBeInViewport();
  await expect(getVisibleText(page, "Message 55.")).toBeInViewport();

  await getVisibleText(page, "Message 54.").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getVisibleText(page, "Message 1.")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });

  await sendText(page, "Back at the end");
  await expect(getVisibleText(page, "Back at the end")).toBeInViewport();
});
