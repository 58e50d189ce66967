import {
  combineDateTime,
  getDate,
  type Instant,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from "../dates";
import { getLastDueAtBefore, getNextDueAt, getNextDueAtFrom } from "./repeat";
import { getEffectiveDueAt, type Completion, type Task } from "./task";

/** Which dose a press of Done stands for. The user must confirm every kind but "certain". */
export type DoseResolution =
  | { kind: "certain"; dueAt: LocalDateTime }
  | { kind: "laterDay"; dueAt: LocalDateTime }
  | { kind: "earlierOrToday"; earlierDueAt: LocalDateTime; todayDueAt: LocalDateTime };

/** `dueAt` is the occurrence that the pressed row or notification names. An all-day dose is due from `allDayTime`. */
export function resolveDose(
  task: Task,
  dueAt: LocalDateTime,
  now: LocalDateTime,
  allDayTime: LocalTime,
): DoseResolution {
  const today = getDate(now);
  const date = getDate(dueAt === task.dueAt ? getEffectiveDueAt(task) : dueAt);
  if (date >= today) {
    return { kind: date > today ? "laterDay" : "certain", dueAt };
  }
  const earlierDueAt = getLastDueAtBefore(task, today);
  const nextDueAt = getNextDueAtFrom(task, today);
  if (!nextDueAt || getDate(nextDueAt) > today) {
    return { kind: "certain", dueAt: earlierDueAt };
  }
  // Completing advances past a dose that is already due, so that dose is the one to record.
  return (task.allDay ? combineDateTime(today, allDayTime) : nextDueAt) <= now
    ? { kind: "certain", dueAt: nextDueAt }
    : { kind: "earlierOrToday", earlierDueAt, todayDueAt: nextDueAt };
}

/** Taking such a dose leaves today's open, as it does for a timed dose that is not yet due. */
export function isEarlierAllDayDose(task: Task, dueAt: LocalDateTime, today: LocalDate): boolean {
  return task.category === "medicine" && task.allDay && getDate(dueAt) < today;
}

/** Returns a copy of the new `task` that is due at `time`, for a medicine with several doses a day. */
export function createExtraDoseTask(task: Task, id: string, time: LocalTime, now: LocalDateTime): Task {
  const copy = { ...task, id, notificationId: id, dueAt: combineDateTime(getDate(task.dueAt), time) };
  // A dose from before the task existed may have been taken, so it must not show as overdue.
  const upcomingDueAt = copy.dueAt < now ? getNextDueAt(copy, now) : undefined;
  return { ...copy, dueAt: upcomingDueAt ?? copy.dueAt };
}

export type Dose = Pick<Completion, "dueAt" | "completedAt">;

/**
 * Returns the latest dose of a medicine while it matters today: it was taken today, or ahead for today or a
 * later day. `dayStart` is the start of today, on the wall clock and as an instant.
 */
export function findCurrentDose(
  task: Task,
  latestCompletion: Completion | undefined,
  dayStart: { local: LocalDateTime; instant: Instant },
): Dose | undefined {
  if (task.category !== "medicine") {
    return undefined;
  }
  const { repeat, dueAt, completedAt } = task;
  const dose = repeat === "none" && completedAt ? { dueAt, completedAt } : latestCompletion;
  return dose && (dose.completedAt >= dayStart.instant || dose.dueAt >= dayStart.local) ? dose : undefined;
}
