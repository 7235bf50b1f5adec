import type { TFunction } from "i18next";

import type { Direction } from "@/constants/languages";
import { isolateForeignText, isolateLeftToRight, markSentenceDirection } from "@/lib/textDirection";

type DateInput = string | number | Date;

export interface Formatter {
  formatRupees: (amount: number) => string;
  formatDistance: (distanceKm: number) => string;
  formatDuration: (minutes: number) => string;
  formatTime: (date: DateInput) => string;
  /** "8 January", with the year unless it is the current one. */
  formatDate: (date: DateInput) => string;
  formatMonth: (date: DateInput) => string;
  /** "Today", "Yesterday" or the date. */
  formatDay: (date: DateInput) => string;
  formatDateTime: (date: DateInput) => string;
  formatRelativeTime: (date: DateInput) => string;
  /** Joins the parts that are present with a middle dot, in reading order. */
  joinParts: (...parts: (string | null | undefined | false)[]) => string;
}

const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_RELATIVE_DAYS = 6;
// The Pashto locale groups with a dot, which local readers take for a decimal point.
const NUMBER_FORMAT = new Intl.NumberFormat("en-US", { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function formatPhone(phone: string): string {
  return isolateLeftToRight(phone.replace(/^(\+92)(\d{3})(\d{7})$/, "$1 $2 $3"));
}

export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

// Month names and relative times come from the translations: Hermes lacks RelativeTimeFormat.
export function createFormatter(
  t: TFunction,
  direction: Direction,
  getNow: () => number,
): Formatter {
  function getDateParts(input: DateInput): { day: number; month: string; year: number } {
    const date = new Date(input);
    const month = t("format.months").split(",")[date.getMonth()] ?? "";
    return { day: date.getDate(), month, year: date.getFullYear() };
  }

  function formatTime(input: DateInput): string {
    const date = new Date(input);
    const time = `${date.getHours() % 12 || 12}:${String(date.getMinutes()).padStart(2, "0")}`;
    return t(`format.time.${getDayPeriod(date.getHours())}`, { time });
  }

  function formatDate(date: DateInput): string {
    const parts = getDateParts(date);
    const isCurrentYear = parts.year === new Date(getNow()).getFullYear();
    return t(isCurrentYear ? "format.date" : "format.dateWithYear", parts);
  }

  function formatDay(date: DateInput): string {
    if (isSameDay(date, getNow())) return t("format.today");
    if (isSameDay(date, getNow() - DAY_MS)) return t("format.yesterday");
    return formatDate(date);
  }

  function formatDuration(totalMinutes: number): string {
    const rounded = Math.round(totalMinutes);
    const hoursText = t("format.hours", { count: Math.floor(rounded / 60) });
    const minutesText = t("format.minutes", { minutes: rounded % 60 });
    if (rounded < 60) return minutesText;
    return rounded % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  function formatRelativeTime(date: DateInput): string {
    const minutes = Math.floor((getNow() - new Date(date).getTime()) / MINUTE_MS);
    const hours = Math.floor(minutes / 60);
    const days = Math.floor(hours / 24);
    if (minutes < 1) return t("format.justNow");
    if (hours < 1) return t("format.minutesAgo", { count: minutes });
    if (days < 1) return t("format.hoursAgo", { count: hours });
    return days <= MAX_RELATIVE_DAYS ? t("format.daysAgo", { count: days }) : formatDate(date);
  }

  const joinParts: Formatter["joinParts"] = (...parts) => {
    const text = parts.flatMap((part) => (part ? isolateForeignText(part, direction) : []));
    const sentence = text.join(" · ");
    // Parts that start with digits have no letter to set a right-to-left direction.
    return direction === "rtl" ? `\u200F${sentence}` : markSentenceDirection(sentence, direction);
  };

  return {
    formatRupees: (amount) => t("format.rupees", { amount: formatNumber(amount) }),
    formatDistance: (distanceKm) => t("format.kilometres", { distance: formatNumber(distanceKm) }),
    formatDuration,
    formatTime,
    formatDate,
    formatMonth: (date) => t("format.month", getDateParts(date)),
    formatDay,
    formatDateTime: (date) => joinParts(formatDay(date), formatTime(date)),
    formatRelativeTime,
    joinParts,
  };
}

// Urdu and Pashto name the part of the day where English says am or pm.
function getDayPeriod(hour: number): "beforeDawn" | "morning" | "afternoon" | "evening" | "night" {
  if (hour < 4) return "beforeDawn";
  if (hour < 12) return "morning";
  if (hour < 17) return "afternoon";
  return hour < 20 ? "evening" : "night";
}

export function isSameDay(first: DateInput, second: DateInput): boolean {
  return new Date(first).toDateString() === new Date(second).toDateString();
}
