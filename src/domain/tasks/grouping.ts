import { addDays, getDate, getWeekStart, type LocalDateTime, type Weekday } from "../dates";
import { getEffectiveDueAt, type Task } from "./task";

export const TASK_GROUPS = ["overdue", "today", "tomorrow", "thisWeek", "later"] as const;

export type TaskGroups = Record<(typeof TASK_GROUPS)[number], Task[]>;

export function isOverdue(task: Task, now: LocalDateTime): boolean {
  // A date sorts before every time on that date, so an all-day task is due until the day ends.
  return task.status === "open" && getEffectiveDueAt(task) < (task.allDay ? getDate(now) : now);
}

/** Splits the open tasks in one pass, and keeps their order. */
export function groupOpenTasks(
  tasks: readonly Task[],
  now: LocalDateTime,
  firstWeekday: Weekday,
): TaskGroups {
  const today = getDate(now);
  const tomorrow = addDays(today, 1);
  const dayAfterTomorrow = addDays(today, 2);
  const nextWeekStart = addDays(getWeekStart(today, firstWeekday), 7);
  const groups: TaskGroups = { overdue: [], today: [], tomorrow: [], thisWeek: [], later: [] };

  for (const task of tasks) {
    const dueAt = getEffectiveDueAt(task);
    if (task.status === "done") {
      continue;
    } else if (isOverdue(task, now)) {
      groups.overdue.push(task);
    } else if (dueAt < tomorrow) {
      groups.today.push(task);
    } else if (dueAt < dayAfterTomorrow) {
      groups.tomorrow.push(task);
    } else if (dueAt < nextWeekStart) {
      groups.thisWeek.push(task);
    } else {
      groups.later.push(task);
    }
  }
  return groups;
}

const MAX_NEXT_TASKS = 5;
const MIN_OVERDUE_SLOTS = 2;

/** The tasks of the Home card: the most recently missed ones lead, without crowding out those to come. */
export function getNextTasks({ overdue, today, tomorrow, thisWeek, later }: TaskGroups): Task[] {
  const upcoming = [today, tomorrow, thisWeek, later].flatMap((group) => group.slice(0, MAX_NEXT_TASKS));
  const overdueSlotCount = Math.max(MIN_OVERDUE_SLOTS, MAX_NEXT_TASKS - upcoming.length);
  return [...overdue.slice(-overdueSlotCount), ...upcoming].slice(0, MAX_NEXT_TASKS);
}
