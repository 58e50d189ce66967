import type { Action } from "@reduxjs/toolkit";

import type { AppData } from "../../domain/appData";
import type { LoadFailure } from "../../persistence/storage/DataRepository";
import { setCommittedData, setLoadedData, setReplacedData, startFirstRun, startRecovery } from "./actions";

/** Changes are written only while `status` is "ready". */
export type StorageState =
  | { status: "loading" }
  | { status: "firstRun" }
  | { status: "recovery"; failure: LoadFailure }
  | { status: "ready"; committedData: AppData; invalidRecordCount: number };

export function reduceStorage(state: StorageState = { status: "loading" }, action: Action): StorageState {
  if (setLoadedData.match(action)) {
    const { data, invalidRecordCount } = action.payload;
    return { status: "ready", committedData: data, invalidRecordCount };
  }
  if (setReplacedData.match(action)) {
    return { status: "ready", committedData: action.payload, invalidRecordCount: 0 };
  }
  if (setCommittedData.match(action) && state.status === "ready") {
    return { ...state, committedData: action.payload };
  }
  if (startFirstRun.match(action)) {
    return { status: "firstRun" };
  }
  if (startRecovery.match(action)) {
    return { status: "recovery", failure: action.payload };
  }
  return state;
}

/** Counts how often all data has been replaced since the app started. */
export function reduceReplacementCount(count = 0, action: Action): number {
  return setReplacedData.match(action) ? count + 1 : count;
}
