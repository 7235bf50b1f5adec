import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Divider } from "@/components/ui/Divider";
import { HorizontalScroll } from "@/components/ui/HorizontalScroll";
import { PagedList } from "@/components/ui/PagedList";
import { StateView } from "@/components/ui/StateView";
import { spacing } from "@/constants/theme";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import type { ApplicationStatus } from "@/lib/backOffice";

const STATUSES: ApplicationStatus[] = ["pending", "approved", "rejected", "suspended"];

interface ApplicationListProps<Item> {
  query: PagedQuery<Item>;
  status: ApplicationStatus;
  onStatusChange: (status: ApplicationStatus) => void;
  renderRow: (item: Item) => ReactElement;
}

/** The drivers or restaurants of one status, under the status filter. */
export function ApplicationList<Item extends { id: string }>({
  query,
  status,
  onStatusChange,
  renderRow,
}: ApplicationListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const isPending = status === "pending";
  return (
    <>
      {/* A list header would remount with the results, and lose its scroll position. */}
      <View style={styles.filter}>
        <HorizontalScroll>
          {STATUSES.map((option) => (
            <Chip
              key={option}
              label={t(`admin.statuses.${option}`)}
              isSelected={option === status}
              onPress={() => onStatusChange(option)}
            />
          ))}
        </HorizontalScroll>
      </View>
      <PagedList
        key={status}
        query={query}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
        emptyState={
          <StateView
            illustration={isPending ? "checkMark" : "clipboard"}
            title={t(`admin.review.emptyTitles.${status}`)}
            message={t(isPending ? "admin.review.emptyQueue" : "admin.review.emptyList")}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: spacing.lg } });
