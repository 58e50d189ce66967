import { createAction, type Action } from "@reduxjs/toolkit";

import type { OccurrenceReference } from "../../domain/tasks/completion";
import type { ZonedTime } from "../../domain/timeZones";
import type { NotificationData } from "../../reminders/notificationData";
import type { SchedulerStatus } from "../../reminders/ReminderScheduler";
import type { NotificationAction } from "../../services/notifier";
import { setReplacedData } from "../core/actions";

/** A press of Done or Snooze on a notification. */
export interface TaskResponse {
  notificationId: string;
  action: NotificationAction;
  occurrence: OccurrenceReference;
  pressedAt: ZonedTime;
}

export interface ReminderState {
  /** Undefined until the first plan has been applied. */
  scheduler?: SchedulerStatus;
  /** The explanation that precedes the system's permission request. It opens at most once per process. */
  permissionDialog: "notShown" | "open" | "closed";
  /** Responses that wait for the data to load, or for another attempt after a failed write. */
  queuedResponses: readonly TaskResponse[];
  /** The record of a tapped notification, until its editor opens. */
  recordToOpen?: NotificationData;
}

export const setSchedulerStatus = createAction<SchedulerStatus>("reminders/setSchedulerStatus");
export const closePermissionDialog = createAction("reminders/closePermissionDialog");
export const queueResponse = createAction<TaskResponse>("reminders/queueResponse");
export const requeueResponse = createAction<TaskResponse>("reminders/requeueResponse");
export const clearResponses = createAction("reminders/clearResponses");
export const setRecordToOpen = createAction<NotificationData | undefined>("reminders/setRecordToOpen");

const INITIAL_STATE: ReminderState = { permissionDialog: "notShown", queuedResponses: [] };

export function reduceReminders(state: ReminderState = INITIAL_STATE, action: Action): ReminderState {
  if (setSchedulerStatus.match(action)) {
    const permissionDialog = shouldAskPermission(state, action.payload) ? "open" : state.permissionDialog;
    return { ...state, scheduler: action.payload, permissionDialog };
  }
  if (setReplacedData.match(action)) {
    // A restore starts from an empty plan.
    return { ...state, scheduler: { permission: state.scheduler?.permission, hasFailed: false } };
  }
  if (closePermissionDialog.match(action)) {
    return { ...state, permissionDialog: "closed" };
  }
  if (queueResponse.match(action) || requeueResponse.match(action)) {
    return { ...state, queuedResponses: [...state.queuedResponses, action.payload] };
  }
  if (clearResponses.match(action)) {
    return { ...state, queuedResponses: [] };
  }
  if (setRecordToOpen.match(action)) {
    return { ...state, recordToOpen: action.payload };
  }
  return state;
}

/** True when a save or a restore has made the plan non-empty. At a cold start the banner asks instead. */
function shouldAskPermission(
  { scheduler, permissionDialog }: ReminderState,
  status: SchedulerStatus,
): boolean {
  const wasPlanEmpty = scheduler !== undefined && scheduler.nextFireAt === undefined;
  return (
    permissionDialog === "notShown" &&
    status.permission === "undetermined" &&
    wasPlanEmpty &&
    status.nextFireAt !== undefined
  );
}
