import { isAnyOf } from "@reduxjs/toolkit";

import { getExpiryCutoff } from "../../domain/recentlyDeleted/deletionGroups";
import { findPartitionIndex } from "../../domain/sortedArrays";
import { setCommittedData } from "../core/actions";
import { enterForeground } from "../core/deviceState";
import { selectNow } from "../core/selectors";
import type { StartListening } from "../storeTypes";
import { purgeDeletions } from "./actions";

/** Nothing is written at start-up, so expired deletions are purged after the next change or on foreground. */
export function addRecentlyDeletedListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(setCommittedData, enterForeground),
    effect: (_action, { dispatch, getState }) => {
      const { deletedRecords } = getState().data;
      const cutoff = getExpiryCutoff(selectNow(getState()).instant);
      const firstExpiredIndex = findPartitionIndex(deletedRecords, (entry) => entry.deletedAt > cutoff);
      const deletionIds = deletedRecords.slice(firstExpiredIndex).map((entry) => entry.deletionId);
      if (deletionIds.length > 0) {
        dispatch(purgeDeletions({ deletionIds }));
      }
    },
  });
}
