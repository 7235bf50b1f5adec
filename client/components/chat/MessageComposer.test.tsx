import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildSubject, RIDE_SUBJECT } from "@tests/factories/chat";
import {
  arrangeChat,
  LISTING_REFERENCE,
  openNewThread,
  openThread,
  sendText,
} from "@tests/support/chatApp";
import { fillField, pressButton } from "@tests/support/interactions";
import { openScreen } from "@tests/support/renderApp";

describe("a quick reply", () => {
  it("creates a thread", async () => {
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
  ])("reads %p for its subject and role", async (expectedReply, overrides) => {
    await openThread(arrangeChat(overrides));

    expect(screen.getByRole("button", { name: expectedReply })).toBeVisible();
  });

  it("is sent once by a double tap", async () => {
    const { server } = await openThread();
    const chip = screen.getByRole("button", { name: "Last price?" });

    await act(async () => {
      fireEvent.press(chip);
      fireEvent.press(chip);
    });

    await screen.findByLabelText("Sent");
    expect(server.listTexts()).toEqual(["Salaam", "Last price?"]);
  });
});

describe("the composer", () => {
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
