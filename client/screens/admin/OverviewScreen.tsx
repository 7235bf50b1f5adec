import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardsSkeleton } from "@/components/admin/CardsSkeleton";
import { OverviewMetrics } from "@/components/admin/OverviewMetrics";
import { WorkQueues } from "@/components/admin/WorkQueues";
import { IconButton } from "@/components/ui/IconButton";
import { Column } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useOverview } from "@/hooks/admin/useLiveQueries";
import { useUnreadNotificationCount } from "@/hooks/notifications/useNotifications";
import { useRefreshControl } from "@/hooks/useRefreshControl";

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useOverview();
  const unreadCount = useUnreadNotificationCount();
  const notificationsButton = (
    <IconButton
      icon="notifications-outline"
      label={t("notifications.title")}
      badgeCount={unreadCount}
      onPress={() => navigate("Notifications")}
    />
  );

  return (
    <ScrollScreen
      header={<TabHeader title={t("account.modes.admin")} action={notificationsButton} />}
      refreshControl={useRefreshControl(query.refetch)}
    >
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(overview) => (
          <>
            <OverviewMetrics overview={overview} />
            <Column gap="md">
              <SectionHeader title={t("admin.overview.needsYou")} />
              <WorkQueues overview={overview} />
              <RowGroup>
                <ListRow
                  icon="calculator"
                  title={t("admin.fares.title")}
                  subtitle={t("admin.fares.subtitle")}
                  onPress={() => navigate("FareRules")}
                />
                <ListRow
                  icon="time"
                  title={t("admin.audit.title")}
                  subtitle={t("admin.audit.subtitle")}
                  onPress={() => navigate("AuditLog")}
                />
              </RowGroup>
            </Column>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
