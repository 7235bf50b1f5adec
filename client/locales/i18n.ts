import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import type { Locale } from "@/api/generated";
import { LANGUAGES } from "@/constants/languages";
import { isolateForeignText } from "@/lib/textDirection";
import { en } from "@/locales/en";
import { ps } from "@/locales/ps";
import { ur } from "@/locales/ur";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ur: { translation: ur }, ps: { translation: ps } },
  lng: "en",
  initAsync: false,
  interpolation: {
    // Nothing renders HTML. What an inserted name can break is the direction of its sentence.
    escape: (value) => isolateForeignText(value, LANGUAGES[i18n.language as Locale].direction),
  },
});
