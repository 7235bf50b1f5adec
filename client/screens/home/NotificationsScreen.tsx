import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { NotificationPublic, NotificationTarget } from "@/api/generated";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Circle } from "@/components/ui/Circle";
import { Divider } from "@/components/ui/Divider";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { StateView } from "@/components/ui/StateView";
import { spacing } from "@/constants/theme";
import { useNotificationNavigation } from "@/hooks/notifications/useNotificationNavigation";
import { useNotificationList } from "@/hooks/notifications/useNotifications";
import { useFormatter } from "@/hooks/useFormatter";

const TARGET_ICONS: Record<NotificationTarget, IconName> = {
  ride: "car",
  order: "restaurant",
  thread: "chatbubble",
  listing: "pricetag",
  driver_offer: "navigate",
  driver_home: "navigate",
  driver_application: "id-card",
  vendor_orders: "receipt",
  vendor_application: "storefront",
  deletion_requests: "trash",
  settings: "person",
};

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const notifications = useNotificationList();
  return (
    <Screen header={<StackHeader title={t("notifications.title")} />}>
      <PagedList
        query={notifications}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        ItemSeparatorComponent={Divider}
        emptyState={
          <StateView
            illustration="bell"
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

function NotificationRow({ notification }: { notification: NotificationPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const openTarget = useNotificationNavigation();
  return (
    <AppPressable onPress={() => openTarget(notification)}>
      <Row align="flex-start" style={styles.row}>
        <Circle size={40} color="primaryTint">
          <Icon name={TARGET_ICONS[notification.target]} color="primaryText" />
        </Circle>
        <Column flex gap="xs">
          <Row>
            <AppText variant="label" flex>
              {notification.title}
            </AppText>
            {!notification.isRead && (
              <Circle aria-label={t("notifications.unread")} size={10} color="primary" />
            )}
          </Row>
          <AppText variant="small">{notification.body}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatRelativeTime(notification.createdAt)}
          </AppText>
        </Column>
      </Row>
    </AppPressable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
