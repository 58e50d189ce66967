import type { PersonalDocument } from "../domain/documents/document";
import type { Receipt } from "../domain/receipts/receipt";
import type { Task } from "../domain/tasks/task";
import { listDocumentReminders, listWarrantyReminders } from "./expiryReminders";
import type { ExpiryReminderKind, Reminder, ReminderContext } from "./reminder";
import { iterateTaskReminders, type TaskReminder } from "./taskReminders";

type TaskSource = { collection: "tasks"; record: Task };
type ExpirySource =
  { collection: "documents"; record: PersonalDocument } | { collection: "receipts"; record: Receipt };

export type ReminderSource = TaskSource | ExpirySource;
export type TaskRecordReminder = TaskSource & TaskReminder;
export type ExpiryRecordReminder = ExpirySource & Reminder<ExpiryReminderKind>;
/** A reminder, with the record that it belongs to. */
export type RecordReminder = TaskRecordReminder | ExpiryRecordReminder;

/** Yields the upcoming reminders of any record, earliest first. */
export function* iterateRecordReminders(
  source: ReminderSource,
  context: ReminderContext,
): Generator<RecordReminder> {
  if (source.collection === "tasks") {
    for (const reminder of iterateTaskReminders(source.record, context)) {
      yield { ...source, ...reminder };
    }
    return;
  }
  const reminders =
    source.collection === "documents"
      ? listDocumentReminders(source.record, context)
      : listWarrantyReminders(source.record, context);
  yield* reminders.map((reminder) => ({ ...source, ...reminder }));
}
