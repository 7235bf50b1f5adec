import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { buildSubject, COUNTERPART, RIDE_SUBJECT } from "@tests/factories/chat";
import { arrangeChat, openThread } from "@tests/support/chatApp";
import { fillField, pressButton, pressControl } from "@tests/support/interactions";
import { openScreen, renderApp, restartApp } from "@tests/support/renderApp";

const LISTING_REFERENCE = { subject: { type: "listing", id: "listing-1" } } as const;

async function openNewThread(chat = arrangeChat()) {
  await renderApp(chat.device);
  await openScreen("Thread", LISTING_REFERENCE);
  await screen.findByText("Say salaam");
  return chat;
}

async function openChatsTab(chat = arrangeChat()) {
  chat.server.appendMessage({ text: "Salaam" });
  await renderApp(chat.device);
  await pressControl("tab", /Chats/);
  await screen.findByText("Salaam");
  return chat;
}

async function sendText(text: string) {
  await fillField("Message", text);
  await pressButton("Send");
}

describe("Chats tab", () => {
  it("applies a new message to the list and the badge without a request", async () => {
    const { api, receiveMessage } = await openChatsTab();
    api.requests = [];

    await receiveMessage("Still there?");

    expect(await screen.findByText("Still there?")).toBeVisible();
    expect(screen.getAllByLabelText("2 unread messages")).toHaveLength(2);
    expect(api.requests.filter(({ route }) => route.includes("/threads"))).toEqual([]);
  });

  it("lists the cached threads after an offline restart", async () => {
    const { device, setConnected } = await openChatsTab();
    await waitFor(async () =>
      expect(await AsyncStorage.getItem("rawan:queryCache")).toContain("Salaam"),
    );
    await setConnected(false);

    await restartApp(device);
    await pressControl("tab", /Chats/);

    expect(await screen.findByText(COUNTERPART.name)).toBeVisible();
  });

  it("lists a thread that exists only in the queue", async () => {
    const { setConnected } = await openNewThread();
    await setConnected(false);
    await sendText("First message");

    await pressButton("Back");
    await pressControl("tab", /Chats/);

    expect(await screen.findByRole("button", { name: /First message/ })).toHaveTextContent(
      /Pending/,
    );
  });
});

describe("writing", () => {
  it("creates a thread with a quick reply", async () => {
    const { api } = await openNewThread();

    await pressButton("Last price?");

    expect(await screen.findByLabelText("Sent")).toBeVisible();
    expect(api.listRequests("POST /messages")).toMatchObject([
      { body: { ...LISTING_REFERENCE, text: "Last price?" } },
    ]);
  });

  it.each([
    ["Yes, it is available", { isCustomer: false }],
    ["What do you charge?", { subject: buildSubject({ listingType: "service" }) }],
    ["I have arrived", { subject: RIDE_SUBJECT, isCustomer: false }],
  ])("offers %p for its subject and side", async (expectedReply, overrides) => {
    await openThread(arrangeChat(overrides));

    expect(screen.getByRole("button", { name: expectedReply })).toBeVisible();
  });

  it("does not send blank text", async () => {
    await openThread();

    await fillField("Message", " \n ");

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("keeps typed text after the user leaves the thread", async () => {
    await openThread();
    await fillField("Message", "Can I come at");

    await pressButton("Back");
    await openScreen("Thread", { threadId: "thread-1" });

    expect(await screen.findByLabelText("Message")).toHaveDisplayValue("Can I come at");
  });
});

describe("a rejected message", () => {
  async function sendRejectedMessage() {
    const chat = await openThread();
    chat.api.setError("POST /messages", 403, { code: "chat_blocked", message: "Not allowed." });
    await sendText("Hello");
    await screen.findByText("Not allowed.");
    return chat;
  }

  it("is sent by Retry", async () => {
    const { api, server } = await sendRejectedMessage();
    api.setResponse("POST /messages", (request) => server.handleSendRequest(request));

    await pressButton("Retry");

    expect(await screen.findByLabelText("Sent")).toBeVisible();
  });

  it("is removed by Delete", async () => {
    await sendRejectedMessage();

    await pressButton("Delete");

    expect(screen.queryByText("Hello")).toBeNull();
  });
});
