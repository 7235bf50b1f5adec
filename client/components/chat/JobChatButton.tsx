export interface JobChatButtonProps {
  subject: { type: "ride" | "order"; id: string };
  /** `pill` takes an equal share of a row of buttons; `icon` is a round button. */
  variant: "pill" | "icon";
}

export function JobChatButton(_props: JobChatButtonProps): null {
  return null;
}
