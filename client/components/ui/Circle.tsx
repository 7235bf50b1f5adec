import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { type ColorName, radii } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface CircleProps extends ViewProps {
  size: number;
  color: ColorName;
}

export function Circle({ size, color, style, ...props }: CircleProps): ReactElement {
  const { colors } = useTheme();
  const appearance = { width: size, height: size, backgroundColor: colors[color] };
  return <View style={[styles.circle, appearance, style]} {...props} />;
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
});
