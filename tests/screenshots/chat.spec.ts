import { randomUUID } from "node:crypto";

import { QISSA_KHWANI, SADDAR } from "@tests/factories/places";
import { clickButton, getButton, getVisibleText, test } from "@tests/support/browserFixtures";
import { attachPhoto, openThread, sendText } from "@tests/support/chatPage";
import { postMessage, postService } from "@tests/support/chatRequests";
import { LOGIN_PHONES } from "@tests/support/devServer";

import { captureClickResult, captureFallbackStates, captureScreen } from "./capture";

test.describe("with sample threads", () => {
  test.use({ serverOptions: { hasSampleData: true } });

  test("list and thread", async ({ openApp, server }) => {
    const page = await openApp({ user: await server.signIn(LOGIN_PHONES.customer) });
    await captureFallbackStates(page, "chats", /\/threads(\?|$)/, () =>
      page.getByRole("tab", { name: "Chats" }).click(),
    );
    await getVisibleText(page, "Waqas Ahmad").waitFor();
    await captureScreen(page, "chats");

    await captureFallbackStates(page, "thread", /\/messages(\?|$)/, () =>
      clickButton(page, /Seven is fine/),
    );
    await attachPhoto(page);
    await page.getByRole("textbox").fill("کیا یہ نل بھی مل سکتا ہے؟ Same model چاہیے۔");
    await captureScreen(page, "thread-draft");
    await clickButton(page, "Send");
    await page.getByRole("img", { name: "Sent" }).nth(2).waitFor();
    await captureScreen(page, "thread");

    await page.context().setOffline(true);
    await sendText(page, "I am outside the shop.");
    await captureScreen(page, "thread-pending");
    await clickButton(page, "Back");
    await captureScreen(page, "chats-pending");
  });
});

test("new thread", async ({ openApp, server }) => {
  await postService(await server.createUser("Sohail Yousafzai"));
  const page = await openApp({ user: await server.createUser() });
  await page.getByRole("tab", { name: "Chats" }).click();
  await getVisibleText(page, "No chats yet").waitFor();
  await captureScreen(page, "chats-empty");

  await clickButton(page, "Browse the market");
  await clickButton(page, /Plumber, same day/);
  await clickButton(page, "Chat");
  await getVisibleText(page, "Say salaam").waitFor();
  await captureScreen(page, "thread-empty");
});

test("blocks", async ({ openApp, server }) => {
  const seller = await server.createUser("Sahibzada Muhammad Sohail Khan Yousafzai");
  const buyer = await server.createUser();
  const subject = { type: "listing", id: (await postService(seller)).id } as const;
  const { message } = await postMessage(buyer, { subject, text: "Can you come today?" });
  const page = await openApp({ user: buyer });
  await openThread(page, /Sohail/);
  await page.getByRole("img", { name: "Sent" }).waitFor();

  await page.context().setOffline(true);
  await sendText(page, "Are you still there?");
  await seller.http.put(`/blocks/${message.senderId}`);
  await seller.http.delete(`/listings/${subject.id}`);
  await page.context().setOffline(false);
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "thread-failed");

  await captureClickResult(getButton(page, "Chat options"), "thread-menu");
  await clickButton(page, "Block");
  await getVisibleText(page, "Block this person?").waitFor();
  await clickButton(page, "Block");
  await getVisibleText(page, "You blocked this person.").waitFor();
  await captureScreen(page, "thread-blocked");

  await clickButton(page, "Back");
  await page.getByRole("tab", { name: "Account" }).click();
  await clickButton(page, "Settings");
  await captureFallbackStates(page, "blocked-people", /\/blocks(\?|$)/, () =>
    clickButton(page, "Blocked people"),
  );
  await getButton(page, "Unblock").waitFor();
  await captureScreen(page, "blocked-people");
  await clickButton(page, "Unblock");
  await getVisibleText(page, "No one is blocked").waitFor();
  await captureScreen(page, "blocked-people-empty");
});

test.describe("with dispatch", () => {
  test.use({ serverOptions: { hasWorker: true } });

  test("ride thread", async ({ openApp, server }) => {
    const [customer, driver] = [
      await server.createUser(),
      await server.signIn(LOGIN_PHONES.carDriver),
    ];
    const driverPage = await openApp({ user: driver, mode: "driver" });
    await clickButton(driverPage, "Go online");
    await getVisibleText(driverPage, "You are online").waitFor();
    const stops = { pickup: SADDAR, dropoff: QISSA_KHWANI };
    const { options } = (await customer.http.post("/rides/estimate", stops)).data;
    const booking = {
      clientId: randomUUID(),
      vehicleType: "car",
      expectedFare: options[1].fareEstimate,
    };
    const { id } = (await customer.http.post("/rides", { ...booking, ...stops })).data;
    await clickButton(driverPage, /^Accept/);
    await clickButton(driverPage, "Chat");
    const page = await openApp({ user: customer });
    await clickButton(driverPage, "I am on my way");
    await driverPage.getByRole("img", { name: "Sent" }).waitFor();
    await captureScreen(driverPage, "thread-ride");

    await clickButton(page, /Qissa Khwani/);
    await getButton(page, "Chat").waitFor();
    await captureScreen(page, "ride-chat-unread");
    await clickButton(page, "Chat");
    await page.getByRole("textbox", { name: "Message" }).waitFor();
    await customer.http.post(`/rides/${id}/cancel`, {});
    await getVisibleText(page, "This chat has ended").waitFor();
    await captureScreen(page, "thread-read-only");
  });
});
