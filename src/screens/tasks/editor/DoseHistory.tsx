import type { ReactNode } from "react";

import { RowCard } from "../../../components/layout/Card";
import { Section } from "../../../components/layout/SectionLabel";
import { StaticRow } from "../../../components/lists/Row";
import { getDate, getTime } from "../../../domain/dates";
import type { Completion, Task } from "../../../domain/tasks/task";
import { localizeInstant } from "../../../domain/timeZones";
import { useAppSelector } from "../../../hooks/storeHooks";
import { useI18n } from "../../../i18n/I18nContext";
import { selectNow } from "../../../store/core/selectors";
import { selectCompletions } from "../../../store/tasks/selectors";
import { formatDueAt } from "../taskTexts";

const MAX_DOSE_COUNT = 7;

export function DoseHistory({ task }: { task: Task }): ReactNode {
  const i18n = useI18n();
  const { t, formatTime, formatNearDate } = i18n;
  const now = useAppSelector(selectNow);
  const today = getDate(now.local);
  const doses = useAppSelector(selectCompletions)
    .filter((completion) => completion.taskId === task.id)
    .slice(0, MAX_DOSE_COUNT);
  if (doses.length === 0) {
    return null;
  }

  const describeIntake = ({ dueAt, completedAt }: Completion): string => {
    const takenAt = localizeInstant(completedAt, now.timeZone);
    const time = formatTime(getTime(takenAt));
    return getDate(takenAt) === getDate(dueAt)
      ? t("taskEditor.history.takenAt", { time })
      : t("taskEditor.history.takenOn", { date: formatNearDate(getDate(takenAt), today), time });
  };

  return (
    <Section title={t("taskEditor.history.title")}>
      <RowCard>
        {doses.map((dose) => (
          <StaticRow
            key={dose.id}
            icon="checkmark-circle-outline"
            label={formatDueAt(i18n, dose.dueAt, true, today)}
            value={describeIntake(dose)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
