import Ionicons from "@expo/vector-icons/Ionicons";
import { Vazirmatn_400Regular } from "@expo-google-fonts/vazirmatn/400Regular";
import { Vazirmatn_600SemiBold } from "@expo-google-fonts/vazirmatn/600SemiBold";
import { Vazirmatn_700Bold } from "@expo-google-fonts/vazirmatn/700Bold";

export const FONT_SOURCES = {
  Vazirmatn_400Regular,
  Vazirmatn_600SemiBold,
  Vazirmatn_700Bold,
  ...Ionicons.font,
};

export const ARABIC_SCRIPT_FONT_BY_WEIGHT = {
  "400": "Vazirmatn_400Regular",
  "600": "Vazirmatn_600SemiBold",
  "700": "Vazirmatn_700Bold",
} as const;
