import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type NativeScrollEvent, ScrollView, StyleSheet, View } from "react-native";

import type { ThreadHeaderPublic } from "@/api/generated";
import { MessageBubble } from "@/components/chat/MessageBubble";
import { MessagesSkeleton } from "@/components/chat/MessagesSkeleton";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Layout";
import { NextPageStatus } from "@/components/ui/PagedList";
import { QueryFallback } from "@/components/ui/QueryView";
import { StateView } from "@/components/ui/StateView";
import { spacing } from "@/constants/theme";
import type { ThreadMessage, ThreadMessages } from "@/hooks/chat/useThreadMessages";
import { useFormatter } from "@/hooks/useFormatter";
import { getSubjectKind } from "@/lib/chat";
import { isSameDay } from "@/lib/format";

/** The list stays at its end while within this fraction of its height from it. */
const END_THRESHOLD = 0.2;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
};

export function MessageList({
  header,
  history,
  messages,
}: ThreadMessages & { header: ThreadHeaderPublic }): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ThreadMessage>>(null);
  const isAtEndRef = useRef(true);
  const lastMessage = messages.at(-1);
  const lastPendingId = lastMessage?.status === "pending" ? lastMessage.clientId : undefined;

  // A message that the user writes scrolls into view from any position in the history.
  useEffect(() => {
    if (lastPendingId) listRef.current?.getNativeScrollRef()?.scrollToEnd();
  }, [lastPendingId]);

  function recordPosition({
    contentSize,
    contentOffset,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    isAtEndRef.current = distanceToEnd <= END_THRESHOLD * layoutMeasurement.height;
  }

  // FlashList follows new messages, but not a resize by the keyboard or a taller composer.
  function handleResize(): void {
    if (isAtEndRef.current) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function loadOlderMessages(): void {
    if (history.hasNextPage && !history.isFetchingNextPage) void history.fetchNextPage();
  }

  if (messages.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.fallback}>
        {header.id && !history.data ? (
          <QueryFallback query={history} skeleton={<MessagesSkeleton />} />
        ) : (
          <StateView
            illustration="wave"
            title={t("chat.empty.title")}
            message={t(`chat.empty.${getSubjectKind(header.subject)}`)}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <Column flex onLayout={handleResize}>
      <FlashList
        ref={listRef}
        data={messages}
        // A clientId is unique only within one sender's messages.
        keyExtractor={({ clientId, status }) => `${clientId}:${status === "received"}`}
        getItemType={({ imageUrl }) => (imageUrl ? "photo" : "text")}
        renderItem={({ item, index }) => (
          <MessageRow message={item} previous={messages[index - 1]} />
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        // fetchNextPage would cancel a refetch, and with it the messages missed while disconnected.
        onStartReached={history.isRefetching ? undefined : loadOlderMessages}
        ListHeaderComponent={<NextPageStatus query={history} />}
        onScroll={(event) => recordPosition(event.nativeEvent)}
        keyboardShouldPersistTaps="handled"
      />
    </Column>
  );
}

interface MessageRowProps {
  message: ThreadMessage;
  previous: ThreadMessage | undefined;
}

function MessageRow({ message, previous }: MessageRowProps): ReactElement {
  const { formatDay } = useFormatter();
  const isFirstOfDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <AppText variant="caption" color="textSecondary" align="center" style={styles.day}>
          {formatDay(message.sentAt)}
        </AppText>
      )}
      <MessageBubble message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, padding: spacing.lg },
  row: { paddingHorizontal: spacing.lg },
  day: { paddingVertical: spacing.md },
});
