import { countRecords } from "../../domain/backup/backupContents";
import { isBackupReminderDue } from "../../domain/backup/backupReminder";
import type { LoadFailure } from "../../persistence/storage/DataRepository";
import { selectMode, selectNow } from "../core/selectors";
import type { RootState } from "../rootReducer";

export const selectLoadFailure = ({ storage }: RootState): LoadFailure | undefined =>
  storage.status === "recovery" ? storage.failure : undefined;

export const selectInvalidRecordCount = ({ storage }: RootState): number =>
  storage.status === "ready" ? storage.invalidRecordCount : 0;

/** True while the storage contains data that the state does not. */
export const selectHasUnreadData = (state: RootState): boolean =>
  selectLoadFailure(state) !== undefined || selectInvalidRecordCount(state) > 0;

export const selectHasDataToLose = (state: RootState): boolean =>
  countRecords(state.data) > 0 || selectHasUnreadData(state);

export const selectIsBackupReminderShown = (state: RootState): boolean =>
  selectMode(state) !== "simple" && isBackupReminderDue(state.data.backupStatus, selectNow(state).instant);
