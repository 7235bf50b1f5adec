import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";

import type { ListingSummaryPublic } from "@/api/generated";
import { ListingCard } from "@/components/market/ListingCard";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { PagedList } from "@/components/ui/PagedList";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import type { IllustrationName } from "@/constants/illustrations";
import { shadows, sizes, spacing } from "@/constants/theme";
import type { PagedQuery } from "@/hooks/usePagedQuery";

const CELL_PADDING = spacing.md / 2;
const SKELETON_ROW_COUNT = 3;
// FlashList renders twice this far past the first screen, and each rendered cell downloads a photo.
const DRAW_DISTANCE = 125;

interface ListingGridProps {
  query: PagedQuery<ListingSummaryPublic>;
  /** Its `action` defaults to posting a listing. */
  emptyState: {
    illustration: IllustrationName;
    title: string;
    message: string;
    action?: ButtonProps;
  };
  header?: ReactElement;
}

/** Two columns of listings under a floating Post button. */
export function ListingGrid({ query, emptyState, header }: ListingGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasListings = query.data?.pages.some((page) => page.items.length > 0);
  const postAction: ButtonProps = {
    label: t("market.post"),
    icon: "camera",
    onPress: () => navigation.navigate("NewListing"),
  };

  return (
    <Column flex>
      <PagedList
        query={query}
        numColumns={2}
        drawDistance={DRAW_DISTANCE}
        renderItem={renderListing}
        CellRendererComponent={GridCell}
        header={header}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.content}
        skeleton={<GridSkeleton />}
        emptyState={<StateView action={postAction} {...emptyState} />}
      />
      {/* The button would cover the action of an empty, error or offline state. */}
      {(hasListings || query.isLoading) && <Button {...postAction} style={styles.postButton} />}
    </Column>
  );
}

function renderListing({ item }: { item: ListingSummaryPublic }): ReactElement {
  return <ListingCard listing={item} />;
}

/** FlashList positions a cell by `left`, which does not follow the app's `direction` style. */
function GridCell({ style, ...props }: ViewProps): ReactElement {
  const { left, ...layout } = StyleSheet.flatten(style);
  return <View {...props} style={[layout, styles.cell, { start: left }]} />;
}

function GridSkeleton(): ReactElement {
  const card = (
    <Column flex gap="sm">
      <SkeletonBlock height={148} radius="photo" />
      <SkeletonBlock height={16} width="55%" />
      <SkeletonBlock height={12} width="85%" />
    </Column>
  );
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Row key={index}>
          {card}
          {card}
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg - CELL_PADDING,
    paddingTop: spacing.sm,
    paddingBottom: sizes.button + spacing.xxl,
  },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.lg },
  postButton: {
    position: "absolute",
    end: spacing.lg,
    bottom: spacing.lg,
    boxShadow: shadows.floating,
  },
});
