import { parseNotificationData } from "../../reminders/notificationData";
import { isSnoozedSince, parseNotificationId } from "../../reminders/notificationIds";
import { readClock } from "../core/deviceState";
import type { RootState } from "../rootReducer";
import type { AppThunk } from "../storeTypes";
import { completeTask } from "../tasks/completionThunks";
import { snoozeTask } from "../tasks/rescheduleThunks";
import { selectTask } from "../tasks/selectors";
import {
  clearResponses,
  queueResponse,
  requeueResponse,
  setRecordToOpen,
  type TaskResponse,
} from "./reminderState";

/** Returns the unsubscribe function. */
export function watchNotificationResponses(): AppThunk<() => void> {
  return (dispatch, _getState, { services: { notifier, clock } }) =>
    notifier.subscribeToResponses(({ id, action, data }) => {
      const target = parseNotificationData(data);
      if (action === "open") {
        dispatch(setRecordToOpen(target));
      } else if (target?.collection === "tasks") {
        const occurrence = { taskId: target.recordId, dueAt: target.dueAt };
        dispatch(queueResponse({ notificationId: id, action, occurrence, pressedAt: readClock(clock) }));
      }
    });
}

export function handleQueuedResponses(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const { queuedResponses } = getState().reminders;
    dispatch(clearResponses());
    return Promise.all(queuedResponses.map((response) => dispatch(handleResponse(response))));
  };
}

/** A repeated response changes nothing: its occurrence is no longer open, or is snoozed already. */
function handleResponse(response: TaskResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState, { writer, services }) => {
    const { notificationId, action, occurrence, pressedAt } = response;
    if (action === "done") {
      void dispatch(completeTask(occurrence, pressedAt));
    } else if (!isRepeatedSnooze(getState(), response)) {
      void dispatch(snoozeTask(occurrence, pressedAt));
    }
    // The thunks resolve to false both when they ignore a response and when its write fails.
    if (await writer.commit()) {
      await services.notifier.dismiss(notificationId);
    } else {
      dispatch(requeueResponse(response));
    }
  };
}

function isRepeatedSnooze(state: RootState, { notificationId, occurrence }: TaskResponse): boolean {
  const task = selectTask(state, occurrence.taskId);
  const fireAt = parseNotificationId(notificationId)?.fireAt;
  return task !== undefined && fireAt !== undefined && isSnoozedSince(task, fireAt);
}
