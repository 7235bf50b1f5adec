import type { ReactElement, Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { spacing, type SpacingName } from "@/constants/theme";
import { useDirection } from "@/hooks/useLocale";

interface HorizontalScrollProps extends ScrollViewProps {
  gap?: SpacingName;
  ref?: Ref<ScrollView>;
}

/** A row that scrolls from edge to edge. Place it inside the screen's gutter. */
export function HorizontalScroll({ gap = "sm", ...props }: HorizontalScrollProps): ReactElement {
  return (
    <ScrollView
      // Remounting moves the scroll position to the new start edge.
      key={useDirection()}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});
