import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { type Colors, darkColors, lightColors } from "@/constants/theme";

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const LIGHT_THEME: Theme = { colors: lightColors, isDark: false };
export const DARK_THEME: Theme = { colors: darkColors, isDark: true };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Creates a hook that returns the stylesheet for the current colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
