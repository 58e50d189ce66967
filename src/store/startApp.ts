import { MINUTE_MS } from "../domain/dates";
import { removeOldExportFiles } from "./backup/backupThunks";
import {
  enterForeground,
  leaveForeground,
  readClock,
  setCurrentTime,
  setScreenReaderEnabled,
} from "./core/deviceState";
import { loadData } from "./core/thunks";
import { watchNotificationResponses } from "./reminders/responseThunks";
import type { AppThunk } from "./storeTypes";

/** Loads the data and connects the store to the phone's events. Returns the function that disconnects it. */
export function startApp(fontsLoaded?: Promise<void>): AppThunk<() => void> {
  return (dispatch, _getState, { services }) => {
    const stopFunctions = [
      dispatch(watchClock()),
      dispatch(watchLifecycle()),
      dispatch(watchNotificationResponses()),
      services.screenReader.subscribe((isEnabled) => dispatch(setScreenReaderEnabled(isEnabled))),
    ];
    void dispatch(loadData(fontsLoaded)).then(() => dispatch(removeOldExportFiles()));
    return () => stopFunctions.forEach((stop) => stop());
  };
}

function watchClock(): AppThunk<() => void> {
  return (dispatch, _getState, { services: { clock } }) => {
    const scheduleTick = (): ReturnType<typeof setTimeout> =>
      setTimeout(
        () => {
          dispatch(setCurrentTime(readClock(clock)));
          timer = scheduleTick();
        },
        MINUTE_MS - (clock.getTimestamp() % MINUTE_MS),
      );
    let timer = scheduleTick();
    return () => clearTimeout(timer);
  };
}

function watchLifecycle(): AppThunk<() => void> {
  return (dispatch, _getState, { services }) =>
    services.lifecycle.subscribe((status) => {
      dispatch(
        status === "active"
          ? enterForeground({ now: readClock(services.clock), locale: services.getDeviceLocale() })
          : leaveForeground(status),
      );
    });
}
