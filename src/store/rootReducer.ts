import { combineReducers, type Action, type Reducer } from "@reduxjs/toolkit";

import { createEmptyData, type AppData } from "../domain/appData";
import { createDefaultSettings } from "../domain/settings";
import type { Services } from "../services/services";
import { reduceBackupStatus } from "./backup/reduceBackupStatus";
import { createDeviceReducer, readClock, type DeviceState } from "./core/deviceState";
import { reduceNotice, type NoticeState } from "./core/noticeState";
import { reduceCoreData } from "./core/reduceCoreData";
import { reduceReplacementCount, reduceStorage, type StorageState } from "./core/storageState";
import { reduceDocuments } from "./documents/reduceDocuments";
import { reduceLock, type LockState } from "./lock/lockState";
import { reduceReceipts } from "./receipts/reduceReceipts";
import { reduceRecentlyDeleted } from "./recentlyDeleted/reduceRecentlyDeleted";
import { reduceReminders, type ReminderState } from "./reminders/reminderState";
import { reduceShopping } from "./shopping/reduceShopping";
import { reduceDoseQuestions, type DoseQuestion } from "./tasks/doseQuestionState";
import { reduceTasks } from "./tasks/reduceTasks";

export interface RootState {
  data: AppData;
  storage: StorageState;
  replacementCount: number;
  device: DeviceState;
  notice: NoticeState;
  doseQuestions: readonly DoseQuestion[];
  lock: LockState;
  reminders: ReminderState;
}

// These are plain functions because Immer would walk a whole collection on every change to it.
const DATA_REDUCERS: ((data: AppData, action: Action) => AppData)[] = [
  reduceCoreData,
  reduceTasks,
  reduceShopping,
  reduceRecentlyDeleted,
  reduceDocuments,
  reduceReceipts,
];

export function createRootReducer(services: Services): Reducer<RootState> {
  const { languageCodes, currencyCode } = services.getDeviceLocale();
  const settings = createDefaultSettings(languageCodes, currencyCode);
  const initialData = createEmptyData(settings, readClock(services.clock).instant);
  return combineReducers({
    data: (data: AppData = initialData, action: Action) =>
      reduceBackupStatus(
        data,
        DATA_REDUCERS.reduce((result, reduceData) => reduceData(result, action), data),
        action,
      ),
    storage: reduceStorage,
    replacementCount: reduceReplacementCount,
    device: createDeviceReducer(services),
    notice: reduceNotice,
    doseQuestions: reduceDoseQuestions,
    lock: reduceLock,
    reminders: reduceReminders,
  });
}
