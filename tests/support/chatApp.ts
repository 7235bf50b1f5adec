import { act, screen } from "@testing-library/react-native";

import type { ThreadPublic } from "@/api/generated";
import { FakeChatServer } from "@tests/support/FakeChatServer";
import { openScreen, renderApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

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
