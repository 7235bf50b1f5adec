import { clickButton, getButton, getVisibleText, test } from "@tests/support/browserFixtures";
import { attachPhoto, openThread, sendText } from "@tests/support/chatPage";
import { postMessage, postService } from "@tests/support/chatRequests";
import { LOGIN_PHONES } from "@tests/support/devServer";
import { placeOrder } from "@tests/support/orderRequests";
import { bookRide, setDriverOnline } from "@tests/support/rideActions";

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

test("ride thread", async ({ openApp, server }) => {
  const customer = await server.createUser();
  const driver = await server.signIn(LOGIN_PHONES.bikeDriver);
  await setDriverOnline(driver);
  const rideId = await bookRide(customer, "bike");
  await driver.http.post(`/rides/${rideId}/accept`);
  await postMessage(driver, { subject: { type: "ride", id: rideId }, text: "I am on my way" });
  const page = await openApp({ user: customer });

  await clickButton(page, /Qissa Khwani/);
  await getButton(page, "Chat").waitFor();
  await captureScreen(page, "ride-chat-unread");
  await clickButton(page, "Chat");
  await clickButton(page, "I am at the pickup");
  await page.getByRole("img", { name: "Sent" }).waitFor();
  await captureScreen(page, "thread-ride");
  await customer.http.post(`/rides/${rideId}/cancel`, {});
  await getVisibleText(page, "This chat has ended").waitFor();
  await captureScreen(page, "thread-read-only");
});

test("order thread", async ({ openApp, server }) => {
  const customer = await server.createUser();
  const vendor = await server.signIn(LOGIN_PHONES.vendor);
  const orderId = await placeOrder(customer, vendor);
  for (const action of ["accept", "self-deliver", "ready", "pick-up"]) {
    await vendor.http.post(`/orders/${orderId}/${action}`);
  }
  await postMessage(vendor, { subject: { type: "order", id: orderId }, text: "کومه دروازه ده؟" });
  const page = await openApp({ user: customer });

  await openThread(page, /Gul Rehman/);
  await attachPhoto(page);
  await page.context().setOffline(true);
  await sendText(page, "Beside this tap");
  await captureScreen(page, "thread-order-pending-photo");
  await page.context().setOffline(false);
  await page.getByRole("img", { name: "Sent" }).waitFor();
  await clickButton(page, "Open photo");
  await getButton(page, "Close").waitFor();
  await captureScreen(page, "thread-photo-viewer");
});
