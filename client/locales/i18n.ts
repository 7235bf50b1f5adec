import { createInstance, type PostProcessorModule } from "i18next";
import { initReactI18next } from "react-i18next";

import type { Locale } from "@/api/generated";
import { type Direction, LANGUAGES } from "@/constants/languages";
import { isolateForeignText, markSentenceDirection } from "@/lib/textDirection";
import { en } from "@/locales/en";
import { ps } from "@/locales/ps";
import { ur } from "@/locales/ur";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

function getDirection(): Direction {
  return LANGUAGES[i18n.language as Locale].direction;
}

const directionMarker: PostProcessorModule = {
  type: "postProcessor",
  name: "directionMarker",
  process: (sentence) => markSentenceDirection(sentence, getDirection()),
};

i18n.use(initReactI18next).use(directionMarker);

void i18n.init({
  resources: { en: { translation: en }, ur: { translation: ur }, ps: { translation: ps } },
  lng: "en",
  initAsync: false,
  postProcess: directionMarker.name,
  interpolation: {
    // Nothing renders HTML. What an inserted name can break is the direction of its sentence.
    escape: (value) => isolateForeignText(value, getDirection()),
  },
});
