import type { ReactNode } from "react";

import { Card } from "../../components/layout/Card";
import { StaticRow } from "../../components/lists/Row";
import { useI18n } from "../../i18n/I18nContext";
import type { RecordLocation } from "../../persistence/backup/BackupError";

/** Says which record of a backup is at fault, precisely enough to find it in the file. */
export function FailedRecord({
  location: { section, index = 0, name, field },
}: {
  location: RecordLocation;
}): ReactNode {
  const { t } = useI18n();
  const position =
    section === "settings" ? t("common.settings") : t(`backup.positions.${section}`, { number: index + 1 });
  const details = [name && position, field && t("backup.field", { field })].filter(Boolean);
  return (
    <Card>
      <StaticRow
        icon="alert-circle-outline"
        label={name ?? position}
        description={details.join(" · ") || undefined}
      />
    </Card>
  );
}
