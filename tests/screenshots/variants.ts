import type { Locale } from "@/api/generated";

export interface Variant {
  locale: Locale;
  colorScheme: "light" | "dark";
  viewport: { width: number; height: number };
  textScale?: number;
}

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

export const DEFAULT_VARIANT: Variant = {
  locale: "en",
  colorScheme: "light",
  viewport: LARGE_PHONE,
};

const LARGE_TEXT_VARIANTS: Variant[] = [
  { locale: "en", colorScheme: "light", viewport: SMALL_PHONE, textScale: 1.3 },
  { locale: "ps", colorScheme: "light", viewport: SMALL_PHONE, textScale: 1.3 },
];

const COMBINED_VARIANTS: Variant[] = [LARGE_PHONE, SMALL_PHONE].flatMap((viewport) =>
  (["light", "dark"] as const).flatMap((colorScheme) =>
    (["en", "ur", "ps"] as const).map((locale) => ({ locale, colorScheme, viewport })),
  ),
);

const QUICK_VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { locale: "ps", colorScheme: "light", viewport: SMALL_PHONE },
  { locale: "ur", colorScheme: "dark", viewport: LARGE_PHONE },
];

export const VARIANTS = [
  ...(process.env.SCREENSHOT_VARIANTS === "quick" ? QUICK_VARIANTS : COMBINED_VARIANTS),
  ...LARGE_TEXT_VARIANTS,
];
