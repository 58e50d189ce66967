import { createSelector } from "@reduxjs/toolkit";

import type { AppData } from "../../domain/appData";
import { getDate, type LocalDate } from "../../domain/dates";
import type { Mode, Settings } from "../../domain/settings";
import type { ZonedTime } from "../../domain/timeZones";
import { createI18n } from "../../i18n/createI18n";
import type { RootState } from "../rootReducer";

export const selectSettings = (state: RootState): Settings => state.data.settings;
export const selectMode = (state: RootState): Mode => selectSettings(state).mode;
export const selectDefaultCurrency = (state: RootState): string => selectSettings(state).currency;
export const selectNow = (state: RootState): ZonedTime => state.device.now;
export const selectTimeZone = (state: RootState): string => state.device.now.timeZone;
export const selectToday = (state: RootState): LocalDate => getDate(state.device.now.local);

/** Undefined until the data has loaded. Reminders and photo removal follow this, not `state.data`. */
export const selectCommittedData = ({ storage }: RootState): AppData | undefined =>
  storage.status === "ready" ? storage.committedData : undefined;

export const selectI18n = createSelector(
  [(state: RootState) => selectSettings(state).language, (state: RootState) => state.device.locale],
  createI18n,
);
