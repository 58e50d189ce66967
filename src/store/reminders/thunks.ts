import type { SchedulerStatus, UpdateReason } from "../../reminders/ReminderScheduler";
import { showNotice } from "../core/noticeState";
import { selectI18n } from "../core/selectors";
import type { AppThunk } from "../storeTypes";
import { setSchedulerStatus } from "./reminderState";
import { selectNotificationPermission } from "./selectors";

export function updateReminders(reason: UpdateReason): AppThunk<Promise<SchedulerStatus>> {
  return async (dispatch, _getState, { scheduler }) => {
    const status = await scheduler.update(reason);
    dispatch(setSchedulerStatus(status));
    return status;
  };
}

/** Shows the system's permission request while it still can be shown, and otherwise opens the system settings. */
export function enableNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectNotificationPermission(getState()) === "undetermined") {
      await dispatch(requestPermission());
    } else {
      await services.links.openSystemSettings();
    }
  };
}

export function sendTestReminder(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectNotificationPermission(getState()) === "undetermined") {
      await dispatch(requestPermission());
    }
    const { permission, hasFailed } = await dispatch(updateReminders("test"));
    const { t } = selectI18n(getState());
    if (hasFailed) {
      dispatch(showNotice({ message: t("reminders.settings.testFailed"), isError: true }));
    } else {
      const result = permission === "granted" ? "testSent" : "testNeedsPermission";
      dispatch(showNotice({ message: t(`reminders.settings.${result}`) }));
    }
  };
}

function requestPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.notifier.requestPermission();
    await dispatch(updateReminders("change"));
  };
}
