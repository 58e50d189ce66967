import { addDays, getDate, getWeekStart, type LocalDate, type LocalDateTime, type Weekday } from "../dates";
import { findPartitionIndex } from "../sortedArrays";
import { getEffectiveDueAt, type Task } from "./task";

export const TASK_GROUPS = ["overdue", "today", "tomorrow", "thisWeek", "later"] as const;

export type TaskGroups = Record<(typeof TASK_GROUPS)[number], Task[]>;

export function isOverdue(task: Task, now: LocalDateTime): boolean {
  // A date sorts before every time on that date, so an all-day task is due until the day ends.
  return task.status === "open" && getEffectiveDueAt(task) < (task.allDay ? getDate(now) : now);
}

/** Splits the open tasks, and keeps their order. `tasks` must be sorted by due time, as they are stored. */
export function groupOpenTasks(
  tasks: readonly Task[],
  now: LocalDateTime,
  firstWeekday: Weekday,
): TaskGroups {
  const openTasks = tasks.filter((task) => task.status === "open");
  const findStartIndex = (date: LocalDate): number =>
    findPartitionIndex(openTasks, (task) => getEffectiveDueAt(task) < date);

  const today = getDate(now);
  const todayIndex = findStartIndex(today);
  const tomorrowIndex = findStartIndex(addDays(today, 1));
  const thisWeekIndex = findStartIndex(addDays(today, 2));
  const laterIndex = Math.max(thisWeekIndex, findStartIndex(addDays(getWeekStart(today, firstWeekday), 7)));
  const dueToday = openTasks.slice(todayIndex, tomorrowIndex);

  return {
    overdue: openTasks.slice(0, todayIndex).concat(dueToday.filter((task) => isOverdue(task, now))),
    today: dueToday.filter((task) => !isOverdue(task, now)),
    tomorrow: openTasks.slice(tomorrowIndex, thisWeekIndex),
    thisWeek: openTasks.slice(thisWeekIndex, laterIndex),
    later: openTasks.slice(laterIndex),
  };
}

const MAX_NEXT_TASKS = 5;
const MIN_OVERDUE_SLOTS = 2;

/** The tasks of the Home card: the latest overdue ones first, with slots left for the upcoming ones. */
export function getNextTasks({ overdue, today, tomorrow, thisWeek, later }: TaskGroups): Task[] {
  const upcoming = [today, tomorrow, thisWeek, later].flatMap((group) => group.slice(0, MAX_NEXT_TASKS));
  const overdueSlotCount = Math.max(MIN_OVERDUE_SLOTS, MAX_NEXT_TASKS - upcoming.length);
  return [...overdue.slice(-overdueSlotCount), ...upcoming].slice(0, MAX_NEXT_TASKS);
}
