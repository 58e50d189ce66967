import { weakMapMemoize } from "@reduxjs/toolkit";

import { addMinutes, MINUTE_MS, type LocalDate, type LocalDateTime, type LocalTime } from "../domain/dates";
import { toTimestamp, type ZonedTime } from "../domain/timeZones";

export type TaskReminderKind = "due" | "early" | "again" | "snooze";
export type ExpiryReminderKind = "beforeExpiry" | "onExpiry";

/** One time at which a record reminds. */
export interface Reminder<Kind = TaskReminderKind | ExpiryReminderKind> {
  kind: Kind;
  /** The wall clock at which it fires. Reminders are compared by it, which needs no time-zone conversion. */
  localTime: LocalDateTime;
  /** What it reminds of: the time of a task's occurrence, or an expiry date. */
  deadline: LocalDateTime | LocalDate;
  /** Returns epoch milliseconds. It may convert time zones, which is too slow to do for every record. */
  getFireAt: () => number;
}

export interface ReminderContext {
  now: ZonedTime;
  defaultReminderTime: LocalTime;
  /** Between these two, a daylight-saving change can put a wall-clock time on the other side of `now`. */
  ambiguityStart: LocalDateTime;
  ambiguityEnd: LocalDateTime;
}

export const DAY_MINUTES = 1440;
/** Successive plans convert and format almost the same times, and `Intl` is slow on Android. */
export const PLAN_CACHE_SIZE = 500;
const MAX_CLOCK_SHIFT_MINUTES = 120;

const toCachedTimestamp = weakMapMemoize(toTimestamp, { maxSize: PLAN_CACHE_SIZE });

export function createReminderContext(now: ZonedTime, defaultReminderTime: LocalTime): ReminderContext {
  return {
    now,
    defaultReminderTime,
    ambiguityStart: addMinutes(now.local, -MAX_CLOCK_SHIFT_MINUTES),
    ambiguityEnd: addMinutes(now.local, MAX_CLOCK_SHIFT_MINUTES),
  };
}

/** Returns the timing of a reminder that fires `elapsedMinutes` of real time after the wall clock shows `dateTime`. */
export function createTiming(
  dateTime: LocalDateTime,
  { now }: ReminderContext,
  elapsedMinutes = 0,
): Pick<Reminder, "localTime" | "getFireAt"> {
  return {
    localTime: elapsedMinutes === 0 ? dateTime : addMinutes(dateTime, elapsedMinutes),
    getFireAt: () => toCachedTimestamp(dateTime, now.timeZone) + elapsedMinutes * MINUTE_MS,
  };
}

export function isUpcoming(reminder: Reminder, context: ReminderContext): boolean {
  if (reminder.localTime < context.ambiguityStart) {
    return false;
  }
  return reminder.localTime > context.ambiguityEnd || reminder.getFireAt() > Date.parse(context.now.instant);
}
