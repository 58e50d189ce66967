import { createAction, type Action, type Reducer } from "@reduxjs/toolkit";

import { toZonedTime, type ZonedTime } from "../../domain/timeZones";
import type { AppStatus, Clock, DeviceLocale, Services } from "../../services/services";

export interface DeviceState {
  /** Advances each minute and on return to the foreground. Thunks read the exact time with `readClock`. */
  now: ZonedTime;
  locale: DeviceLocale;
  appStatus: AppStatus;
  isScreenReaderEnabled: boolean;
}

export const setCurrentTime = createAction<ZonedTime>("device/setCurrentTime");
export const enterForeground = createAction<{ now: ZonedTime; locale: DeviceLocale }>(
  "device/enterForeground",
);
export const leaveForeground = createAction<Exclude<AppStatus, "active">>("device/leaveForeground");
export const setScreenReaderEnabled = createAction<boolean>("device/setScreenReaderEnabled");

export function readClock(clock: Clock): ZonedTime {
  return toZonedTime(clock.getTimestamp(), clock.getTimeZone());
}

export function createDeviceReducer(services: Services): Reducer<DeviceState> {
  const initialState: DeviceState = {
    now: readClock(services.clock),
    locale: services.getDeviceLocale(),
    appStatus: "active",
    isScreenReaderEnabled: false,
  };
  return (state = initialState, action: Action) => {
    if (setCurrentTime.match(action)) {
      return { ...state, now: action.payload };
    }
    if (enterForeground.match(action)) {
      const { now, locale } = action.payload;
      // A new `locale` object rebuilds every formatter and re-renders every text.
      const isSameLocale = JSON.stringify(locale) === JSON.stringify(state.locale);
      return { ...state, now, locale: isSameLocale ? state.locale : locale, appStatus: "active" };
    }
    if (leaveForeground.match(action)) {
      return { ...state, appStatus: action.payload };
    }
    if (setScreenReaderEnabled.match(action)) {
      return { ...state, isScreenReaderEnabled: action.payload };
    }
    return state;
  };
}
