const DIGITS = "0123456789٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹";

/** Returns the ASCII, Arabic-Indic and Urdu digits of `text` as ASCII. */
export function extractDigits(text: string): string {
  return [...text]
    .filter((character) => DIGITS.includes(character))
    .map((digit) => DIGITS.indexOf(digit) % 10)
    .join("");
}
