export type ChatParamList = {
  Thread: { threadId: string } | { subject: { type: "listing" | "ride" | "order"; id: string } };
  BlockedPeople: undefined;
};
