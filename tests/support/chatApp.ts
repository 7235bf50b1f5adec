import { act, screen } from "@testing-library/react-native";

import type { ThreadPublic } from "@/api/generated";
import { FakeChatServer } from "@tests/support/FakeChatServer";
import { fillField, pressButton } from "@tests/support/interactions";
import { openScreen, renderApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

export const LISTING_REFERENCE = { subject: { type: "listing", id: "listing-1" } } as const;

export function arrangeChat(overrides?: Partial<ThreadPublic>) {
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

export async function openThread(chat = arrangeChat()) {
  chat.server.appendMessage({ text: "Salaam" });
  chat.server.updateThread({ unreadCount: 0 });
  await renderApp(chat.device);
  await openScreen("Thread", { threadId: "thread-1" });
  await screen.findByText("Salaam");
  return chat;
}

export async function openNewThread() {
  const chat = arrangeChat();
  await renderApp(chat.device);
  await openScreen("Thread", LISTING_REFERENCE);
  await screen.findByText("Say salaam");
  return chat;
}

export async function sendText(text: string) {
  await fillField("Message", text);
  await pressButton("Send");
}
