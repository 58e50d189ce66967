import type { Action, ThunkAction, ThunkDispatch, TypedStartListening } from "@reduxjs/toolkit";

import type { DataRepository } from "../persistence/storage/DataRepository";
import type { ReminderScheduler } from "../reminders/ReminderScheduler";
import type { Services } from "../services/services";
import type { DataWriter } from "./core/DataWriter";
import type { RootState } from "./rootReducer";

export interface StoreDependencies {
  services: Services;
  repository: DataRepository;
  writer: DataWriter;
  scheduler: ReminderScheduler;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, Action>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, Action>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
