import type { Action } from "@reduxjs/toolkit";

import type { AppData } from "../../domain/appData";
import { removeDeletions, restoreFromRecentlyDeleted } from "../../domain/recentlyDeleted/restoration";
import { purgeDeletions, restoreDeletion } from "./actions";

export function reduceRecentlyDeleted(data: AppData, action: Action): AppData {
  if (restoreDeletion.match(action)) {
    return restoreFromRecentlyDeleted(data, action.payload);
  }
  if (purgeDeletions.match(action)) {
    return removeDeletions(data, action.payload.deletionIds);
  }
  return data;
}
