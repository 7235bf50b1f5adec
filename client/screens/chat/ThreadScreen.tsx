import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";

import type { ThreadHeaderPublic } from "@/api/generated";
import { MessageList } from "@/components/chat/MessageList";
import { MessagesSkeleton } from "@/components/chat/MessagesSkeleton";
import { SubjectBar } from "@/components/chat/SubjectBar";
import { ThreadFooter } from "@/components/chat/ThreadFooter";
import { ThreadMenuButton } from "@/components/chat/ThreadMenuButton";
import { QueryFallback } from "@/components/ui/QueryView";
import { Screen, ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useMarkThreadRead } from "@/hooks/chat/useMarkThreadRead";
import { useThreadHeader } from "@/hooks/chat/useThreadHeader";
import { useThreadMessages } from "@/hooks/chat/useThreadMessages";
import { useOnScreenTarget } from "@/hooks/notifications/useOnScreenTarget";
import { useRoom } from "@/hooks/realtime/useRoom";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { getThreadKey } from "@/lib/chat";
import type { ScreenProps } from "@/navigation/types";

export function ThreadScreen({ route }: ScreenProps<"Thread">): ReactElement {
  const { t } = useTranslation();
  const query = useThreadHeader(route.params);
  if (!query.data) {
    return (
      <ScrollScreen header={<StackHeader title={t("chat.open")} />}>
        <QueryFallback query={query} skeleton={<MessagesSkeleton />} />
      </ScrollScreen>
    );
  }
  return <Thread key={getThreadKey(query.data)} header={query.data} headerError={query.error} />;
}

interface ThreadProps {
  header: ThreadHeaderPublic;
  headerError: Error | null;
}

function Thread({ header, headerError }: ThreadProps): ReactElement {
  const { t } = useTranslation();
  const { id, subject, counterpart, unreadCount } = header;
  const { history, messages } = useThreadMessages(header);
  const newestMessage = history.data?.pages[0]?.items[0];
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useRoom("thread", id);
  useRoom("ride", subject.type === "ride" ? subject.id : null);
  useRoom("order", subject.type === "order" ? subject.id : null);
  useOnScreenTarget("thread", id);
  useMarkThreadRead(header, newestMessage?.sequence);
  useAnnouncement(
    unreadCount > 0 && newestMessage ? (newestMessage.text ?? t("chat.photo")) : undefined,
  );

  return (
    <Screen
      header={
        <StackHeader
          title={counterpart.name || t("common.deletedUser")}
          action={counterpart.name ? <ThreadMenuButton header={header} /> : null}
        />
      }
      offlineMessage={t("chat.offline")}
      footer={<ThreadFooter header={header} headerError={headerError} />}
    >
      {!isKeyboardVisible && <SubjectBar subject={subject} />}
      <MessageList header={header} history={history} messages={messages} />
    </Screen>
  );
}
