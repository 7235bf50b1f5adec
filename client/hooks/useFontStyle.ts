import type { TextStyle } from "react-native";

import { ARABIC_SCRIPT_FONT_BY_WEIGHT } from "@/constants/fonts";
import { type TextVariant, typography } from "@/constants/theme";
import { useDirection } from "@/hooks/useLocale";
import { hasArabicScript } from "@/lib/textDirection";

const LATIN_LINE_HEIGHT = 1.35;
// A smaller value clips the dots and rings of Pashto letters.
const ARABIC_SCRIPT_LINE_HEIGHT = 1.7;

/** Selects the bundled font for Urdu and Pashto, also for such `text` in the English interface. */
export function useFontStyle(variant: TextVariant, text: string): TextStyle {
  const { fontSize, fontWeight } = typography[variant];
  if (useDirection() === "ltr" && !hasArabicScript(text)) {
    return { fontSize, fontWeight, lineHeight: Math.round(fontSize * LATIN_LINE_HEIGHT) };
  }
  return {
    fontSize,
    fontFamily: ARABIC_SCRIPT_FONT_BY_WEIGHT[fontWeight],
    lineHeight: Math.round(fontSize * ARABIC_SCRIPT_LINE_HEIGHT),
  };
}
