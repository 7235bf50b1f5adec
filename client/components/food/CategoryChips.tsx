import { type ReactElement, useEffect, useRef, useState } from "react";
import {
  type LayoutRectangle,
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { Chip } from "@/components/ui/Chip";
import { HorizontalScroll } from "@/components/ui/HorizontalScroll";
import { spacing } from "@/constants/theme";
import { useDirection } from "@/hooks/useLocale";

interface CategoryChipsProps {
  categories: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A row of chips that keeps the selected one in its centre. */
export function CategoryChips({
  categories,
  selectedIndex,
  onSelect,
}: CategoryChipsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const isRightToLeft = useDirection() === "rtl";
  const { width } = useWindowDimensions();
  const [chipCenters, setChipCenters] = useState<Record<number, number>>({});
  const selectedCenter = chipCenters[selectedIndex] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - width / 2) });
  }, [selectedCenter, width]);

  function recordChipLayout(index: number, layout: LayoutRectangle): void {
    setChipCenters((centers) => ({ ...centers, [index]: layout.x + layout.width / 2 }));
  }

  // Platforms disagree on the origin of a right-to-left scroll offset, so only the chips' order
  // is mirrored.
  return (
    <View style={[styles.container, { direction: "ltr" }]}>
      <HorizontalScroll
        ref={scrollRef}
        contentContainerStyle={[styles.content, isRightToLeft && styles.reversed]}
      >
        {categories.map((category, index) => (
          <View
            key={category}
            onLayout={(event) => recordChipLayout(index, event.nativeEvent.layout)}
          >
            <Chip
              label={category}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(index)}
            />
          </View>
        ))}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  reversed: { flexDirection: "row-reverse" },
});
