import { createAction, type Action } from "@reduxjs/toolkit";

import type { DoseResolution } from "../../domain/tasks/doses";
import type { Task } from "../../domain/tasks/task";
import type { ZonedTime } from "../../domain/timeZones";
import { setReplacedData } from "../core/actions";
import { recordCompletion } from "./actions";

/** It is in the store because Done on a notification raises it too, on any screen. */
export type DoseQuestion = Exclude<DoseResolution, { kind: "certain" }> & { task: Task; askedAt: ZonedTime };

export const askDoseQuestion = createAction<DoseQuestion>("doseQuestion/ask");
export const dismissDoseQuestion = createAction("doseQuestion/dismiss");

export function reduceDoseQuestion(state: DoseQuestion | null = null, action: Action): DoseQuestion | null {
  if (askDoseQuestion.match(action)) {
    return action.payload;
  }
  const isAnswered = recordCompletion.match(action) && action.payload.taskId === state?.task.id;
  return isAnswered || dismissDoseQuestion.match(action) || setReplacedData.match(action) ? null : state;
}
