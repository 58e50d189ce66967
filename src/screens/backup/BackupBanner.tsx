import { useState, type ReactNode } from "react";

import { Banner } from "../../components/feedback/Banner";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { dismissBackupReminder } from "../../store/backup/backupThunks";
import { selectInvalidRecordCount, selectIsBackupReminderShown } from "../../store/backup/selectors";
import { useMakeBackup } from "./useMakeBackup";

/** Home's report of stored records that are invalid, or else its backup reminder. Both lead to a backup. */
export function BackupBanner(): ReactNode {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const makeBackup = useMakeBackup();
  const invalidRecordCount = useAppSelector(selectInvalidRecordCount);
  const isReminderShown = useAppSelector(selectIsBackupReminderShown);
  // The invalid records stay stored, so the report returns at the next start.
  const [isReportClosed, setIsReportClosed] = useState(false);
  const backupAction = { label: t("backup.reminder.action"), onPress: () => void makeBackup() };

  if (invalidRecordCount > 0 && !isReportClosed) {
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        message={t("recovery.invalidRecords", { count: invalidRecordCount })}
        actions={[{ label: t("common.close"), onPress: () => setIsReportClosed(true) }, backupAction]}
      />
    );
  }
  return (
    isReminderShown && (
      <Banner
        tone="primary"
        icon="archive-outline"
        message={t("backup.reminder.message")}
        actions={[
          { label: t("common.notNow"), onPress: () => void dispatch(dismissBackupReminder()) },
          backupAction,
        ]}
      />
    )
  );
}
