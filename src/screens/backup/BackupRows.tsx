import type { ReactNode } from "react";

import { Hint } from "../../components/feedback/Hint";
import { RowCard } from "../../components/layout/Card";
import { Row } from "../../components/lists/Row";
import { getDate } from "../../domain/dates";
import { localizeInstant } from "../../domain/timeZones";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectTimeZone, selectToday } from "../../store/core/selectors";
import { useMakeBackup } from "./useMakeBackup";
import { useRestoreBackup } from "./useRestoreBackup";

/** The backup card of Settings, with its hint. */
export function BackupRows(): ReactNode {
  const { t } = useI18n();
  const lastBackupText = useLastBackupText();
  const makeBackup = useMakeBackup();
  const restoreBackup = useRestoreBackup();
  return (
    <>
      <RowCard>
        <Row
          icon="archive-outline"
          label={t("backup.make.action")}
          description={lastBackupText}
          onPress={() => void makeBackup()}
        />
        <Row icon="refresh-outline" label={t("backup.restore.action")} onPress={restoreBackup} />
      </RowCard>
      <Hint icon="lock-open-outline" text={t("backup.unencrypted")} />
    </>
  );
}

function useLastBackupText(): string {
  const { t, formatNearDate } = useI18n();
  const lastBackupAt = useAppSelector((state) => state.data.backupStatus.lastBackupAt);
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  if (lastBackupAt === undefined) {
    return t("backup.last.never");
  }
  const date = getDate(localizeInstant(lastBackupAt, timeZone));
  return date === today
    ? t("backup.last.today")
    : t("backup.last.onDate", { date: formatNearDate(date, today) });
}
