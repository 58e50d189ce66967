import { addDays, getDate, getTime } from "../../domain/dates";
import { findTaskWithOpenOccurrence, type OccurrenceReference } from "../../domain/tasks/completion";
import { getDueAtAfterSkip } from "../../domain/tasks/reschedule";
import { getSnoozeEnd, type Task } from "../../domain/tasks/task";
import { localizeInstant, type ZonedTime } from "../../domain/timeZones";
import { readClock } from "../core/deviceState";
import { selectI18n } from "../core/selectors";
import { commitWithUndo } from "../core/thunks";
import type { AppThunk } from "../storeTypes";
import { recordMove, recordSkip, recordSnooze } from "./actions";
import { selectTasks } from "./selectors";

/** Does nothing when the occurrence is no longer open. Resolves to whether the snooze was stored. */
export function snoozeTask(
  occurrence: OccurrenceReference,
  pressedAt?: ZonedTime,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const task = findTaskWithOpenOccurrence(getState().data, occurrence);
    if (!task) {
      return false;
    }
    const { t, formatTime } = selectI18n(getState());
    const now = pressedAt ?? readClock(services.clock);
    const snoozedUntil = getSnoozeEnd(now.instant);
    const time = formatTime(getTime(localizeInstant(snoozedUntil, now.timeZone)));
    const message = t("tasks.notices.snoozed", { title: task.title, time });
    const action = recordSnooze({ ...occurrence, snoozedUntil, updatedAt: now.instant });
    return dispatch(commitWithUndo(action, { message }));
  };
}

/** Skips the occurrence that each of `tasks` shows, unless it has been completed or skipped since. */
export function skipTasks(tasks: readonly Task[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const dueAtById = new Map(tasks.map((task) => [task.id, task.dueAt]));
    const openTasks = selectTasks(getState()).filter((task) => dueAtById.get(task.id) === task.dueAt);
    const [firstTask] = openTasks;
    if (!firstTask) {
      return false;
    }
    const { t, formatNearDate } = selectI18n(getState());
    const now = readClock(services.clock);
    const nextDueAt = openTasks.length === 1 ? getDueAtAfterSkip(firstTask, now.local) : undefined;
    const message = nextDueAt
      ? t("tasks.notices.skippedWithNext", {
          title: firstTask.title,
          date: formatNearDate(getDate(nextDueAt), getDate(now.local)),
        })
      : t("tasks.notices.skipped", { count: openTasks.length });
    return dispatch(commitWithUndo(recordSkip({ taskIds: openTasks.map(({ id }) => id), now }), { message }));
  };
}

/** Pass only tasks for which `getMoveTarget` has a result. */
export function moveTasksToToday(tasks: readonly Task[]): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services }) => {
    const { t } = selectI18n(getState());
    const now = readClock(services.clock);
    const [firstTask] = tasks;
    const message =
      firstTask && tasks.length === 1
        ? t("tasks.notices.movedOne.today", { title: firstTask.title })
        : t("tasks.notices.movedToToday", { count: tasks.length });
    const action = recordMove({ taskIds: tasks.map(({ id }) => id), date: getDate(now.local), now });
    return dispatch(commitWithUndo(action, { message }));
  };
}

export function moveTaskToTomorrow(task: Task): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services }) => {
    const now = readClock(services.clock);
    const message = selectI18n(getState()).t("tasks.notices.movedOne.tomorrow", { title: task.title });
    const action = recordMove({ taskIds: [task.id], date: addDays(getDate(now.local), 1), now });
    return dispatch(commitWithUndo(action, { message }));
  };
}
