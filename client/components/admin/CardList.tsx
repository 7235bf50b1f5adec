import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CardsSkeleton } from "@/components/admin/CardsSkeleton";
import { PagedList } from "@/components/ui/PagedList";
import { spacing } from "@/constants/theme";
import type { PagedQuery } from "@/hooks/usePagedQuery";

interface CardListProps<Item> {
  query: PagedQuery<Item>;
  renderCard: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
}

export function CardList<Item extends { id: string }>({
  renderCard,
  header,
  ...listProps
}: CardListProps<Item>): ReactElement {
  return (
    <PagedList
      {...listProps}
      header={<View style={styles.item}>{header}</View>}
      skeleton={<CardsSkeleton />}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
