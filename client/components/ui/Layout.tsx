import type { ReactElement } from "react";
import { type FlexStyle, StyleSheet, View, type ViewProps } from "react-native";

import { spacing, type SpacingName } from "@/constants/theme";

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Takes the free space of its parent. */
  flex?: boolean;
}

export function Column({
  gap = "none",
  align,
  justify,
  flex = false,
  style,
  ...props
}: LayoutProps): ReactElement {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, flex && styles.flex, style]} {...props} />;
}

export function Row({
  wrap = false,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column gap="md" align="center" style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  flex: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
});
