import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";

import { buildNotification } from "@tests/factories/accounts";
import { buildSubject, COUNTERPART, RIDE_SUBJECT } from "@tests/factories/chat";
import { buildAcceptedRide, buildCompletedRide } from "@tests/factories/rides";
import { arrangeChat, openThread } from "@tests/support/chatApp";
import { pressButton } from "@tests/support/interactions";
import { openScreen, renderApp } from "@tests/support/renderApp";

const READ_ROUTE = "POST /threads/thread-1/read";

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

  it("shows no toast about the open thread", async () => {
    const { device } = await openThread();
    const notification = buildNotification({ target: "thread", targetId: "thread-1" });

    await act(async () => device.socket.receiveEvent("notification:new", notification));

    expect(screen.queryByText(notification.title)).toBeNull();
  });

  it("displays Pashto right to left in the English interface", async () => {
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

describe.each([
  {
    condition: "the app is in the background",
    hideThread: () => act(async () => focusManager.setFocused(false)),
    showThread: () => act(async () => focusManager.setFocused(true)),
  },
  {
    condition: "another screen has the focus",
    hideThread: () => openScreen("BlockedPeople"),
    showThread: () => pressButton("Back"),
  },
])("a message received while $condition", ({ hideThread, showThread }) => {
  beforeEach(() => focusManager.setFocused(true));

  async function receiveHiddenMessage() {
    const { api, receiveMessage } = await openThread();
    await hideThread();
    await receiveMessage("Hello");
    await screen.findByText("Hello", { includeHiddenElements: true });
    return api;
  }

  it("stays unread", async () => {
    const api = await receiveHiddenMessage();

    expect(api.listRequests(READ_ROUTE)).toEqual([]);
  });

  it("is marked read when the thread is visible again", async () => {
    const api = await receiveHiddenMessage();

    await showThread();

    await waitFor(() => expect(api.listRequests(READ_ROUTE)[0]?.body).toEqual({ sequence: 2 }));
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

    device.socket.receiveEvent("ride:update", buildCompletedRide({ id: RIDE_SUBJECT.id }));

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

describe("a ride's Chat button", () => {
  async function openRideTracking() {
    const chat = arrangeChat({ subject: RIDE_SUBJECT });
    const ride = buildAcceptedRide({ id: RIDE_SUBJECT.id });
    chat.api.setResponse(`GET /rides/${ride.id}`, ride);
    await renderApp(chat.device);
    await openScreen("RideTracking", { rideId: ride.id });
    await screen.findByRole("button", { name: "Chat" });
    return { ...chat, ride };
  }

  it("counts the driver's unread messages", async () => {
    const { receiveMessage } = await openRideTracking();

    await receiveMessage("I have arrived");

    expect(await screen.findByLabelText("1 unread message")).toBeVisible();
  });

  it("opens the thread of a replacement driver", async () => {
    const { device, server, ride } = await openRideTracking();
    await pressButton("Chat");
    await screen.findByRole("heading", { name: COUNTERPART.name });
    server.updateThread({ counterpart: { id: "driver-2", name: "Noor Alam", photoUrl: null } });

    device.socket.receiveEvent("ride:update", { ...ride, driverId: "driver-2" });

    expect(await screen.findByRole("heading", { name: "Noor Alam" })).toBeVisible();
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
