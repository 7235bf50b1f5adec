import { act, screen, waitFor } from "@testing-library/react-native";
import { AxiosError, getAdapter } from "axios";

import { client } from "@/api/generated/client.gen";
import { sendText } from "@tests/support/chatApp";
import { listMessageTexts, postService } from "@tests/support/chatRequests";
import type { FakeDevice } from "@tests/support/FakeDevice";
import { fillField, pressButton, pressControl } from "@tests/support/interactions";
import { openScreen, restartApp, waitForStoredQuery } from "@tests/support/renderApp";

import { renderAppAs, setUpServer } from "./support";

const server = setUpServer();

function setConnected(device: FakeDevice, isConnected: boolean) {
  return act(async () => device.setNetworkState({ isConnected }));
}

/** A buyer views a listing, loses the connection, taps Chat and sends `texts`. */
async function queueMessagesOffline(...texts: string[]) {
  const seller = await server.createUser("Sohail Yousafzai");
  const listing = await postService(seller);
  const device = await renderAppAs(server, await server.createUser());
  await openScreen("Listing", { listingId: listing.id });
  await screen.findByText("Sohail Yousafzai");
  await setConnected(device, false);
  await pressButton("Chat");
  for (const text of texts) await sendText(text);
  return { seller, device };
}

function dropFirstResponseTo(text: string) {
  const sendRequest = getAdapter("http");
  const dropResponse = jest.fn().mockRejectedValueOnce(new AxiosError("response lost"));
  client.setConfig({
    adapter: async (config) => {
      const response = await sendRequest(config);
      if (String(config.data).includes(`"text":"${text}"`)) await dropResponse();
      return response;
    },
  });
  return dropResponse;
}

it("shows an offline message as pending and delivers it after reconnecting", async () => {
  const { seller, device } = await queueMessagesOffline("Can you come today?");
  expect(screen.getByText("Pending")).toBeVisible();

  await setConnected(device, true);

  expect(await screen.findByLabelText("Sent")).toBeVisible();
  expect(await listMessageTexts(seller)).toEqual(["Can you come today?"]);
});

it("delivers each message once and in order across a restart and a lost response", async () => {
  const { seller, device } = await queueMessagesOffline("1", "2", "3");
  // A real socket's `message:new` would acknowledge "2" in place of its response.
  device.services.createSocket = () => device.socket;
  await waitForStoredQuery("Sohail Yousafzai");
  await restartApp(device, server.url);
  const dropResponse = dropFirstResponseTo("2");

  await setConnected(device, true);

  await waitFor(async () => expect(await listMessageTexts(seller)).toEqual(["1", "2", "3"]));
  expect(dropResponse).toHaveBeenCalledTimes(2);
});

it("neither shows nor sends a queued message after another user signs in", async () => {
  const { seller, device } = await queueMessagesOffline("From the first user");
  await openScreen("Settings");
  await pressButton("Sign out");
  await pressButton("Sign out");
  await fillField("Mobile number", "03011234567");
  await setConnected(device, true);

  await pressButton("Send code");
  await screen.findByText("Enter the code");
  await fillField("6-digit code", await server.getLastCode("03011234567"));
  await fillField("Your name", "Bilal Afridi");
  await pressButton("Continue");
  await pressControl("tab", /Chats/);

  expect(await screen.findByText("No chats yet")).toBeVisible();
  expect(await listMessageTexts(seller)).toEqual([]);
});
