import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { QueryFallback } from "@/components/ui/QueryView";
import { spacing } from "@/constants/theme";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useTheme } from "@/hooks/useTheme";

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, "data"> {
  query: PagedQuery<Item>;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  /** Scrolls with the list, and is also shown above its empty, loading and error states. */
  header?: ReactElement;
}

/** A cursor-paged list with pull to refresh and all of its states. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  skeleton,
  header,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(query.refetch);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  if (!items?.length) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.fallback]}
      >
        {header}
        {items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // A new first item must scroll into view, not appear above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
}

export function NextPageStatus<Item>({ query }: { query: PagedQuery<Item> }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.primary} style={styles.spinner} />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      variant="link"
      icon="refresh"
      label={t("common.actions.retry")}
      onPress={query.fetchNextPage}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  fallback: { flexGrow: 1 },
  spinner: { padding: spacing.lg },
});
