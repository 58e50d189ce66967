import { createAction, type Action } from "@reduxjs/toolkit";

import type { DoseResolution } from "../../domain/tasks/doses";
import type { Task } from "../../domain/tasks/task";
import type { ZonedTime } from "../../domain/timeZones";
import { setReplacedData } from "../core/actions";
import { recordCompletion } from "./actions";

/** It is in the store because Done on a notification raises it too, on any screen. */
export type DoseQuestion = Exclude<DoseResolution, { kind: "certain" }> & { task: Task; askedAt: ZonedTime };

export const askDoseQuestion = createAction<DoseQuestion>("doseQuestion/ask");
export const dismissDoseQuestion = createAction<{ taskId: string }>("doseQuestion/dismiss");

/** A queue with at most one question per task, because Done can be pressed on several notifications in a row. */
export function reduceDoseQuestions(
  state: readonly DoseQuestion[] = [],
  action: Action,
): readonly DoseQuestion[] {
  const omitQuestion = (taskId: string): DoseQuestion[] => state.filter(({ task }) => task.id !== taskId);
  if (askDoseQuestion.match(action)) {
    return [...omitQuestion(action.payload.task.id), action.payload];
  }
  if (recordCompletion.match(action) || dismissDoseQuestion.match(action)) {
    return omitQuestion(action.payload.taskId);
  }
  return setReplacedData.match(action) ? [] : state;
}
