import {
  addDays,
  addMinutes,
  combineDateTime,
  getDate,
  getTime,
  type LocalDate,
  type LocalDateTime,
} from "../dates";
import type { ZonedTime } from "../timeZones";
import { advanceTask } from "./completion";
import { getNextDueAt, getNextDueAtFrom } from "./repeat";
import { getEffectiveDueAt, type Task } from "./task";

export function getNextFullHour(now: LocalDateTime): LocalDateTime {
  return addMinutes(`${now.slice(0, 13)}:00`, 60);
}

/** Returns when the open occurrence would be after a move to `date`, or undefined when it can only be skipped. */
export function getMoveTarget(task: Task, date: LocalDate, now: LocalDateTime): LocalDateTime | undefined {
  // A moved dose could land beside the next one, which may belong to another task of the same medicine.
  if (task.category === "medicine" && task.repeat !== "none") {
    return undefined;
  }
  const atSameTime = combineDateTime(date, getTime(task.dueAt));
  const target = task.allDay || atSameTime > now ? atSameTime : getNextFullHour(now);
  const nextDueAt = getNextDueAt(task);
  return nextDueAt && getDate(target) >= getDate(nextDueAt) ? undefined : target;
}

/** Moves the open occurrence alone: the later ones of a repeating task keep their dates. */
export function moveOccurrence(task: Task, date: LocalDate, now: ZonedTime): Task {
  const target = getMoveTarget(task, date, now.local);
  if (!target) {
    return task;
  }
  const change = task.repeat === "none" ? { dueAt: target } : { movedTo: target };
  return { ...task, ...change, snoozedUntil: undefined, updatedAt: now.instant };
}

/** Skipping an occurrence of an earlier day drops the other missed ones too, and keeps today's. */
export function getDueAtAfterSkip(task: Task, now: LocalDateTime): LocalDateTime | undefined {
  return getNextDueAtFrom(task, getDate(now));
}

export function skipOccurrence(task: Task, now: ZonedTime): Task {
  return advanceTask(task, getDueAtAfterSkip(task, now.local), now.instant);
}

/** Returns how the open occurrence can be put off. Only one that is due by today can move to tomorrow. */
export function getPostponeOptions(task: Task, today: LocalDate): { canMove: boolean; canSkip: boolean } {
  const tomorrow = addDays(today, 1);
  const target = getMoveTarget(task, tomorrow, combineDateTime(today, "00:00"));
  const isOpen = task.status === "open";
  return {
    canMove: isOpen && getEffectiveDueAt(task) < tomorrow && target !== undefined,
    canSkip: isOpen && task.repeat !== "none",
  };
}
