import { createSelector } from "@reduxjs/toolkit";

import { isModuleVisible } from "../../domain/modes";
import {
  getExpiryCutoff,
  groupDeletions,
  MODULE_BY_COLLECTION,
} from "../../domain/recentlyDeleted/deletionGroups";
import { selectMode, selectNow } from "../core/selectors";
import type { RootState } from "../rootReducer";

const selectAllDeletions = createSelector([(state: RootState) => state.data.deletedRecords], groupDeletions);

/** Leaves out the modules that the mode hides, and expired deletions, which are purged only later. */
export const selectVisibleDeletions = createSelector(
  [selectAllDeletions, selectMode, selectNow],
  (groups, mode, now) => {
    const cutoff = getExpiryCutoff(now.instant);
    return groups.filter(
      ({ target }) =>
        target.deletedAt > cutoff && isModuleVisible(mode, MODULE_BY_COLLECTION[target.collection]),
    );
  },
);
