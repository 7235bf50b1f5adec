import type { Locale } from "@/api/generated";

export type Direction = "ltr" | "rtl";

export const LOCALES: Locale[] = ["ps", "ur", "en"];

export const LANGUAGES: Record<Locale, { nativeName: string; direction: Direction }> = {
  ps: { nativeName: "پښتو", direction: "rtl" },
  ur: { nativeName: "اردو", direction: "rtl" },
  en: { nativeName: "English", direction: "ltr" },
};
