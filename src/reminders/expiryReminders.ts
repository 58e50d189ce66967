import { addDays, combineDateTime, type LocalDate } from "../domain/dates";
import type { PersonalDocument } from "../domain/documents/document";
import { WARRANTY_REMINDER_DAYS, type Receipt } from "../domain/receipts/receipt";
import {
  createTiming,
  isUpcoming,
  type ExpiryReminderKind,
  type Reminder,
  type ReminderContext,
} from "./reminder";

const EXPIRY_REMINDER_TIME = "09:00";

export type DocumentSchedule = Pick<PersonalDocument, "expiresOn" | "leadDays" | "remindOnExpiry">;
export type WarrantySchedule = Pick<Receipt, "warrantyUntil" | "remindBeforeWarrantyEnds">;

/** Returns the upcoming reminders of a document, earliest first. */
export function listDocumentReminders(
  { expiresOn, leadDays, remindOnExpiry }: DocumentSchedule,
  context: ReminderContext,
): Reminder<ExpiryReminderKind>[] {
  return expiresOn
    ? listExpiryReminders(expiresOn, remindOnExpiry ? [leadDays, 0] : [leadDays], context)
    : [];
}

/** Returns the upcoming warranty reminder of a receipt, if it has one. */
export function listWarrantyReminders(
  { warrantyUntil, remindBeforeWarrantyEnds }: WarrantySchedule,
  context: ReminderContext,
): Reminder<ExpiryReminderKind>[] {
  return warrantyUntil && remindBeforeWarrantyEnds
    ? listExpiryReminders(warrantyUntil, [WARRANTY_REMINDER_DAYS], context)
    : [];
}

function listExpiryReminders(
  deadline: LocalDate,
  leadDayCounts: readonly number[],
  context: ReminderContext,
): Reminder<ExpiryReminderKind>[] {
  return leadDayCounts
    .map((dayCount): Reminder<ExpiryReminderKind> => ({
      kind: dayCount === 0 ? "onExpiry" : "beforeExpiry",
      deadline,
      ...createTiming(combineDateTime(addDays(deadline, -dayCount), EXPIRY_REMINDER_TIME), context),
    }))
    .filter((reminder) => isUpcoming(reminder, context));
}
