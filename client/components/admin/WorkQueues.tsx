import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { OverviewPublic, WorkQueuePublic } from "@/api/generated";
import { getServerTime } from "@/api/serverTime";
import { Badge } from "@/components/ui/Badge";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useFormatter } from "@/hooks/useFormatter";
import { describeDeletionDeadline } from "@/lib/backOffice";
import { formatNumber } from "@/lib/format";

interface QueueSummary {
  count: number;
  subtitle: string | null;
}

export function WorkQueues({ overview }: { overview: OverviewPublic }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatRelativeTime } = useFormatter();
  const dueAt = overview.nextDeletionDueAt;

  function summarizeQueue({ count, oldestAt }: WorkQueuePublic): QueueSummary {
    const subtitle = oldestAt && t("admin.overview.oldest", { age: formatRelativeTime(oldestAt) });
    return { count, subtitle };
  }

  return (
    <RowGroup>
      <QueueRow
        icon="car"
        title={t("admin.overview.driverApplications")}
        {...summarizeQueue(overview.driverApplications)}
        onPress={() => navigate("AdminDrivers")}
      />
      <QueueRow
        icon="storefront"
        title={t("admin.overview.restaurantApplications")}
        {...summarizeQueue(overview.restaurantApplications)}
        onPress={() => navigate("AdminRestaurants")}
      />
      <QueueRow
        icon="flag"
        title={t("admin.reports.title")}
        {...summarizeQueue(overview.reports)}
        onPress={() => navigate("AdminReports")}
      />
      <QueueRow
        icon="trash"
        title={t("admin.deletions.title")}
        count={overview.deletionRequestCount}
        subtitle={dueAt && describeDeletionDeadline(t, dueAt, getServerTime()).label}
        onPress={() => navigate("DeletionRequests")}
      />
    </RowGroup>
  );
}

interface QueueRowProps extends QueueSummary {
  icon: IconName;
  title: string;
  onPress: () => void;
}

function QueueRow({ count, subtitle, ...rowProps }: QueueRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      subtitle={subtitle ?? t("admin.overview.nothingWaiting")}
      trailing={<View>{count > 0 && <Badge tone="warning" label={formatNumber(count)} />}</View>}
    />
  );
}
