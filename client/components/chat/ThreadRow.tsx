import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ThreadHeaderPublic, ThreadPublic } from "@/api/generated";
import { getServerTime } from "@/api/serverTime";
import { MESSAGE_STATUS_ICONS } from "@/components/chat/MessageStatus";
import { SubjectPhoto } from "@/components/chat/SubjectPhoto";
import { UnreadBadge } from "@/components/chat/UnreadBadge";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { spacing } from "@/constants/theme";
import { useQueuedMessages } from "@/hooks/chat/useThreadMessages";
import { useFormatter } from "@/hooks/useFormatter";
import { getThreadReference } from "@/lib/chat";
import { isSameDay } from "@/lib/format";

const PHOTO_SIZE = 64;
const SKELETON_ROW_COUNT = 5;

interface ThreadRowProps {
  /** A thread that exists only in the message queue has no last message. */
  thread: ThreadHeaderPublic & Partial<Pick<ThreadPublic, "lastMessage" | "lastAt">>;
}

export function ThreadRow({ thread }: ThreadRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatTime, joinParts } = useFormatter();
  const queuedMessages = useQueuedMessages(thread);
  const { subject, counterpart, unreadCount, lastAt } = thread;

  const lastQueued = queuedMessages.at(-1);
  const hasFailed = queuedMessages.some((message) => message.errorMessage !== null);
  const queueStatus = hasFailed ? "failed" : "pending";
  const text = lastQueued ? lastQueued.text : thread.lastMessage;
  const isUnread = unreadCount > 0;
  const statusColor = hasFailed ? "danger" : "textSecondary";

  function formatStatus(): string {
    if (lastQueued || !lastAt) return t(`chat.status.${queueStatus}`);
    return isSameDay(lastAt, getServerTime()) ? formatTime(lastAt) : formatDay(lastAt);
  }

  function getSubjectLabel(): string | null {
    const { type, listingStatus } = subject;
    if (type !== "listing") return t(`chat.subject.${type}`);
    if (listingStatus === "sold" || listingStatus === "removed") {
      return t(`chat.subject.${listingStatus}`);
    }
    return null;
  }

  return (
    <AppPressable onPress={() => navigation.navigate("Thread", getThreadReference(thread))}>
      <Row style={styles.row}>
        <SubjectPhoto subject={subject} size={PHOTO_SIZE} />
        <Column flex>
          <Row gap="sm">
            <AppText variant="label" numberOfLines={1} flex>
              {counterpart.name || t("common.deletedUser")}
            </AppText>
            {lastQueued && (
              <Icon name={MESSAGE_STATUS_ICONS[queueStatus]} size={14} color={statusColor} />
            )}
            <AppText variant="caption" color={statusColor}>
              {formatStatus()}
            </AppText>
          </Row>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {joinParts(getSubjectLabel(), subject.title)}
          </AppText>
          <Row gap="sm">
            {!text && <Icon name="image" size={16} color="textSecondary" />}
            <AppText
              variant={isUnread ? "smallLabel" : "small"}
              color={isUnread ? "text" : "textSecondary"}
              numberOfLines={1}
              flex
            >
              {text || t("chat.photo")}
            </AppText>
            <UnreadBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </AppPressable>
  );
}

export function ThreadRowsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Row key={index}>
          <SkeletonBlock width={PHOTO_SIZE} height={PHOTO_SIZE} radius="field" />
          <Column flex gap="sm">
            <SkeletonBlock width="50%" height={16} />
            <SkeletonBlock width="35%" height={12} />
            <SkeletonBlock width="80%" height={12} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
