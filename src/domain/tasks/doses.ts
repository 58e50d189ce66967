import { combineDateTime, getDate, type LocalTime, type Instant, type LocalDateTime } from "../dates";
import { getLastDueAtBefore, getNextDueAtFrom } from "./repeat";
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
