import {
  addDays,
  addMonths,
  combineDateTime,
  countDaysBetween,
  getDate,
  getDayOfMonth,
  getMonthIndex,
  getTime,
  getWeekday,
  getWeekStart,
  isStorableDate,
  MONDAY,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from "../dates";
import { getEffectiveDueAt, type Task } from "./task";

const MAX_PERIOD_DAYS = { none: 0, daily: 1, weekly: 7, monthly: 31, yearly: 366 };

export type RepeatRule = Pick<
  Task,
  "dueAt" | "allDay" | "repeat" | "repeatInterval" | "repeatWeekdays" | "repeatUntil" | "anchorDay"
>;

export interface Occurrence {
  /** Identifies the occurrence: its date and time as the rule gives them. */
  dueAt: LocalDateTime;
  /** When it is reminded: after a move, and with the reminder time of an all-day task. */
  scheduledAt: LocalDateTime;
}

/** Returns the day of the month that a monthly or yearly rule aims for, and undefined for any other rule. */
export function getAnchorDay({ repeat, anchorDay, dueAt }: RepeatRule): number | undefined {
  return repeat === "monthly" || repeat === "yearly" ? (anchorDay ?? getDayOfMonth(dueAt)) : undefined;
}

/** Returns the first occurrence of `rule` that is later than both `rule.dueAt` and `after` (all-day: on a later date). */
export function getNextDueAt(rule: RepeatRule, after = rule.dueAt): LocalDateTime | undefined {
  const isLaterThatDay = !rule.allDay && getTime(rule.dueAt) > getTime(after);
  return getNextDueAtFrom(rule, isLaterThatDay ? getDate(after) : addDays(getDate(after), 1));
}

/** Returns the first occurrence after `rule.dueAt` that falls on or after `fromDate`, in constant time. */
export function getNextDueAtFrom(rule: RepeatRule, fromDate: LocalDate): LocalDateTime | undefined {
  if (rule.repeat === "none" || !isStorableDate(fromDate)) {
    return undefined;
  }
  const startDate = getDate(rule.dueAt);
  const date = findRuleDate(rule, startDate, fromDate > startDate ? fromDate : addDays(startDate, 1));
  const isInRange = isStorableDate(date) && (!rule.repeatUntil || date <= rule.repeatUntil);
  return isInRange ? combineDateTime(date, getTime(rule.dueAt)) : undefined;
}

/** Returns the first occurrence of `task`, the open one included, whose `scheduledAt` is later than `after`. */
export function findOccurrenceAfter(
  task: Task,
  after: LocalDateTime,
  allDayTime: LocalTime,
): Occurrence | undefined {
  const getScheduledAt = (dateTime: LocalDateTime): LocalDateTime =>
    task.allDay ? combineDateTime(getDate(dateTime), allDayTime) : dateTime;

  const openScheduledAt = getScheduledAt(getEffectiveDueAt(task));
  if (openScheduledAt > after) {
    return { dueAt: task.dueAt, scheduledAt: openScheduledAt };
  }
  if (task.repeat === "none") {
    return undefined;
  }
  const isLaterThatDay = getTime(getScheduledAt(task.dueAt)) > getTime(after);
  const dueAt = getNextDueAtFrom(task, isLaterThatDay ? getDate(after) : addDays(getDate(after), 1));
  return dueAt ? { dueAt, scheduledAt: getScheduledAt(dueAt) } : undefined;
}

/** Returns the last occurrence that falls before `date`, or `rule.dueAt` when no later one does. */
export function getLastDueAtBefore(rule: RepeatRule, date: LocalDate): LocalDateTime {
  const endDate = rule.repeatUntil && rule.repeatUntil < date ? rule.repeatUntil : date;
  const periodDays = MAX_PERIOD_DAYS[rule.repeat] * (rule.repeatInterval ?? 1);
  let lastDueAt = rule.dueAt;
  let dueAt = getNextDueAtFrom(rule, addDays(endDate, -periodDays));
  while (dueAt && getDate(dueAt) < date) {
    lastDueAt = dueAt;
    dueAt = getNextDueAt(rule, dueAt);
  }
  return lastDueAt;
}

function findRuleDate(rule: RepeatRule, startDate: LocalDate, minDate: LocalDate): LocalDate {
  const interval = rule.repeatInterval ?? 1;
  if (rule.repeat === "daily") {
    return addDays(startDate, roundUp(countDaysBetween(startDate, minDate), interval));
  }
  if (rule.repeat === "weekly") {
    return findWeeklyDate(startDate, minDate, interval, rule.repeatWeekdays ?? [getWeekday(startDate)]);
  }
  const step = rule.repeat === "yearly" ? 12 * interval : interval;
  const monthCount = Math.max(step, roundUp(getMonthIndex(minDate) - getMonthIndex(startDate), step));
  const date = addMonths(startDate, monthCount, rule.anchorDay);
  return date >= minDate ? date : addMonths(startDate, monthCount + step, rule.anchorDay);
}

// Weeks start on Monday whatever the device says, so that a change of region moves no occurrence.
function findWeeklyDate(
  startDate: LocalDate,
  minDate: LocalDate,
  interval: number,
  weekdays: readonly number[],
): LocalDate {
  const dayCounts = weekdays.map((weekday) => {
    const firstDate = addDays(getWeekStart(startDate, MONDAY), weekday - MONDAY);
    const elapsedDays = countDaysBetween(firstDate, minDate);
    return roundUp(elapsedDays, 7 * interval) - elapsedDays;
  });
  return addDays(minDate, Math.min(...dayCounts));
}

function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}
