import type { Action } from "@reduxjs/toolkit";

import { putRecords, type AppData } from "../../domain/appData";
import { applyCompletion, applyReopen, findTaskWithOpenOccurrence } from "../../domain/tasks/completion";
import { moveOccurrence, skipOccurrence } from "../../domain/tasks/reschedule";
import type { Task } from "../../domain/tasks/task";
import { putTasks, recordCompletion, recordMove, recordReopen, recordSkip, recordSnooze } from "./actions";

export function reduceTasks(data: AppData, action: Action): AppData {
  if (putTasks.match(action)) {
    return putRecords(data, "tasks", action.payload);
  }
  if (recordCompletion.match(action)) {
    return applyCompletion(data, action.payload);
  }
  if (recordReopen.match(action)) {
    return applyReopen(data, action.payload);
  }
  if (recordSnooze.match(action)) {
    const { snoozedUntil, updatedAt } = action.payload;
    const task = findTaskWithOpenOccurrence(data, action.payload);
    return task ? putRecords(data, "tasks", [{ ...task, snoozedUntil, updatedAt }]) : data;
  }
  if (recordSkip.match(action)) {
    const { taskIds, now } = action.payload;
    return updateOpenTasks(data, taskIds, (task) => skipOccurrence(task, now));
  }
  if (recordMove.match(action)) {
    const { taskIds, date, now } = action.payload;
    return updateOpenTasks(data, taskIds, (task) => moveOccurrence(task, date, now));
  }
  return data;
}

function updateOpenTasks(data: AppData, taskIds: readonly string[], update: (task: Task) => Task): AppData {
  const idSet = new Set(taskIds);
  const tasks = data.tasks.filter((task) => task.status === "open" && idSet.has(task.id));
  return putRecords(data, "tasks", tasks.map(update));
}
