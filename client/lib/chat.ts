import type {
  ListingPublic,
  MessagePublic,
  SubjectPublic,
  SubjectReference,
  ThreadHeaderPublic,
} from "@/api/generated";
import type { Direction } from "@/constants/languages";
import { hasArabicScript } from "@/lib/textDirection";

export type ThreadReference = { threadId: string } | { subject: SubjectReference };
export type SubjectKind = "item" | "service" | "ride" | "order";

const LETTER_PATTERN = /[A-Za-z\u0620-\u064A\u066E-\u06D3]/;

/** Identifies a thread both before and after the server has given it an id. */
export function getThreadKey({ subject, counterpart }: ThreadHeaderPublic): string {
  return `${subject.id}:${counterpart.id}`;
}

/** A message queued without a thread id goes to its subject's current thread, whoever that is with. */
export function isAddressedToThread(
  queuedHeader: ThreadHeaderPublic,
  header: ThreadHeaderPublic,
): boolean {
  return queuedHeader.id
    ? queuedHeader.id === header.id
    : queuedHeader.subject.id === header.subject.id;
}

export function getSubjectReference({ subject }: ThreadHeaderPublic): SubjectReference {
  return { type: subject.type, id: subject.id };
}

export function getThreadReference(header: ThreadHeaderPublic): ThreadReference {
  return header.id ? { threadId: header.id } : { subject: getSubjectReference(header) };
}

export function getSubjectKind({ type, listingType }: SubjectPublic): SubjectKind {
  return type === "listing" ? (listingType ?? "item") : type;
}

export function isOwnMessage(message: MessagePublic, header: ThreadHeaderPublic): boolean {
  return message.senderId !== header.counterpart.id;
}

/** Returns the direction of the first letter of `text`, or undefined if it has no letter. */
export function getTextDirection(text: string): Direction | undefined {
  const letter = LETTER_PATTERN.exec(text)?.[0];
  if (!letter) return undefined;
  return hasArabicScript(letter) ? "rtl" : "ltr";
}

/** Builds the header of a buyer's thread that has no message yet. */
export function buildListingHeader(listing: ListingPublic): ThreadHeaderPublic {
  const { id, title, price, thumbnailUrl, seller } = listing;
  return {
    id: null,
    subject: {
      type: "listing",
      id,
      title,
      price,
      thumbnailUrl,
      listingType: listing.type,
      listingStatus: listing.status,
    },
    counterpart: { id: seller.id, name: seller.name, photoUrl: seller.photoUrl },
    isCustomer: true,
    isReadOnly: false,
    isBlocked: false,
    isBlockedByMe: false,
    unreadCount: 0,
  };
}
