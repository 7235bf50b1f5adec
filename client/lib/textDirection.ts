import type { Direction } from "@/constants/languages";

const ARABIC_SCRIPT = /[\u0600-\u06FF]/;
const LATIN_SCRIPT = /[A-Za-z]/;

export function hasArabicScript(text: string): boolean {
  return ARABIC_SCRIPT.test(text);
}

/** Keeps a phone number, plate or code in left-to-right order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Text takes the direction of its first letter, so mark a sentence that starts with a name. */
export function markSentenceDirection(sentence: string, direction: Direction): string {
  if (!sentence.startsWith("\u2068")) return sentence;
  return (direction === "rtl" ? "\u200F" : "\u200E") + sentence;
}

/** Stops `text` in another script from reordering the sentence of `direction` around it. */
export function isolateForeignText(text: string, direction: Direction): string {
  const foreignScript = direction === "rtl" ? LATIN_SCRIPT : ARABIC_SCRIPT;
  return foreignScript.test(text) ? `\u2068${text}\u2069` : text;
}
