import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "@/api/errors";
import { EarningRow } from "@/components/driver/EarningRow";
import { EarningsCard, type EarningsPeriod } from "@/components/driver/EarningsCard";
import { Column } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { spacing } from "@/constants/theme";
import { useEarnings, useEarningsSummary, useVehicleType } from "@/hooks/driver/useDriverQueries";
import { useFormatter } from "@/hooks/useFormatter";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { isSameDay } from "@/lib/format";

export function EarningsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDay } = useFormatter();
  const vehicleType = useVehicleType();
  const query = useEarnings();
  const summary = useEarningsSummary();
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), summary.refetch()]));
  const earnings = query.data?.pages.flatMap((page) => page.items);
  const isSummaryHidden = earnings?.length === 0 || (query.isLoadingError && !summary.data);

  return (
    <Screen header={<TabHeader title={t("tabs.earnings")} />}>
      <PagedList
        query={query}
        refreshControl={refreshControl}
        header={isSummaryHidden ? undefined : <EarningsSummary />}
        emptyState={
          <StateView
            illustration="money"
            title={t("driver.earnings.empty.title")}
            message={t("driver.earnings.empty.message")}
            action={{
              label: t("driver.application.approved.action"),
              onPress: () => navigate("Tabs", { screen: "Drive" }),
            }}
          />
        }
        renderItem={({ item, index }) => {
          const previous = earnings?.[index - 1];
          return (
            <>
              {!(previous && isSameDay(previous.at, item.at)) && (
                <View style={styles.dayHeader}>
                  <SectionHeader title={formatDay(item.at)} />
                </View>
              )}
              <EarningRow earning={item} vehicleType={vehicleType} />
            </>
          );
        }}
      />
    </Screen>
  );
}

function EarningsSummary(): ReactElement {
  const { t } = useTranslation();
  const { data: summary, error, isLoading, refetch } = useEarningsSummary();
  const [period, setPeriod] = useState<EarningsPeriod>("today");
  return (
    <Column gap="md" style={styles.summary}>
      <SegmentedControl
        options={[
          { value: "today", label: t("format.today") },
          { value: "week", label: t("driver.earnings.week") },
        ]}
        value={period}
        onChange={setPeriod}
      />
      {isLoading && <SkeletonBlock height={124} radius="card" />}
      {summary && <EarningsCard summary={summary} period={period} />}
      {!summary && error && (
        <Notice
          message={getErrorMessage(error)}
          action={{ label: t("common.actions.retry"), onPress: refetch }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.md },
  dayHeader: { paddingTop: spacing.sm },
});
