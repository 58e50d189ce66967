import { createAction } from "@reduxjs/toolkit";

import type { AppData } from "../../domain/appData";
import type { CollectionChange } from "../../domain/changes";
import type { Deletion } from "../../domain/recentlyDeleted/deletion";
import type { Settings } from "../../domain/settings";
import type { LoadFailure } from "../../persistence/storage/DataRepository";

export const setLoadedData = createAction<{ data: AppData; invalidRecordCount: number }>(
  "storage/setLoadedData",
);
export const startFirstRun = createAction("storage/startFirstRun");
export const startRecovery = createAction<LoadFailure>("storage/startRecovery");
/** Follows each successful write of a change. */
export const setCommittedData = createAction<AppData>("storage/setCommittedData");
/** Follows a successful write that replaced everything: the end of first run, or a restore. */
export const setReplacedData = createAction<AppData>("storage/setReplacedData");
/** Follows a failed write. The payload is the last committed data. */
export const rollBackData = createAction<AppData>("storage/rollBackData");

export const updateSettings = createAction<Partial<Settings>>("settings/update");
export const deleteRecords = createAction<Deletion>("records/delete");
export const undoChanges = createAction<readonly CollectionChange[]>("records/undo");
