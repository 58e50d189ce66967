import type { AppData } from "../domain/appData";
import type { Settings } from "../domain/settings";
import { getSnoozeEnd, type Task } from "../domain/tasks/task";
import { toZonedTime } from "../domain/timeZones";
import { takeValues } from "./iterators";
import { iterateRecordReminders, type RecordReminder, type ReminderSource } from "./recordReminders";
import { createReminderContext } from "./reminder";

export const OPEN_APP_NOTIFICATION_ID = "open-app";
export const TEST_NOTIFICATION_ID = "test";

/** One of each `TaskReminderKind`. */
const MAX_SIMULTANEOUS_REMINDERS = 4;

export interface ParsedNotificationId {
  id: string;
  recordId: string;
  fireAt: number;
}

/**
 * Returns `<record id>:<kind>:<fireAt>`. The system lists notifications by identifier alone, so it contains what
 * is needed to judge one after a restart. Locking documents changes the kind, which retires those that name one.
 */
export function createNotificationId(reminder: RecordReminder, { lockDocuments }: Settings): string {
  const kind = reminder.collection === "documents" && lockDocuments ? "locked" : reminder.kind;
  return `${reminder.record.id}:${kind}:${reminder.getFireAt()}`;
}

/** Returns undefined for a notification that belongs to no record. */
export function parseNotificationId(id: string): ParsedNotificationId | undefined {
  const [, recordId, fireAt] = /^([^]+):\w+:(\d+)$/.exec(id) ?? [];
  return recordId ? { id, recordId, fireAt: Number(fireAt) } : undefined;
}

/** Whether `task` was snoozed after the notification of `fireAt` fired. */
export function isSnoozedSince({ snoozedUntil }: Task, fireAt: number): boolean {
  return snoozedUntil !== undefined && snoozedUntil >= getSnoozeEnd(new Date(fireAt).toISOString());
}

/** Returns those of `ids` that still apply: their record, as it is now, would have reminded at that time. */
export function filterApplicableIds(
  ids: readonly string[],
  data: AppData,
  timeZone: string,
): ParsedNotificationId[] {
  const parsedIds = ids.flatMap((id) => parseNotificationId(id) ?? []);
  if (parsedIds.length === 0) {
    return [];
  }
  const sourceById = findSources(data, new Set(parsedIds.map(({ recordId }) => recordId)));
  return parsedIds.filter(({ id, recordId, fireAt }) => {
    const source = sourceById.get(recordId);
    if (!source || (source.collection === "tasks" && isSnoozedSince(source.record, fireAt))) {
      return false;
    }
    const context = createReminderContext(
      toZonedTime(fireAt - 1, timeZone),
      data.settings.defaultReminderTime,
    );
    return takeValues(iterateRecordReminders(source, context), MAX_SIMULTANEOUS_REMINDERS).some(
      (reminder) => createNotificationId(reminder, data.settings) === id,
    );
  });
}

function findSources(data: AppData, recordIds: ReadonlySet<string>): Map<string, ReminderSource> {
  const isListed = ({ id }: { id: string }): boolean => recordIds.has(id);
  const sources: ReminderSource[] = [
    ...data.tasks.filter(isListed).map((record) => ({ collection: "tasks" as const, record })),
    ...data.documents.filter(isListed).map((record) => ({ collection: "documents" as const, record })),
    ...data.receipts.filter(isListed).map((record) => ({ collection: "receipts" as const, record })),
  ];
  return new Map(sources.map((source) => [source.record.id, source]));
}
