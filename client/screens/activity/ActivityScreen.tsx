import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ActiveJobBanners } from "@/components/activity/ActiveJobBanners";
import { HistoryCard, HistorySkeleton } from "@/components/activity/HistoryCard";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Layout";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StateView } from "@/components/ui/StateView";
import { spacing } from "@/constants/theme";
import { useActiveJobs, useJobHistory } from "@/hooks/activity/useActivity";

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const activeJobCount = useActiveJobs().length;
  const history = useJobHistory(activeJobCount);
  return (
    <Screen header={<TabHeader title={t("tabs.activity")} />}>
      <PagedList
        query={history}
        header={activeJobCount > 0 ? <ActiveSection /> : undefined}
        renderItem={({ item }) => <HistoryCard job={item} />}
        skeleton={<HistorySkeleton />}
        emptyState={<EmptyHistory hasActiveJobs={activeJobCount > 0} />}
      />
    </Screen>
  );
}

function ActiveSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.activeSection}>
      <SectionHeader title={t("activity.active")} />
      <ActiveJobBanners />
      <SectionHeader title={t("activity.history")} />
    </Column>
  );
}

function EmptyHistory({ hasActiveJobs }: { hasActiveJobs: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (hasActiveJobs) return <AppText color="textSecondary">{t("activity.empty.message")}</AppText>;
  return (
    <StateView
      illustration="receipt"
      title={t("activity.empty.title")}
      message={t("activity.empty.message")}
      action={{
        label: t("activity.empty.action"),
        onPress: () => navigation.navigate("RideRequest"),
      }}
    />
  );
}

const styles = StyleSheet.create({ activeSection: { marginBottom: spacing.md } });
