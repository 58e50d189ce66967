import { getTime, type LocalTime } from "../../domain/dates";
import { createExtraDoseTask } from "../../domain/tasks/doses";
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
      .map((time) => createExtraDoseTask(savedTask, services.generateId(), time, now.local));
    return dispatch(commitAction(putTasks([savedTask, ...copies])));
  };
}
