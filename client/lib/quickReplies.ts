import type { ThreadHeaderPublic } from "@/api/generated";
import { getSubjectKind, type SubjectKind } from "@/lib/chat";
import type chatTranslations from "@/locales/en/chat.json";

type QuickReply = keyof typeof chatTranslations.quickReplies;

interface QuickRepliesByRole {
  customer: QuickReply[];
  provider: QuickReply[];
}

const QUICK_REPLIES: Record<SubjectKind | "inactiveListing", QuickRepliesByRole> = {
  item: {
    customer: ["isAvailable", "lastPrice", "whereToMeet", "thanks"],
    provider: ["available", "priceIsFinal", "whenToCome", "thanks"],
  },
  service: {
    customer: ["isFreeToday", "charge", "whenToCome", "thanks"],
    provider: ["whereAreYou", "sendPhoto", "canComeToday", "thanks"],
  },
  ride: {
    customer: ["whereAreYou", "atPickup", "coming", "thanks"],
    provider: ["onMyWay", "arrived", "inTraffic", "whereAreYou"],
  },
  order: {
    customer: ["whereAreYou", "callOnArrival", "coming", "thanks"],
    provider: ["onMyWay", "arrived", "waitingForFood", "cannotFindAddress"],
  },
  inactiveListing: { customer: ["thanks"], provider: ["unavailable", "thanks"] },
};

export function listQuickReplies({ id, subject, isCustomer }: ThreadHeaderPublic): QuickReply[] {
  const isInactive = subject.listingStatus === "sold" || subject.listingStatus === "removed";
  const repliesByRole = QUICK_REPLIES[isInactive ? "inactiveListing" : getSubjectKind(subject)];
  const replies = isCustomer ? repliesByRole.customer : repliesByRole.provider;
  const isFirstMessage = id === null;
  return isFirstMessage ? replies : replies.filter((reply) => reply !== "isAvailable");
}
