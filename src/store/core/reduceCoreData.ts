import type { Action } from "@reduxjs/toolkit";

import type { AppData } from "../../domain/appData";
import { revertChange } from "../../domain/changes";
import { moveToRecentlyDeleted } from "../../domain/recentlyDeleted/deletion";
import {
  deleteRecords,
  rollBackData,
  setLoadedData,
  setReplacedData,
  undoChanges,
  updateSettings,
} from "./actions";

/** Handles the actions that belong to no single module. */
export function reduceCoreData(data: AppData, action: Action): AppData {
  if (setLoadedData.match(action)) {
    return action.payload.data;
  }
  if (setReplacedData.match(action) || rollBackData.match(action)) {
    return action.payload;
  }
  if (updateSettings.match(action)) {
    return { ...data, settings: { ...data.settings, ...action.payload } };
  }
  if (deleteRecords.match(action)) {
    return moveToRecentlyDeleted(data, action.payload);
  }
  if (undoChanges.match(action)) {
    return action.payload.reduce(revertChange, data);
  }
  return data;
}
