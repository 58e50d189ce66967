import type { AppData } from "../domain/appData";
import { addDays, getDate, type LocalDate } from "../domain/dates";
import { LEAD_DAYS } from "../domain/documents/document";
import { WARRANTY_REMINDER_DAYS } from "../domain/receipts/receipt";
import { EARLY_REMINDER_MINUTES, getEffectiveDueAt } from "../domain/tasks/task";
import type { ZonedTime } from "../domain/timeZones";
import type { I18n } from "../i18n/createI18n";
import { insertCursor, mergeByTime, takeValues, type Cursor } from "./iterators";
import { createNotification, createOpenAppNotification, type PlannedNotification } from "./notifications";
import { iterateRecordReminders, type RecordReminder, type ReminderSource } from "./recordReminders";
import { createReminderContext, DAY_MINUTES, type ReminderContext } from "./reminder";

const MAX_TASK_LEAD_DAYS = Math.max(...EARLY_REMINDER_MINUTES) / DAY_MINUTES;
const MAX_DOCUMENT_LEAD_DAYS = Math.max(...LEAD_DAYS);

/**
 * Returns the notifications that should be pending at `now`, earliest first and at most `limit` of them.
 * Up to half of the slots go to the next reminder of each record, so that a daily task cannot take them all.
 */
export function planNotifications(
  data: AppData,
  now: ZonedTime,
  limit: number,
  i18n: I18n,
): PlannedNotification[] {
  const context = createReminderContext(now, data.settings.defaultReminderTime);
  // A record that is not among the nearest `limit + 1` has neither a chosen nor the first omitted reminder.
  const cursors = findNearestRecords(data, context, limit + 1);
  const reservedCount = Math.min(cursors.length, Math.floor(limit / 2));
  const reserved = cursors.slice(0, reservedCount).map(({ head }) => head);
  const remainingIterators = cursors.flatMap(({ head, rest }, index) =>
    index < reservedCount ? [rest] : [[head].values(), rest],
  );

  const freeSlotCount = limit - reservedCount;
  const others = takeValues(mergeByTime(remainingIterators), freeSlotCount + 1);
  const [firstOmitted] = others.length > freeSlotCount ? others.splice(freeSlotCount - 1) : [];

  const notifications = [...reserved, ...others].map((reminder) =>
    createNotification(reminder, data.settings, i18n),
  );
  if (firstOmitted) {
    notifications.push(createOpenAppNotification(firstOmitted.getFireAt(), i18n));
  }
  return notifications.sort((first, second) => first.fireAt - second.fireAt);
}

/** Returns the `maxCount` records that remind soonest. Most records are rejected by comparing strings alone. */
function findNearestRecords(
  data: AppData,
  context: ReminderContext,
  maxCount: number,
): Cursor<RecordReminder>[] {
  const cursors: Cursor<RecordReminder>[] = [];
  const yesterday = addDays(getDate(context.now.local), -1);

  /** Adds `source`, and returns the date from which a deadline is too distant to displace a record. */
  const addRecord = (source: ReminderSource, maxLeadDays: number): LocalDate | undefined => {
    insertCursor(cursors, iterateRecordReminders(source, context));
    cursors.splice(maxCount);
    const lastCursor = cursors[maxCount - 1];
    return lastCursor && addDays(getDate(lastCursor.head.localTime), maxLeadDays + 1);
  };
  const isInRange = (deadline: LocalDate | undefined, horizon: LocalDate | undefined): boolean =>
    deadline !== undefined && deadline >= yesterday && (horizon === undefined || deadline < horizon);

  let taskHorizon: LocalDate | undefined;
  for (const record of data.tasks) {
    if (record.status === "open") {
      const dueAt = getEffectiveDueAt(record);
      const isOverdueRepeat = record.repeat !== "none" && dueAt < yesterday;
      if (isOverdueRepeat || record.snoozedUntil || isInRange(dueAt, taskHorizon)) {
        taskHorizon = addRecord({ collection: "tasks", record }, MAX_TASK_LEAD_DAYS);
      }
    }
  }
  let documentHorizon: LocalDate | undefined;
  for (const record of data.documents) {
    if (isInRange(record.expiresOn, documentHorizon)) {
      documentHorizon = addRecord({ collection: "documents", record }, MAX_DOCUMENT_LEAD_DAYS);
    }
  }
  let warrantyHorizon: LocalDate | undefined;
  for (const record of data.receipts) {
    if (record.remindBeforeWarrantyEnds && isInRange(record.warrantyUntil, warrantyHorizon)) {
      warrantyHorizon = addRecord({ collection: "receipts", record }, WARRANTY_REMINDER_DAYS);
    }
  }
  return cursors;
}
