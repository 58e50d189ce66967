import type { LocalDateTime } from "../dates";
import { compareText } from "../text";
import type { ZonedTime } from "../timeZones";
import { findCurrentDose } from "./doses";
import type { TaskGroups } from "./grouping";
import { getEffectiveDueAt, type Completion, type Task } from "./task";

// The card is not virtualised.
const MAX_ENTRIES_PER_KIND = 12;

export interface TodayEntry {
  task: Task;
  /** The occurrence that the row shows. */
  dueAt: LocalDateTime;
  /** A medicine that has been taken, and has no dose open today. Its row has no Done button. */
  isTaken: boolean;
}

/** Overdue tasks, then the rest of the day in order of time, in which a taken dose keeps its position. */
export function listTodayEntries(
  tasks: readonly Task[],
  groups: TaskGroups,
  latestCompletionByTaskId: ReadonlyMap<string, Completion>,
  dayStart: ZonedTime,
): { entries: TodayEntry[]; omittedCount: number } {
  const createOpenEntry = (task: Task): TodayEntry => ({
    task,
    dueAt: getEffectiveDueAt(task),
    isTaken: false,
  });
  const overdue = groups.overdue.slice(-MAX_ENTRIES_PER_KIND).map(createOpenEntry);
  const today = groups.today.slice(0, MAX_ENTRIES_PER_KIND).map(createOpenEntry);

  const taken: TodayEntry[] = [];
  for (const task of tasks) {
    const dose = findCurrentDose(task, latestCompletionByTaskId.get(task.id), dayStart);
    const isListed = dose && taken.length < MAX_ENTRIES_PER_KIND;
    if (isListed && !groups.today.includes(task) && !groups.overdue.includes(task)) {
      taken.push({ task, dueAt: dose.dueAt, isTaken: true });
    }
  }
  return {
    entries: [
      ...overdue,
      ...[...taken, ...today].sort((first, second) => compareText(first.dueAt, second.dueAt)),
    ],
    omittedCount: groups.overdue.length + groups.today.length - overdue.length - today.length,
  };
}
