import { putRecords } from "../../domain/appData";
import { countRecords, hasRecordChanges, type BackupContents } from "../../domain/backup/backupContents";
import { collectPhotoPaths } from "../../domain/photoReferences";
import {
  BackupError,
  withFailureReason,
  type BackupFailureReason,
} from "../../persistence/backup/BackupError";
import { BACKUP_MIME_TYPE } from "../../persistence/backup/backupFormat";
import type { ProgressOptions } from "../../persistence/backup/progress";
import { writeBackup, type BackupRequest, type WrittenBackup } from "../../persistence/backup/writeBackup";
import { discardExportFile } from "../../persistence/exportFiles";
import { createRecoveredDocuments } from "../../persistence/recovery/recoveredPhotos";
import { salvageData } from "../../persistence/recovery/salvageData";
import { readClock } from "../core/deviceState";
import { selectCommittedData, selectI18n, selectSettings } from "../core/selectors";
import { commitAction } from "../core/thunks";
import { runWithSystemUi } from "../lock/thunks";
import type { AppThunk } from "../storeTypes";
import { updateBackupStatus } from "./actions";
import { requireUnlock } from "./requireUnlock";
import { selectHasUnreadData } from "./selectors";

export interface CreatedBackup extends WrittenBackup {
  contents: BackupContents;
}

interface BackupOptions extends ProgressOptions {
  /** The photos of a backup that awaits its restore. They are on disk, but are not part of the current data. */
  stagedPhotoPaths?: readonly string[];
}

type BackupSource = Pick<BackupRequest, "contents" | "invalidEntries">;

/** Writes the committed data, and whatever can be read of data that did not load. Rejects with a `BackupError`. */
export function createBackup(options: BackupOptions = {}): AppThunk<Promise<CreatedBackup>> {
  return async (dispatch, getState, { services, writer }) => {
    await dispatch(requireUnlock());
    await writer.commit();
    const source: BackupSource = selectHasUnreadData(getState())
      ? await dispatch(salvageBackupSource(options))
      : { contents: getState().data };
    const request = {
      ...source,
      now: readClock(services.clock),
      recoveredListName: selectI18n(getState()).t("recovery.recoveredList"),
    };
    return { ...(await writeBackup(services, request, options)), contents: source.contents };
  };
}

function salvageBackupSource({
  signal,
  stagedPhotoPaths = [],
}: BackupOptions): AppThunk<Promise<BackupSource>> {
  return async (_dispatch, getState, { services }) => {
    const { t } = selectI18n(getState());
    const salvaged = await salvageData(services.storage, signal);
    const data = selectCommittedData(getState()) ?? {
      ...getState().data,
      ...salvaged.collections,
      settings: salvaged.settings ?? selectSettings(getState()),
    };
    const knownPaths = new Set([...collectPhotoPaths(data), ...stagedPhotoPaths]);
    const recoveredDocuments = await createRecoveredDocuments(services, knownPaths, (number) =>
      t("recovery.recoveredPhoto", { number }),
    );
    const contents = putRecords(data, "documents", recoveredDocuments);
    if (countRecords(contents) === 0 && salvaged.invalidEntries.length === 0) {
      throw new BackupError("nothingReadable");
    }
    return { contents, invalidEntries: salvaged.invalidEntries };
  };
}

/** Resolves whether or not the user went on to save the file. */
export function shareBackup({ file }: CreatedBackup): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services: { sharing } }) =>
    dispatch(runFileExport("shareFailed", () => sharing.shareFile(file.uri, BACKUP_MIME_TYPE)));
}

/** Resolves to false when the user picks no directory. */
export function saveBackupToDirectory({ file }: CreatedBackup): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { services: { files } }) =>
    dispatch(runFileExport("writeFailed", () => files.saveToDirectory(file, BACKUP_MIME_TYPE)));
}

function runFileExport<Result>(
  reason: BackupFailureReason,
  openSystemUi: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    // The app may have locked again while a dialog was waiting with the finished file.
    await dispatch(requireUnlock());
    return withFailureReason(reason, dispatch(runWithSystemUi(openSystemUi)));
  };
}

/** For a file that was never shared. The receiver of a shared one may still be reading it. */
export function discardBackup({ file }: CreatedBackup): AppThunk<Promise<void>> {
  return () => discardExportFile(file);
}

/** Sets the date of the last backup. Resolves to whether that was stored. */
export function confirmBackupSaved({ contents }: CreatedBackup): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services }) => {
    const { instant } = readClock(services.clock);
    const hasChangesSinceBackup = hasRecordChanges(contents, getState().data);
    return dispatch(
      commitAction(
        updateBackupStatus({
          lastBackupAt: instant,
          reminderPeriodStartedAt: instant,
          hasChangesSinceBackup,
        }),
      ),
    );
  };
}

export function dismissBackupReminder(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { services }) =>
    dispatch(
      commitAction(updateBackupStatus({ reminderPeriodStartedAt: readClock(services.clock).instant })),
    );
}

/** Call it at start-up only. A failure leaves the files for the next start-up. */
export function removeOldExportFiles(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) => services.files.removeExportFiles().catch(() => undefined);
}
