import { findRecord, putRecords, removeRecords, type AppData } from "../appData";
import { combineDateTime, getDate, getTime, type Instant, type LocalDateTime } from "../dates";
import type { ZonedTime } from "../timeZones";
import { isEarlierAllDayDose } from "./doses";
import { getAnchorDay, getNextDueAt, getNextDueAtFrom } from "./repeat";
import type { Task } from "./task";

export interface OccurrenceReference {
  taskId: string;
  /** The occurrence as the repeat rule gives it, never `movedTo`. */
  dueAt: LocalDateTime;
}

export interface CompletionRequest extends OccurrenceReference {
  completionId: string;
  now: ZonedTime;
}

/** Returns the task, unless it is deleted, or the occurrence has already been completed or skipped. */
export function findTaskWithOpenOccurrence(
  data: AppData,
  { taskId, dueAt }: OccurrenceReference,
): Task | undefined {
  const task = findRecord(data, "tasks", taskId);
  return task?.status === "open" && dueAt >= task.dueAt ? task : undefined;
}

/** Returns the occurrence that is open once `dueAt` is completed at `now`, or undefined when the task ends. */
export function getDueAtAfterCompletion(
  task: Task,
  dueAt: LocalDateTime,
  now: LocalDateTime,
): LocalDateTime | undefined {
  return isEarlierAllDayDose(task, dueAt, getDate(now))
    ? getNextDueAtFrom(task, getDate(now))
    : getNextDueAt(task, dueAt > now ? dueAt : now);
}

/** Opens the occurrence `nextDueAt`, or ends the task when it is undefined. */
export function advanceTask(task: Task, nextDueAt: LocalDateTime | undefined, updatedAt: Instant): Task {
  // A restored task may lack `anchorDay`, and would then stay on the last day of a short month.
  const anchorDay = getAnchorDay(task);
  return nextDueAt
    ? { ...task, dueAt: nextDueAt, anchorDay, movedTo: undefined, snoozedUntil: undefined, updatedAt }
    : { ...task, status: "done", completedAt: updatedAt, snoozedUntil: undefined, updatedAt };
}

export function applyCompletion(data: AppData, request: CompletionRequest): AppData {
  const task = findTaskWithOpenOccurrence(data, request);
  if (!task) {
    return data;
  }
  const { taskId, dueAt, completionId, now } = request;
  const advancedTask = advanceTask(task, getDueAtAfterCompletion(task, dueAt, now.local), now.instant);
  const completions =
    task.repeat === "none" ? [] : [{ id: completionId, taskId, dueAt, completedAt: now.instant }];
  return putRecords(putRecords(data, "tasks", [advancedTask]), "completions", completions);
}

export interface ReopenRequest {
  taskId: string;
  /** The completion to take back. Without it, the task itself must be done. */
  completionId?: string;
  updatedAt: Instant;
}

/** Reopens a done task, or the occurrence of a task's latest completion. Any other request changes nothing. */
export function applyReopen(data: AppData, { taskId, completionId, updatedAt }: ReopenRequest): AppData {
  const task = findRecord(data, "tasks", taskId);
  if (!task) {
    return data;
  }
  const openTask: Task = { ...task, status: "open", completedAt: undefined, updatedAt };
  if (completionId === undefined) {
    return task.status === "done" ? putRecords(data, "tasks", [openTask]) : data;
  }
  const latestCompletion = data.completions.find((completion) => completion.taskId === taskId);
  if (latestCompletion?.id !== completionId) {
    return data;
  }
  // The time of day may have been edited since the completion.
  const dueAt = combineDateTime(getDate(latestCompletion.dueAt), getTime(task.dueAt));
  return putRecords(removeRecords(data, "completions", [completionId]), "tasks", [
    advanceTask(openTask, dueAt, updatedAt),
  ]);
}
