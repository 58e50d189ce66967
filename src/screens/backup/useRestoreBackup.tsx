import { Hint } from "../../components/feedback/Hint";
import { listPhotoPaths } from "../../domain/backup/backupContents";
import { getDate, getTime } from "../../domain/dates";
import { localizeInstant } from "../../domain/timeZones";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import type { StagedBackup } from "../../persistence/backup/readBackup";
import { discardStagedBackup, restoreBackup, stageBackup } from "../../store/backup/restoreThunks";
import { selectHasDataToLose } from "../../store/backup/selectors";
import { selectTimeZone } from "../../store/core/selectors";
import { BackupCounts } from "./BackupCounts";
import { useBackupDialogs, type Choice } from "./useBackupDialogs";
import { useMakeBackup } from "./useMakeBackup";
import { useSingleRun } from "./useSingleRun";

/** Returns the whole restore flow: pick a file, check it, show its summary, and replace all data on "Restore". */
export function useRestoreBackup(): () => void {
  const { t, formatDate, formatTime } = useI18n();
  const dispatch = useAppDispatch();
  const hasDataToLose = useAppSelector(selectHasDataToLose);
  const timeZone = useAppSelector(selectTimeZone);
  const makeBackup = useMakeBackup();
  const { askQuestion, runWithProgress, runWithSpinner, catchFailure } = useBackupDialogs();

  function describeCreation({ createdAt }: StagedBackup): string | undefined {
    const dateTime = createdAt && localizeInstant(createdAt, timeZone);
    return (
      dateTime &&
      t("backup.restore.madeOn", {
        date: formatDate(getDate(dateTime), "dayMonthYear"),
        time: formatTime(getTime(dateTime)),
      })
    );
  }

  async function confirmRestore(backup: StagedBackup, isBackedUp = false): Promise<boolean> {
    const { contents, missingPhotoCount } = backup;
    const choices: Choice<"restore" | "backUp">[] =
      hasDataToLose && !isBackedUp
        ? [
            { value: "restore", label: t("backup.restore.confirm"), variant: "destructive" },
            { value: "backUp", label: t("backup.restore.backUpFirst"), variant: "tonal" },
          ]
        : [{ value: "restore", label: t("backup.restore.confirm") }];
    const answer = await askQuestion({
      title: t("backup.restore.question"),
      message: describeCreation(backup),
      choices,
      children: (
        <>
          <BackupCounts contents={contents} />
          {missingPhotoCount > 0 && (
            <Hint
              icon="image-outline"
              color="warning"
              text={t("backup.restore.missingPhotos", { count: missingPhotoCount })}
            />
          )}
          {hasDataToLose && (
            <Hint icon="alert-circle-outline" color="warning" text={t("backup.restore.replacesEverything")} />
          )}
          {isBackedUp && (
            <Hint icon="checkmark-circle-outline" color="success" text={t("backup.restore.backedUp")} />
          )}
        </>
      ),
    });
    return answer === "backUp"
      ? confirmRestore(backup, await makeBackup(listPhotoPaths(contents)))
      : answer === "restore";
  }

  async function pickAndRestoreBackup(): Promise<void> {
    const backup = await runWithProgress(t("backup.restore.checking"), (options) =>
      dispatch(stageBackup(options)),
    );
    if (await confirmRestore(backup)) {
      await runWithSpinner(t("backup.restore.progress"), () => dispatch(restoreBackup(backup)));
    } else {
      await dispatch(discardStagedBackup(backup));
    }
  }

  return useSingleRun(() => catchFailure(t("backup.restore.failed"), pickAndRestoreBackup()));
}
