import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { findRecord } from "../../domain/appData";
import { combineDateTime } from "../../domain/dates";
import { findCurrentDose, type Dose } from "../../domain/tasks/doses";
import { getNextTasks, groupOpenTasks } from "../../domain/tasks/grouping";
import { indexLatestCompletions, listCompletedEntries } from "../../domain/tasks/history";
import type { Completion, Task } from "../../domain/tasks/task";
import { listTodayEntries } from "../../domain/tasks/todayEntries";
import { toTimestamp, toZonedTime } from "../../domain/timeZones";
import { selectNow, selectTimeZone, selectToday } from "../core/selectors";
import type { RootState } from "../rootReducer";

export const selectTasks = (state: RootState): readonly Task[] => state.data.tasks;
export const selectTask = (state: RootState, taskId: string): Task | undefined =>
  findRecord(state.data, "tasks", taskId);
export const selectHasTasks = (state: RootState): boolean => state.data.tasks.length > 0;
export const selectCompletions = (state: RootState): readonly Completion[] => state.data.completions;

export const selectTaskGroups = createSelector(
  [
    selectTasks,
    (state: RootState) => selectNow(state).local,
    (state: RootState) => state.device.locale.firstWeekday,
  ],
  groupOpenTasks,
  // The default cache would keep one result for every minute that passes.
  { memoize: lruMemoize },
);

export const selectNextTasks = createSelector([selectTaskGroups], getNextTasks);
export const selectCompletedEntries = createSelector([selectTasks, selectCompletions], listCompletedEntries);
export const selectLatestCompletions = createSelector([selectCompletions], indexLatestCompletions);

export const selectLatestCompletion = (state: RootState, taskId: string): Completion | undefined =>
  selectLatestCompletions(state).get(taskId);

const selectDayStart = createSelector([selectToday, selectTimeZone], (today, timeZone) =>
  toZonedTime(toTimestamp(combineDateTime(today, "00:00"), timeZone), timeZone),
);

/** The result may be a new object on each call: compare it with `shallowEqual`. */
export function selectCurrentDose(state: RootState, task: Task): Dose | undefined {
  return findCurrentDose(task, selectLatestCompletion(state, task.id), selectDayStart(state));
}

export const selectTodayEntries = createSelector(
  [selectTasks, selectTaskGroups, selectLatestCompletions, selectDayStart],
  listTodayEntries,
);
