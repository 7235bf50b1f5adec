import { screen } from "@testing-library/react-native";

import { COUNTERPART } from "@tests/factories/chat";
import { arrangeChat, openNewThread, sendText } from "@tests/support/chatApp";
import { pressButton, pressControl } from "@tests/support/interactions";
import { renderApp, restartApp, waitForStoredQuery } from "@tests/support/renderApp";

async function openChatsTab(chat = arrangeChat()) {
  chat.server.appendMessage({ text: "Salaam" });
  await renderApp(chat.device);
  await pressControl("tab", /Chats/);
  await screen.findByText("Salaam");
  return chat;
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
    await waitForStoredQuery("Salaam");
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
