import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MenuItemPublic, RestaurantPublic } from "@/api/generated";
import { CategoryChips } from "@/components/food/CategoryChips";
import { MenuHeader } from "@/components/food/MenuHeader";
import { MenuItemRow } from "@/components/food/MenuItemRow";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { Column } from "@/components/ui/Layout";
import { LightStatusBar } from "@/components/ui/LightStatusBar";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { BackButton, StackHeader } from "@/components/ui/ScreenHeader";
import { StateView } from "@/components/ui/StateView";
import { spacing } from "@/constants/theme";
import { useCategoryScroll } from "@/hooks/food/useCategoryScroll";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { createThemedStyles } from "@/hooks/useTheme";
import {
  buildMenuRows,
  getMenuRowKey,
  getMenuRowType,
  isCategoryRow,
  type MenuRow,
} from "@/lib/menuRows";

interface MenuListProps {
  restaurant: RestaurantPublic;
  items: MenuItemPublic[];
  onRefresh: () => Promise<unknown>;
}

export function MenuList({ restaurant, items, onRefresh }: MenuListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const rows = useMemo(() => buildMenuRows(items), [items]);
  const [pinnedHeight, setPinnedHeight] = useState(0);
  const statusBarPadding = { paddingTop: useSafeAreaInsets().top };
  const { listRef, selectedIndex, isPinned, scrollToCategory, scrollHandlers } = useCategoryScroll(
    rows,
    pinnedHeight,
  );

  const renderRow = useCallback<ListRenderItem<MenuRow>>(
    ({ item: row }) =>
      isCategoryRow(row) ? (
        <AppText role="heading" variant="heading" style={styles.category}>
          {row}
        </AppText>
      ) : (
        <MenuItemRow item={row} restaurant={restaurant} />
      ),
    [restaurant, styles],
  );

  const chips = (
    <CategoryChips
      categories={rows.filter(isCategoryRow)}
      selectedIndex={selectedIndex}
      onSelect={scrollToCategory}
    />
  );

  return (
    <Column flex>
      {!isPinned && (
        <View style={[styles.backButton, statusBarPadding]}>
          <LightStatusBar />
          <BackButton isFloating />
        </View>
      )}
      {/* The hidden bar stays mounted, because the scroll offsets depend on its height. */}
      <View
        aria-hidden={!isPinned}
        onLayout={(event) => setPinnedHeight(event.nativeEvent.layout.height)}
        style={[styles.pinnedBar, statusBarPadding, !isPinned && styles.hidden]}
      >
        <StackHeader title={restaurant.name} />
        <OfflineBanner />
        {chips}
        <Divider />
      </View>
      <FlashList
        ref={listRef}
        testID="menu"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getMenuRowKey}
        getItemType={getMenuRowType}
        {...scrollHandlers}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <MenuHeader restaurant={restaurant} />
            <View aria-hidden={isPinned}>{chips}</View>
          </>
        }
        ListEmptyComponent={
          <StateView
            illustration="cooking"
            title={t("food.menu.emptyTitle")}
            message={t("food.menu.emptyMessage")}
          />
        }
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: spacing.xxl },
  category: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  backButton: { position: "absolute", zIndex: 1, top: spacing.md, start: spacing.lg },
  pinnedBar: { position: "absolute", zIndex: 1, width: "100%", backgroundColor: colors.background },
  hidden: { zIndex: -1, opacity: 0, pointerEvents: "none" },
}));
