import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";

import type { ThreadHeaderPublic } from "@/api/generated";
import { enqueueMessage } from "@/api/messageQueue";
import { getServerTime } from "@/api/serverTime";
import { Chip } from "@/components/ui/Chip";
import { HorizontalScroll } from "@/components/ui/HorizontalScroll";
import { listQuickReplies } from "@/lib/quickReplies";

const DOUBLE_TAP_INTERVAL_MS = 600;

export function QuickReplies({ header }: { header: ThreadHeaderPublic }): ReactElement {
  const { t } = useTranslation();
  const lastSentAtRef = useRef(0);
  const texts = listQuickReplies(header).map((reply) => t(`chat.quickReplies.${reply}`));

  function sendReply(text: string): void {
    const now = getServerTime();
    if (Math.abs(now - lastSentAtRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastSentAtRef.current = now;
    enqueueMessage(header, { text, photoUri: null });
  }

  return (
    <HorizontalScroll>
      {texts.map((text) => (
        <Chip key={text} label={text} onPress={() => sendReply(text)} />
      ))}
    </HorizontalScroll>
  );
}
