import type { ReactNode } from "react";

import { Hint } from "../../components/feedback/Hint";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { useServices } from "../../services/ServicesContext";
import {
  confirmBackupSaved,
  createBackup,
  discardBackup,
  saveBackupToDirectory,
  shareBackup,
  type CreatedBackup,
} from "../../store/backup/backupThunks";
import { selectLoadFailure } from "../../store/backup/selectors";
import { showNotice } from "../../store/core/noticeState";
import { BackupCounts } from "./BackupCounts";
import { useBackupDialogs, type Choice } from "./useBackupDialogs";
import { useSingleRun } from "./useSingleRun";

type Destination = "directory" | "shareSheet";

/** Returns the whole backup flow, which resolves to true once the user has saved the file. */
export function useMakeBackup(): (stagedPhotoPaths?: readonly string[]) => Promise<boolean | undefined> {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { canSaveToDirectory } = useServices().files;
  const isRecovery = useAppSelector((state) => selectLoadFailure(state) !== undefined);
  const { askQuestion, runWithProgress, runWithSpinner, catchFailure } = useBackupDialogs();

  function askForDestination(backup: CreatedBackup): Promise<Destination | undefined> {
    const shareChoice: Choice<Destination> = {
      value: "shareSheet",
      icon: "share-outline",
      label: t("backup.make.share"),
    };
    const choices: Choice<Destination>[] = canSaveToDirectory
      ? [
          { value: "directory", icon: "folder-outline", label: t("backup.make.saveToDirectory") },
          { ...shareChoice, label: t("common.share"), variant: "tonal" },
        ]
      : [shareChoice];
    return askQuestion({
      title: t(isRecovery ? "recovery.exportReady" : "backup.make.ready"),
      choices,
      children: (
        <>
          <BackupCounts contents={backup.contents} omittedPhotoCount={backup.missingPhotoCount} />
          <BackupHints backup={backup} />
        </>
      ),
    });
  }

  /** The share sheet closes in the same way after a save and a cancel, so only the user knows which it was. */
  async function shareAndConfirm(backup: CreatedBackup): Promise<boolean> {
    await dispatch(shareBackup(backup));
    const answer = await askQuestion({
      title: t("backup.make.savedQuestion"),
      message: t("backup.make.savedExplanation"),
      children: <BackupHints backup={backup} />,
      choices: [
        { value: "saved", label: t("backup.make.saved") },
        { value: "retry", label: t("common.tryAgain"), variant: "tonal" },
      ],
      dismissLabel: t("common.notNow"),
    });
    return answer === "retry" ? shareAndConfirm(backup) : answer === "saved";
  }

  async function saveBackup(backup: CreatedBackup): Promise<boolean> {
    // An export from recovery may be partial, so its counts are shown first on both systems.
    const destination = canSaveToDirectory || isRecovery ? await askForDestination(backup) : "shareSheet";
    if (destination === "shareSheet") {
      return shareAndConfirm(backup);
    }
    if (destination === "directory") {
      const copying = runWithSpinner(t("backup.make.saving"), () => dispatch(saveBackupToDirectory(backup)));
      if (!(await catchFailure(t("backup.make.failed"), copying))) {
        return saveBackup(backup);
      }
    }
    await dispatch(discardBackup(backup));
    return destination === "directory";
  }

  async function makeBackup(stagedPhotoPaths?: readonly string[]): Promise<boolean> {
    const backup = await runWithProgress(t("backup.make.progress"), (options) =>
      dispatch(createBackup({ ...options, stagedPhotoPaths })),
    );
    const isSaved = await saveBackup(backup);
    if (isSaved && (isRecovery || (await dispatch(confirmBackupSaved(backup))))) {
      dispatch(showNotice({ message: t("backup.make.done") }));
    }
    return isSaved;
  }

  return useSingleRun((stagedPhotoPaths?: readonly string[]) =>
    catchFailure(t("backup.make.failed"), makeBackup(stagedPhotoPaths)),
  );
}

function BackupHints({ backup: { missingPhotoCount } }: { backup: CreatedBackup }): ReactNode {
  const { t } = useI18n();
  return (
    <>
      {missingPhotoCount > 0 && (
        <Hint
          icon="image-outline"
          color="warning"
          text={t("backup.make.missingPhotos", { count: missingPhotoCount })}
        />
      )}
      <Hint icon="lock-open-outline" text={t("backup.unencrypted")} />
    </>
  );
}
