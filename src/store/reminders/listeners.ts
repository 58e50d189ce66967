import { isAnyOf, type Action } from "@reduxjs/toolkit";

import type { UpdateReason } from "../../reminders/ReminderScheduler";
import { setCommittedData, setLoadedData, setReplacedData } from "../core/actions";
import { enterForeground, setCurrentTime } from "../core/deviceState";
import { selectCommittedData, selectNow } from "../core/selectors";
import type { RootState } from "../rootReducer";
import type { StartListening } from "../storeTypes";
import { queueResponse, requeueResponse } from "./reminderState";
import { handleQueuedResponses } from "./responseThunks";
import { updateReminders } from "./thunks";

const PLAN_INPUTS = ["tasks", "documents", "receipts", "settings"] as const;

const isResponseTrigger = isAnyOf(
  queueResponse,
  setLoadedData,
  setReplacedData,
  setCommittedData,
  enterForeground,
  setCurrentTime,
);

export function addReminderListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state) =>
      state.reminders.queuedResponses.length > 0 &&
      state.storage.status === "ready" &&
      isResponseTrigger(action),
    effect: async (_action, { dispatch }) => {
      await dispatch(handleQueuedResponses());
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      state.storage.status === "ready" &&
      (isAnyOf(enterForeground, setReplacedData, requeueResponse)(action) ||
        hasPlanInputChanged(state, previousState) ||
        (setCurrentTime.match(action) && isPlanOutdated(state, previousState))),
    effect: async (action, { dispatch }) => {
      await dispatch(updateReminders(getUpdateReason(action)));
    },
  });
}

function hasPlanInputChanged(state: RootState, previousState: RootState): boolean {
  const data = selectCommittedData(state);
  const previousData = selectCommittedData(previousState);
  return PLAN_INPUTS.some((name) => data?.[name] !== previousData?.[name]);
}

/** Time alone calls for an update when a slot has become free, the zone has changed, or a retry is due. */
function isPlanOutdated(state: RootState, previousState: RootState): boolean {
  const { nextFireAt = Infinity, hasFailed = false } = state.reminders.scheduler ?? {};
  const { instant, timeZone } = selectNow(state);
  return hasFailed || nextFireAt <= Date.parse(instant) || timeZone !== selectNow(previousState).timeZone;
}

function getUpdateReason(action: Action): UpdateReason {
  if (setReplacedData.match(action)) {
    return "restore";
  }
  return enterForeground.match(action) ? "foreground" : "change";
}
