import type { MessageEvent, MessagePublic, SubjectPublic, ThreadPublic } from "@/api/generated";

export const OWN_USER_ID = "user-1";
export const COUNTERPART = { id: "seller-1", name: "Sohail Yousafzai", photoUrl: null };

export function buildSubject(overrides: Partial<SubjectPublic> = {}): SubjectPublic {
  return {
    type: "listing",
    id: "listing-1",
    title: "150cc bike, one owner",
    price: 185_000,
    thumbnailUrl: null,
    listingType: "item",
    listingStatus: "active",
    ...overrides,
  };
}

export const RIDE_SUBJECT = buildSubject({
  type: "ride",
  id: "ride-1",
  listingType: null,
  listingStatus: null,
});

export function buildThread(overrides: Partial<ThreadPublic> = {}): ThreadPublic {
  return {
    id: "thread-1",
    subject: buildSubject(),
    counterpart: COUNTERPART,
    isCustomer: true,
    isReadOnly: false,
    isBlocked: false,
    isBlockedByMe: false,
    unreadCount: 0,
    lastMessage: null,
    lastSenderId: null,
    lastSequence: 0,
    lastAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Builds the event of the next message in `thread`. The counterpart is the default sender. */
export function buildMessageEvent(
  thread: ThreadPublic,
  overrides: Partial<MessagePublic> = {},
): MessageEvent {
  const sequence = thread.lastSequence + 1;
  const message = {
    id: `message-${sequence}`,
    clientId: `client-${sequence}`,
    threadId: thread.id,
    sequence,
    senderId: thread.counterpart.id,
    text: null,
    imageUrl: null,
    thumbnailUrl: null,
    sentAt: new Date().toISOString(),
    ...overrides,
  };
  return {
    message,
    thread: {
      ...thread,
      unreadCount: thread.unreadCount + (message.senderId === OWN_USER_ID ? 0 : 1),
      lastMessage: message.text,
      lastSenderId: message.senderId,
      lastSequence: sequence,
      lastAt: message.sentAt,
    },
  };
}
