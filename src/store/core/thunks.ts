import type { Action } from "@reduxjs/toolkit";

import { diffCollections } from "../../domain/changes";
import type { DeletionTarget } from "../../domain/recentlyDeleted/deletion";
import type { AppThunk } from "../storeTypes";
import { deleteRecords, setLoadedData, startFirstRun, startRecovery } from "./actions";
import { readClock } from "./deviceState";
import { showNotice, type NoticeContent } from "./noticeState";

/** The data enters the store after `fontsLoaded`, so that the first screen renders before any reminder is planned. */
export function loadData(fontsLoaded?: Promise<void>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository, services }) => {
    const [result] = await Promise.all([repository.load(), fontsLoaded]);
    if (result.status === "loaded") {
      dispatch(setLoadedData(result));
    } else if (result.status === "empty") {
      // AsyncStorage can reset itself after corruption. Photos show that this is not a new install.
      const photoPaths = await services.photoStorage.listPaths().catch(() => undefined);
      dispatch(
        photoPaths?.length === 0
          ? startFirstRun()
          : startRecovery(photoPaths ? "missingIndex" : "unreadable"),
      );
    } else {
      dispatch(startRecovery(result.status));
    }
  };
}

/** Every change is stored without this. Use it to learn the result: it resolves to whether `action` was stored. */
export function commitAction(action: Action): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { writer }) => {
    dispatch(action);
    return writer.commit();
  };
}

/** Like `commitAction`, and offers Undo for exactly the records that `action` changed, if there are any. */
export function commitWithUndo(
  action: Action,
  notice: Pick<NoticeContent, "message" | "isAboutDocument" | "followUp">,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const previousData = getState().data;
    const result = dispatch(commitAction(action));
    const changes = diffCollections(previousData, getState().data);
    if (changes.length > 0) {
      dispatch(showNotice({ ...notice, changes }));
    }
    return result;
  };
}

export function deleteWithUndo(target: DeletionTarget, message: string): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { services }) => {
    const deletion = {
      ...target,
      deletionId: services.generateId(),
      deletedAt: readClock(services.clock).instant,
    };
    const isAboutDocument = target.collection === "documents";
    return dispatch(commitWithUndo(deleteRecords(deletion), { message, isAboutDocument }));
  };
}
