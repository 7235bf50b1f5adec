import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { type ColorName, MAX_FONT_SCALE, type TextVariant } from "@/constants/theme";
import { useFontStyle } from "@/hooks/useFontStyle";
import { useTheme } from "@/hooks/useTheme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "start" | "center" | "end";
  /** Takes the free width of its row. */
  flex?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  align = "start",
  flex = false,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const fontStyle = useFontStyle(variant, typeof props.children === "string" ? props.children : "");
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[fontStyle, styles[align], flex && styles.flex, { color: colors[color] }, style]}
      {...props}
    />
  );
}

// React Native mirrors "left" and "right" in a right-to-left layout.
const styles = StyleSheet.create({
  start: { textAlign: "left" },
  center: { textAlign: "center" },
  end: { textAlign: "right" },
  flex: { flex: 1 },
});
