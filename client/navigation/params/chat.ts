import type { ThreadReference } from "@/lib/chat";

export type ChatParamList = {
  Thread: ThreadReference;
  BlockedPeople: undefined;
};
