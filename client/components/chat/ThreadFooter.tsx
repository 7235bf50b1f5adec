import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isPermanentError } from "@/api/chatErrors";
import { getErrorMessage } from "@/api/errors";
import type { ThreadHeaderPublic } from "@/api/generated";
import { MessageComposer } from "@/components/chat/MessageComposer";
import { Notice } from "@/components/ui/Notice";
import { useSetBlocked } from "@/hooks/chat/useBlocks";

interface ThreadFooterProps {
  header: ThreadHeaderPublic;
  headerError: Error | null;
}

/** The composer, or the reason why the user cannot write. */
export function ThreadFooter({ header, headerError }: ThreadFooterProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: setBlocked } = useSetBlocked(header.counterpart.id);

  if (isPermanentError(headerError)) {
    return <Notice tone="neutral" message={getErrorMessage(headerError)} />;
  }
  if (header.isBlockedByMe) {
    const action = { label: t("chat.block.unblock"), onPress: () => setBlocked(false) };
    return <Notice tone="neutral" icon="ban" message={t("chat.blockedByMe")} action={action} />;
  }
  if (header.isBlocked) return <Notice tone="neutral" icon="ban" message={t("chat.blocked")} />;
  if (header.isReadOnly) {
    return <Notice tone="neutral" icon="lock-closed" message={t("chat.readOnly")} />;
  }
  return <MessageComposer header={header} />;
}
