import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useMemo, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from "react-native";

import { isCategoryRow, type MenuRow } from "@/lib/menuRows";

// Absorbs the rounding of scroll offsets and row heights.
const SCROLL_TOLERANCE = 8;

interface CategoryScroll {
  listRef: RefObject<FlashListRef<MenuRow> | null>;
  selectedIndex: number;
  /** True once the list's header has scrolled under the pinned bar. */
  isPinned: boolean;
  scrollToCategory: (categoryIndex: number) => void;
  scrollHandlers: Pick<ScrollViewProps, "onScroll" | "onScrollBeginDrag">;
}

/** Links the selected category to the scroll position of a list under a bar of `pinnedHeight`. */
export function useCategoryScroll(rows: MenuRow[], pinnedHeight: number): CategoryScroll {
  const listRef = useRef<FlashListRef<MenuRow>>(null);
  const requestedIndexRef = useRef<number>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isPinned, setIsPinned] = useState(false);
  const headingRowIndexes = useMemo(
    () => rows.flatMap((row, index) => (isCategoryRow(row) ? index : [])),
    [rows],
  );

  function scrollToCategory(categoryIndex: number): void {
    requestedIndexRef.current = categoryIndex;
    setSelectedIndex(categoryIndex);
    const index = headingRowIndexes[categoryIndex] ?? 0;
    void listRef.current?.scrollToIndex({ index, viewOffset: -pinnedHeight, animated: true });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const list = listRef.current;
    if (!list) return;
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const offset = contentOffset.y + SCROLL_TOLERANCE;
    const visibleTop = offset + pinnedHeight - list.getFirstItemOffset();
    const scrolledHeadingCount = headingRowIndexes.filter(
      (rowIndex) => (list.getLayout(rowIndex)?.y ?? Infinity) <= visibleTop,
    ).length;
    const topIndex = Math.max(0, scrolledHeadingCount - 1);

    // The last categories can be too short to reach the top of the list.
    const isAtEnd = contentOffset.y > 0 && offset + layoutMeasurement.height >= contentSize.height;
    const requestedIndex = requestedIndexRef.current;
    const isRequestedVisible = requestedIndex !== null && requestedIndex >= topIndex;
    const endIndex = isRequestedVisible ? requestedIndex : headingRowIndexes.length - 1;

    setIsPinned(visibleTop >= 0);
    setSelectedIndex(isAtEnd ? endIndex : topIndex);
  }

  function clearRequestedIndex(): void {
    requestedIndexRef.current = null;
  }

  const scrollHandlers = { onScroll: handleScroll, onScrollBeginDrag: clearRequestedIndex };
  return { listRef, selectedIndex, isPinned, scrollToCategory, scrollHandlers };
}
