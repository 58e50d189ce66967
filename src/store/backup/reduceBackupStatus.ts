import { isAnyOf, type Action } from "@reduxjs/toolkit";

import type { AppData } from "../../domain/appData";
import { hasRecordChanges } from "../../domain/backup/backupContents";
import { rollBackData, setLoadedData, setReplacedData } from "../core/actions";
import { updateBackupStatus } from "./actions";

const isStoredDataAction = isAnyOf(setLoadedData, setReplacedData, rollBackData);

/** Runs after every other data reducer, so that a change and its flag are stored in one commit. */
export function reduceBackupStatus(previousData: AppData, data: AppData, action: Action): AppData {
  if (updateBackupStatus.match(action)) {
    return { ...data, backupStatus: { ...data.backupStatus, ...action.payload } };
  }
  const isFirstChange =
    !data.backupStatus.hasChangesSinceBackup &&
    hasRecordChanges(previousData, data) &&
    !isStoredDataAction(action);
  return isFirstChange
    ? { ...data, backupStatus: { ...data.backupStatus, hasChangesSinceBackup: true } }
    : data;
}
