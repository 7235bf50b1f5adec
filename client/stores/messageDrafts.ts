import { createUserStore } from "@/stores/persistence";

export interface MessageDraft {
  text: string;
  photoUri: string | null;
}

export const EMPTY_MESSAGE_DRAFT: MessageDraft = { text: "", photoUri: null };

const useMessageDraftStore = createUserStore<{ drafts: Record<string, MessageDraft> }>(
  "messageDrafts",
  { drafts: {} },
);

export function useMessageDraft(threadKey: string): MessageDraft {
  return useMessageDraftStore((state) => state.drafts[threadKey] ?? EMPTY_MESSAGE_DRAFT);
}

export function updateMessageDraft(threadKey: string, changes: Partial<MessageDraft>): void {
  useMessageDraftStore.setState(({ drafts }) => {
    const { [threadKey]: previousDraft = EMPTY_MESSAGE_DRAFT, ...otherDrafts } = drafts;
    const draft = { ...previousDraft, ...changes };
    const isEmpty = draft.text === "" && draft.photoUri === null;
    return { drafts: isEmpty ? otherDrafts : { ...otherDrafts, [threadKey]: draft } };
  });
}
