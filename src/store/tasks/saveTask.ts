import { combineDateTime, getDate, getTime, type LocalTime } from "../../domain/dates";
import type { Task } from "../../domain/tasks/task";
import { readClock } from "../core/deviceState";
import { commitAction } from "../core/thunks";
import type { AppThunk } from "../storeTypes";
import { putTasks } from "./actions";

/** Stores `task`, and in the same commit a copy for each of `extraTimes`. No time is stored twice. */
export function saveTask(task: Task, extraTimes: readonly LocalTime[] = []): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { services }) => {
    const savedTask = { ...task, updatedAt: readClock(services.clock).instant };
    const copies = [...new Set(extraTimes)]
      .filter((time) => time !== getTime(task.dueAt))
      .map((time) => {
        const id = services.generateId();
        return { ...savedTask, id, notificationId: id, dueAt: combineDateTime(getDate(task.dueAt), time) };
      });
    return dispatch(commitAction(putTasks([savedTask, ...copies])));
  };
}
