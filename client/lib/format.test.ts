import type { Locale } from "@/api/generated";
import { LANGUAGES } from "@/constants/languages";
import { createFormatter, formatCountdown, formatPhone } from "@/lib/format";
import { i18n } from "@/locales/i18n";

const NOW = new Date(2027, 0, 8, 20, 25).getTime();

function getFormatter(locale: Locale = "en") {
  void i18n.changeLanguage(locale);
  return createFormatter(i18n.t, LANGUAGES[locale].direction, () => NOW);
}

it.each([
  ["en", "Rs\u00A01,250"],
  ["ur", "1,250\u00A0روپے"],
  ["ps", "1,250\u00A0روپۍ"],
] as const)("formats an amount in %s", (locale, expected) => {
  expect(getFormatter(locale).formatRupees(1250)).toBe(expected);
});

it("uses the Gregorian calendar in Pashto", () => {
  expect(getFormatter("ps").formatDate(new Date(2026, 2, 21))).toBe("21\u00A0مارچ 2026");
});

it.each([
  [0, "12:05\u00A0am"],
  [12, "12:05\u00A0pm"],
  [20, "8:05\u00A0pm"],
])("formats hour %i on the 12-hour clock", (hour, expected) => {
  expect(getFormatter().formatTime(new Date(2027, 0, 8, hour, 5))).toBe(expected);
});

it.each([
  [8, "Today"],
  [7, "Yesterday"],
  [6, "6\u00A0January"],
])("names day %i of the month", (day, expected) => {
  expect(getFormatter().formatDay(new Date(2027, 0, day))).toBe(expected);
});

it.each([
  [-5, "Just now"],
  [1, "1 minute ago"],
  [150, "2 hours ago"],
  [3 * 24 * 60, "3 days ago"],
  [7 * 24 * 60, "1\u00A0January"],
])("describes an age of %i minutes", (minutes, expected) => {
  expect(getFormatter().formatRelativeTime(NOW - minutes * 60_000)).toBe(expected);
});

it("formats a long duration in hours and minutes", () => {
  expect(getFormatter().formatDuration(135)).toBe("2\u00A0h 15\u00A0min");
});

it("formats a whole hour without minutes", () => {
  expect(getFormatter("ur").formatDuration(60)).toBe("1\u00A0گھنٹہ");
});

it("keeps a phone number left to right", () => {
  expect(formatPhone("+923001234567")).toBe("\u2066+92 300 1234567\u2069");
});

it("pads the seconds of a countdown", () => {
  expect(formatCountdown(62)).toBe("1:02");
});
