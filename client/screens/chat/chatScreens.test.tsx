import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor, within } from "@testing-library/react-native";

import type { RidePublic, ThreadPublic } from "@/api/generated";
import { buildNotification } from "@tests/factories/accounts";
import { buildSubject, COUNTERPART } from "@tests/factories/chat";
import { FakeChatServer } from "@tests/support/FakeChatServer";
import { fillField, pressButton, pressControl } from "@tests/support/interactions";
import { openScreen, renderApp, restartApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

const READ_ROUTE = "POST /threads/thread-1/read";
const LISTING_REFERENCE = { subject: { type: "listing", id: "listing-1" } } as const;
const RIDE_SUBJECT = buildSubject({
  type: "ride",
  id: "ride-1",
  listingType: null,
  listingStatus: null,
});

function arrangeChat(overrides?: Partial<ThreadPublic>) {
  const { api, device } = arrangeSignedInUser();
  const server = new FakeChatServer(api, overrides);
  return {
    api,
    device,
    server,
    receiveMessage: (text: string) =>
      act(async () => device.socket.receiveEvent("message:new", server.appendMessage({ text }))),
    setConnected: (isConnected: boolean) =>
      act(async () => device.setNetworkState({ isConnected })),
  };
}

async function openThread(chat = arrangeChat()) {
  chat.server.appendMessage({ text: "Salaam" });
  chat.server.updateThread({ unreadCount: 0 });
  await renderApp(chat.device);
  await openScreen("Thread", { threadId: "thread-1" });
  await screen.findByText("Salaam");
  return chat;
}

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
    expect(screen.getByLabelText("2 unread messages")).toBeVisible();
    expect(within(screen.getByRole("tab", { name: /Chats/ })).getByText("2")).toBeVisible();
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

describe("receiving", () => {
  it("shows the messages that arrived while the socket was disconnected", async () => {
    const { device, server } = await openThread();
    device.socket.disconnect();
    server.appendMessage({ text: "Missed 1" });
    server.appendMessage({ text: "Missed 2" });

    device.socket.connect();

    await waitFor(() => expect(screen.getAllByText(/Missed/)).toHaveLength(2));
  });

  it("fetches a message whose event was lost when the next event arrives", async () => {
    const { server, receiveMessage } = await openThread();
    server.appendMessage({ text: "Missed" });

    await receiveMessage("Delivered");

    expect(await screen.findByText("Missed")).toBeVisible();
  });

  it("marks a message read only after the app returns to the foreground", async () => {
    const { api, receiveMessage } = await openThread();
    await act(async () => focusManager.setFocused(false));
    await receiveMessage("Hello");
    await screen.findByText("Hello");
    const backgroundRequests = api.listRequests(READ_ROUTE);

    await act(async () => focusManager.setFocused(true));

    await waitFor(() => expect(api.listRequests(READ_ROUTE)[0]?.body).toEqual({ sequence: 2 }));
    expect(backgroundRequests).toEqual([]);
  });

  it("marks a message read only after the thread regains focus", async () => {
    const { api, receiveMessage } = await openThread();
    await openScreen("BlockedPeople");
    await receiveMessage("Hello");
    await screen.findByText("Hello", { includeHiddenElements: true });
    const unfocusedRequests = api.listRequests(READ_ROUTE);

    await pressButton("Back");

    await waitFor(() => expect(api.listRequests(READ_ROUTE)).toHaveLength(1));
    expect(unfocusedRequests).toEqual([]);
  });

  it("shows no toast about the open thread", async () => {
    const { device } = await openThread();
    const notification = buildNotification({ target: "thread", targetId: "thread-1" });

    await act(async () => device.socket.receiveEvent("notification:new", notification));

    expect(screen.queryByText(notification.title)).toBeNull();
  });

  it("writes Pashto right to left in the English interface", async () => {
    const { receiveMessage } = await openThread();

    await receiveMessage("500 روپۍ OK");

    expect(await screen.findByText("500 روپۍ OK")).toHaveStyle({
      writingDirection: "rtl",
      textAlign: "right",
    });
  });

  it("labels each day once", async () => {
    const chat = arrangeChat();
    const sentAt = new Date(Date.now() - 24 * 60 * 60 * 1000).toISOString();
    chat.server.appendMessage({ text: "1", sentAt });
    chat.server.appendMessage({ text: "2", sentAt });

    await openThread(chat);

    expect(screen.getAllByText(/^(Yesterday|Today)$/)).toHaveLength(2);
  });
});

describe("thread state", () => {
  it.each([
    ["sold", "Sold"],
    ["removed", "Listing removed"],
  ] as const)("labels a %s listing", async (listingStatus, expectedLabel) => {
    await openThread(arrangeChat({ subject: buildSubject({ listingStatus }) }));

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });

  it("becomes read-only when its ride ends", async () => {
    const { device, server } = await openThread(arrangeChat({ subject: RIDE_SUBJECT }));
    server.updateThread({ isReadOnly: true });

    device.socket.receiveEvent("ride:update", { id: "ride-1", endedAt: "2027" } as RidePublic);

    expect(await screen.findByText(/This chat has ended/)).toBeVisible();
    expect(screen.queryByLabelText("Message")).toBeNull();
  });

  it("removes the composer when the counterpart blocks the user", async () => {
    const { device, server } = await openThread();

    device.socket.receiveEvent("thread:update", server.updateThread({ isBlocked: true }));

    expect(await screen.findByText("You cannot send messages to this person.")).toBeVisible();
    expect(screen.queryByLabelText("Message")).toBeNull();
  });

  it("shows the server's error for another pair's thread", async () => {
    const { api, device } = arrangeChat();
    api.setError("GET /threads/thread-2", 404, { code: "not_found", message: "Not found." });
    await renderApp(device);

    await openScreen("Thread", { threadId: "thread-2" });

    expect(await screen.findByText("Not found.")).toBeVisible();
  });
});

describe("blocking", () => {
  it("blocks the counterpart after a confirmation", async () => {
    await openThread();

    await pressButton("Chat options");
    await pressButton("Block");
    await screen.findByText("Block this person?");
    await pressButton("Block");

    expect(await screen.findByText("You blocked this person.")).toBeVisible();
  });

  it("restores the composer on Unblock", async () => {
    await openThread(arrangeChat({ isBlocked: true, isBlockedByMe: true }));

    await pressButton("Unblock");

    expect(await screen.findByLabelText("Message")).toBeVisible();
  });

  it("removes an unblocked user from Blocked people", async () => {
    await renderApp(arrangeChat({ isBlockedByMe: true }).device);
    await openScreen("BlockedPeople");

    await pressButton("Unblock");

    expect(await screen.findByText("No one is blocked")).toBeVisible();
  });
});
