import Ionicons from "@expo/vector-icons/Ionicons";
import { Vazirmatn_400Regular } from "@expo-google-fonts/vazirmatn/400Regular";
import { Vazirmatn_700Bold } from "@expo-google-fonts/vazirmatn/700Bold";

export const FONT_SOURCES = {
  Vazirmatn_400Regular,
  Vazirmatn_700Bold,
  ...Ionicons.font,
};

export const ARABIC_SCRIPT_FONT_BY_WEIGHT = {
  "400": "Vazirmatn_400Regular",
  // Each further weight adds 127 KB to the app.
  "600": "Vazirmatn_700Bold",
  "700": "Vazirmatn_700Bold",
} as const;
