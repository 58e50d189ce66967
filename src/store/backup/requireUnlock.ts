import { BackupError } from "../../persistence/backup/BackupError";
import { authenticateUser, unlockDocuments } from "../lock/thunks";
import type { AppThunk } from "../storeTypes";
import { selectLoadFailure } from "./selectors";

/** Rejects with reason "cancelled" when the user does not unlock. */
export function requireUnlock(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Settings that could not be loaded may have the lock on.
    const isLockUnknown = selectLoadFailure(getState()) !== undefined && !getState().lock.isUnlocked;
    if (!(await dispatch(isLockUnknown ? authenticateUser() : unlockDocuments()))) {
      throw new BackupError("cancelled");
    }
  };
}
