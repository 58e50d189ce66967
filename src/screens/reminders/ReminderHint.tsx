import type { ReactNode } from "react";

import { Hint } from "../../components/feedback/Hint";
import { getDate, getTime, type LocalDate, type LocalDateTime } from "../../domain/dates";
import type { Task } from "../../domain/tasks/task";
import { toLocalDateTime } from "../../domain/timeZones";
import { useAppSelector } from "../../hooks/storeHooks";
import type { I18n } from "../../i18n/createI18n";
import { useI18n } from "../../i18n/I18nContext";
import {
  listDocumentReminders,
  listWarrantyReminders,
  type DocumentSchedule,
  type WarrantySchedule,
} from "../../reminders/expiryReminders";
import { takeValues } from "../../reminders/iterators";
import { createReminderContext, type Reminder, type ReminderContext } from "../../reminders/reminder";
import { isEarlyReminderUnsafe, iterateTaskReminders } from "../../reminders/taskReminders";
import { selectNow, selectSettings } from "../../store/core/selectors";
import { selectNotificationPermission } from "../../store/reminders/selectors";

/** The record as the editor would save it now. */
type ReminderHintProps = { task: Task } | { document: DocumentSchedule } | { receipt: WarrantySchedule };

/** An editor's line that says when the record will remind. It shows nothing for a record with no reminder set. */
export function ReminderHint(draft: ReminderHintProps): ReactNode {
  const i18n = useI18n();
  const now = useAppSelector(selectNow);
  const defaultReminderTime = useAppSelector((state) => selectSettings(state).defaultReminderTime);
  const permission = useAppSelector(selectNotificationPermission);
  if (!hasReminderSet(draft)) {
    return null;
  }

  const [first, second] = listNextReminders(draft, createReminderContext(now, defaultReminderTime)).map(
    (reminder) => toLocalDateTime(reminder.getFireAt(), now.timeZone),
  );
  if (!first) {
    return <Hint icon="notifications-off-outline" text={i18n.t("reminders.hint.passed")} color="warning" />;
  }
  return (
    <>
      <Hint icon="notifications-outline" text={describeTimes(first, second, getDate(now.local), i18n)} />
      {"task" in draft && isEarlyReminderUnsafe(draft.task) && (
        <Hint icon="information-circle-outline" text={i18n.t("reminders.hint.earlyOmitted")} />
      )}
      {(permission === "denied" || permission === "blocked") && (
        <Hint icon="notifications-off-outline" text={i18n.t("reminders.hint.off")} color="warning" />
      )}
    </>
  );
}

function hasReminderSet(draft: ReminderHintProps): boolean {
  if ("task" in draft) {
    return draft.task.status === "open";
  }
  return "document" in draft
    ? Boolean(draft.document.expiresOn)
    : Boolean(draft.receipt.warrantyUntil && draft.receipt.remindBeforeWarrantyEnds);
}

function listNextReminders(draft: ReminderHintProps, context: ReminderContext): Reminder[] {
  if ("task" in draft) {
    return takeValues(iterateTaskReminders(draft.task, context), 2);
  }
  return "document" in draft
    ? listDocumentReminders(draft.document, context)
    : listWarrantyReminders(draft.receipt, context);
}

function describeTimes(
  first: LocalDateTime,
  second: LocalDateTime | undefined,
  today: LocalDate,
  { t, formatNearDate, formatTime }: I18n,
): string {
  const date = formatNearDate(getDate(first), today);
  const time = formatTime(getTime(first));
  if (!second || second === first) {
    return t("reminders.hint.once", { date, time });
  }
  const nextDate = formatNearDate(getDate(second), today);
  const nextTime = formatTime(getTime(second));
  if (nextTime === time) {
    return t("reminders.hint.thenOnDate", { date, time, nextDate });
  }
  return nextDate === date
    ? t("reminders.hint.thenAtTime", { date, time, nextTime })
    : t("reminders.hint.thenOnDateAtTime", { date, time, nextDate, nextTime });
}
