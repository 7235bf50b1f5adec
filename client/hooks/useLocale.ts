import type { Locale } from "@/api/generated";
import { type Direction, LANGUAGES } from "@/constants/languages";
import { usePreferencesStore } from "@/stores/preferences";

export function useLocale(): Locale {
  return usePreferencesStore((state) => state.locale);
}

export function useDirection(): Direction {
  return LANGUAGES[useLocale()].direction;
}
