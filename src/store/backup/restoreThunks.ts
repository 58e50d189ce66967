import { createEmptyData, putRecords, type AppData } from "../../domain/appData";
import { BACKUP_COLLECTION_NAMES, listPhotoPaths } from "../../domain/backup/backupContents";
import { BackupError, toBackupError, withFailureReason } from "../../persistence/backup/BackupError";
import type { ProgressOptions } from "../../persistence/backup/progress";
import { readBackup, type StagedBackup } from "../../persistence/backup/readBackup";
import { removePhotos } from "../../persistence/photos/releasedPhotos";
import { readClock } from "../core/deviceState";
import { showNotice } from "../core/noticeState";
import { selectI18n } from "../core/selectors";
import { runWithSystemUi } from "../lock/thunks";
import type { AppThunk } from "../storeTypes";
import { requireUnlock } from "./requireUnlock";

/** Lets the user pick a file and validates it, without changing any data. Rejects with a `BackupError`. */
export function stageBackup(options: ProgressOptions = {}): AppThunk<Promise<StagedBackup>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(requireUnlock());
    const file = await withFailureReason(
      "readFailed",
      dispatch(runWithSystemUi(() => services.files.pickFile())),
    );
    if (!file) {
      throw new BackupError("cancelled");
    }
    return readBackup(services, file, options);
  };
}

export function discardStagedBackup({ contents }: StagedBackup): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) =>
    removePhotos(services.photoStorage, listPhotoPaths(contents));
}

/** Replaces all data with `backup`. Rejects with a `BackupError`, and then has changed nothing and discarded `backup`. */
export function restoreBackup(backup: StagedBackup): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, writer }) => {
    const { contents } = backup;
    const data = BACKUP_COLLECTION_NAMES.reduce<AppData>(
      (result, name) => putRecords(result, name, contents[name]),
      createEmptyData(contents.settings, readClock(services.clock).instant),
    );
    const { lastBackupAt } = getState().data.backupStatus;
    try {
      // The app may have locked again while the confirmation was waiting, and `backup` may turn the lock off.
      await dispatch(requireUnlock());
      await writer.replace({ ...data, backupStatus: { ...data.backupStatus, lastBackupAt } });
    } catch (error) {
      await dispatch(discardStagedBackup(backup));
      throw toBackupError(error, "writeFailed");
    }
    // A notice outlives the screen that started the restore, and this one is in the restored language.
    dispatch(showNotice({ message: selectI18n(getState()).t("backup.restore.done") }));
  };
}
