import type { MessageCreate, MessagePublic, ThreadPublic } from "@/api/generated";
import { buildMessageEvent, buildThread, OWN_USER_ID } from "@tests/factories/chat";
import type { FakeApi, RecordedRequest } from "@tests/support/FakeApi";

/** Serves one thread on `api`. As on the real server, it exists from its first message. */
export class FakeChatServer {
  thread: ThreadPublic;
  messages: MessagePublic[] = [];

  constructor(api: FakeApi, overrides: Partial<ThreadPublic> = {}) {
    this.thread = buildThread(overrides);
    const threadPath = `/threads/${this.thread.id}`;
    const blockPath = `/blocks/${this.thread.counterpart.id}`;
    const isCreated = () => this.messages.length > 0;
    const buildPage = (items: object[]) => ({ items, nextCursor: null });
    const setBlocked = (isBlocked: boolean) =>
      this.updateThread({ isBlocked, isBlockedByMe: isBlocked });

    api.setResponse("GET /threads", () => buildPage(isCreated() ? [this.thread] : []));
    api.setResponse("GET /threads/unread-count", () => ({ count: this.thread.unreadCount }));
    api.setResponse("GET /threads/lookup", () =>
      isCreated() ? this.thread : { ...this.thread, id: null },
    );
    api.setResponse(`GET ${threadPath}`, () => this.thread);
    api.setResponse(`GET ${threadPath}/messages`, () => buildPage([...this.messages].reverse()));
    api.setResponse(`POST ${threadPath}/read`, () => this.updateThread({ unreadCount: 0 }));
    api.setResponse("POST /messages", (request) => this.handleSendRequest(request));
    api.setResponse("POST /photos", { id: "photo-1", url: "/photo", thumbnailUrl: "/photo" });
    api.setResponse(`PUT ${blockPath}`, () => setBlocked(true));
    api.setResponse(`DELETE ${blockPath}`, () => setBlocked(false));
    api.setResponse("GET /blocks", () => {
      const { counterpart, isBlockedByMe, lastAt } = this.thread;
      return buildPage(isBlockedByMe ? [{ ...counterpart, blockedAt: lastAt }] : []);
    });
  }

  updateThread(changes: Partial<ThreadPublic>) {
    return (this.thread = { ...this.thread, ...changes });
  }

  appendMessage(overrides: Partial<MessagePublic>) {
    const event = buildMessageEvent(this.thread, overrides);
    this.messages.push(event.message);
    this.thread = event.thread;
    return event;
  }

  handleSendRequest({ body }: RecordedRequest) {
    const { clientId, text } = body as MessageCreate;
    const message = this.messages.find((stored) => stored.clientId === clientId);
    if (message) return { message, thread: this.thread };
    return this.appendMessage({ clientId, text, senderId: OWN_USER_ID });
  }

  listTexts() {
    return this.messages.map((message) => message.text);
  }
}
