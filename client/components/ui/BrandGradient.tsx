import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

import { useTheme } from "@/hooks/useTheme";

/** The green ground of headers and summary cards. Text on it uses the `onBrand` colour. */
export function BrandGradient(props: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.brandGradientStart, colors.brandGradientEnd]} {...props} />
  );
}
