import {
  addDays,
  combineDateTime,
  getDate,
  getDayOfMonth,
  getTime,
  getWeekday,
  type LocalDate,
  type LocalTime,
  type Weekday,
} from "../dates";
import type { ZonedTime } from "../timeZones";
import { advanceTask } from "./completion";
import { getAnchorDay, getNextDueAtFrom } from "./repeat";
import { getNextFullHour } from "./reschedule";
import type { Completion, Task } from "./task";

export interface ScheduleInput {
  date: LocalDate;
  time: LocalTime;
  allDay: boolean;
  repeat: Task["repeat"];
  interval: number;
  /** Empty stands for the weekday of `date`. */
  weekdays: readonly Weekday[];
  until?: LocalDate;
}

/** The task that the editor starts from. It is not valid until it has a title. */
export function createBlankTask(id: string, now: ZonedTime): Task {
  return {
    id,
    notificationId: id,
    title: "",
    category: "other",
    allDay: false,
    dueAt: getNextFullHour(now.local),
    repeat: "none",
    status: "open",
    createdAt: now.instant,
    updatedAt: now.instant,
  };
}

/**
 * A new date or time reopens a done task and ends a snooze. That, or a new rule, also ends a move.
 * A rule that gives a done task further occurrences reopens it at the first of them.
 */
export function applySchedule(task: Task, input: ScheduleInput): Task {
  const { time, allDay, repeat, interval, until } = input;
  const weekdays = repeat === "weekly" ? [...input.weekdays].sort() : [];
  const date = alignToWeekdays(input.date, weekdays);
  const isSameDate = date === getDate(task.dueAt);
  const anchorDay = (isSameDate ? getAnchorDay(task) : undefined) ?? getDayOfMonth(date);
  const editedTask: Task = {
    ...task,
    allDay,
    repeat,
    repeatInterval: repeat !== "none" && interval > 1 ? interval : undefined,
    repeatWeekdays: weekdays.length > 1 ? weekdays : undefined,
    repeatUntil: repeat === "none" ? undefined : until,
    anchorDay: getAnchorDay({ ...task, repeat, anchorDay }),
  };
  const continuationDate = isSameDate ? findContinuationDate(task, editedTask) : undefined;

  if (!continuationDate && isSameDate && allDay === task.allDay && (allDay || time === getTime(task.dueAt))) {
    return hasSamePattern(task, editedTask) ? editedTask : { ...editedTask, movedTo: undefined };
  }
  return {
    ...editedTask,
    dueAt: combineDateTime(continuationDate ?? date, allDay ? "00:00" : time),
    movedTo: undefined,
    snoozedUntil: undefined,
    status: "open",
    completedAt: undefined,
  };
}

/**
 * Ends `task` when its `repeatUntil` includes `latestCompletion` but not the open occurrence. The result is the
 * same as if `repeatUntil` had been set before that completion, so reopening and a later end date work as usual.
 */
export function applyEndDate(task: Task, latestCompletion: Completion): Task {
  const { repeatUntil, dueAt } = task;
  const lastDate = getDate(latestCompletion.dueAt);
  if (!repeatUntil || repeatUntil < lastDate || repeatUntil >= getDate(dueAt)) {
    return task;
  }
  const lastOccurrence = { ...task, dueAt: combineDateTime(lastDate, getTime(dueAt)), movedTo: undefined };
  return advanceTask(lastOccurrence, undefined, latestCompletion.completedAt);
}

/** Returns the date of the first occurrence that the rule of `editedTask` adds after the end of a done `task`. */
function findContinuationDate(task: Task, editedTask: Task): LocalDate | undefined {
  const isSameRule = hasSamePattern(task, editedTask) && task.repeatUntil === editedTask.repeatUntil;
  if (task.status === "open" || isSameRule) {
    return undefined;
  }
  // `dueAt` stays behind when the completion that ends a task also covers missed occurrences.
  const nextDueAt = getNextDueAtFrom(editedTask, addDays(task.repeatUntil ?? getDate(task.dueAt), 1));
  return nextDueAt && getDate(nextDueAt);
}

/** Returns the first date from `date` on that falls on one of `weekdays`, or `date` when there are none. */
function alignToWeekdays(date: LocalDate, weekdays: readonly Weekday[]): LocalDate {
  const dayCounts = weekdays.map((weekday) => (weekday - getWeekday(date) + 7) % 7);
  return dayCounts.length === 0 ? date : addDays(date, Math.min(...dayCounts));
}

function hasSamePattern(first: Task, second: Task): boolean {
  return (
    first.repeat === second.repeat &&
    first.repeatInterval === second.repeatInterval &&
    first.repeatWeekdays?.join() === second.repeatWeekdays?.join()
  );
}
