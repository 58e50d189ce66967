import { z } from "zod";

/** A calendar date, `YYYY-MM-DD`. Like the two types below, it sorts as text and has no time zone. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** A wall-clock date and time, `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;
/** A calendar month, `YYYY-MM`. */
export type YearMonth = string;
/** An absolute time in the form of `Date.prototype.toISOString`. */
export type Instant = string;
/** An ISO 8601 weekday: 1 is Monday and 7 is Sunday. */
export type Weekday = number;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const MONDAY: Weekday = 1;
/** Sorts after every date. */
export const NEVER = "never";

export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });
export const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);
export const instantSchema = z.iso.datetime({ precision: 3 });

export function getDate(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTime(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11);
}

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function getYear(date: LocalDate | YearMonth): number {
  return Number(date.slice(0, 4));
}

/** Consecutive months have consecutive indexes. */
export function getMonthIndex(date: LocalDate | YearMonth): number {
  return getYear(date) * 12 + Number(date.slice(5, 7));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

export function combineDateTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

/** Reads a wall-clock value as UTC, so that arithmetic on it never meets a daylight-saving change. */
export function toUtcTimestamp(value: LocalDate | LocalDateTime): number {
  return Date.parse(value.length === 10 ? value : `${value}:00Z`);
}

export function fromUtcTimestamp(timestamp: number): LocalDateTime {
  return new Date(timestamp).toISOString().slice(0, 16);
}

export function addMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  return fromUtcTimestamp(toUtcTimestamp(dateTime) + minuteCount * MINUTE_MS);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getDate(fromUtcTimestamp(toUtcTimestamp(date) + dayCount * DAY_MS));
}

/** Returns `anchorDay` of the month `monthCount` months after `date`, or that month's last day if it is shorter. */
export function addMonths(date: LocalDate, monthCount: number, anchorDay = getDayOfMonth(date)): LocalDate {
  const month = shiftMonth(getYearMonth(date), monthCount);
  return getDateInMonth(month, Math.min(anchorDay, getMonthLength(month)));
}

export function shiftMonth(month: YearMonth, monthCount: number): YearMonth {
  const firstDay = new Date(toUtcTimestamp(getDateInMonth(month, 1)));
  return getYearMonth(fromUtcTimestamp(firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount)));
}

export function getDateInMonth(month: YearMonth, dayOfMonth: number): LocalDate {
  return `${month}-${String(dayOfMonth).padStart(2, "0")}`;
}

export function getMonthLength(month: YearMonth): number {
  const date = new Date(toUtcTimestamp(getDateInMonth(month, 1)));
  // Day 0 of the next month is the last day of this one.
  date.setUTCMonth(date.getUTCMonth() + 1, 0);
  return date.getUTCDate();
}

/** A year above 9999 is written with a sign, which also makes it sort before every other date. */
export function isStorableDate(date: LocalDate): boolean {
  return !date.startsWith("+");
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (toUtcTimestamp(endDate) - toUtcTimestamp(startDate)) / DAY_MS;
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(toUtcTimestamp(date)).getUTCDay() || 7;
}

export function getWeekStart(date: LocalDate, firstWeekday: Weekday): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}
