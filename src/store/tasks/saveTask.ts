import { combineDateTime, getDate, getTime, type LocalTime } from "../../domain/dates";
import { getNextDueAt } from "../../domain/tasks/repeat";
import type { Task } from "../../domain/tasks/task";
import { readClock } from "../core/deviceState";
import { commitAction } from "../core/thunks";
import type { AppThunk } from "../storeTypes";
import { putTasks } from "./actions";

/** Stores `task`, and in the same commit a copy for each of `extraTimes`. No time is stored twice. */
export function saveTask(task: Task, extraTimes: readonly LocalTime[] = []): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { services }) => {
    const now = readClock(services.clock);
    const savedTask = { ...task, updatedAt: now.instant };
    const copies = [...new Set(extraTimes)]
      .filter((time) => time !== getTime(task.dueAt))
      .map((time) => {
        const id = services.generateId();
        const copy = {
          ...savedTask,
          id,
          notificationId: id,
          dueAt: combineDateTime(getDate(task.dueAt), time),
        };
        // A dose from before the task existed may have been taken, so it must not show as overdue.
        const upcomingDueAt = copy.dueAt < now.local ? getNextDueAt(copy, now.local) : undefined;
        return { ...copy, dueAt: upcomingDueAt ?? copy.dueAt };
      });
    return dispatch(commitAction(putTasks([savedTask, ...copies])));
  };
}
