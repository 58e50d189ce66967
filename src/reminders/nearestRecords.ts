import { lruMemoize, weakMapMemoize } from "@reduxjs/toolkit";

import type { AppData } from "../domain/appData";
import {
  addDays,
  getDate,
  isStorableDate,
  MINUTE_MS,
  NEVER,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from "../domain/dates";
import { LEAD_DAYS } from "../domain/documents/document";
import { WARRANTY_REMINDER_DAYS } from "../domain/receipts/receipt";
import { EARLY_REMINDER_MINUTES, getEffectiveDueAt, type Task } from "../domain/tasks/task";
import { toZonedTime, type ZonedTime } from "../domain/timeZones";
import { insertCursor, takeValues, type Cursor } from "./iterators";
import { iterateRecordReminders, type RecordReminder, type ReminderSource } from "./recordReminders";
import { createReminderContext, DAY_MINUTES, type ReminderContext } from "./reminder";
import { iterateTaskReminders } from "./taskReminders";

const HOUR_MS = 60 * MINUTE_MS;
const MAX_LEAD_DAYS = {
  tasks: Math.max(...EARLY_REMINDER_MINUTES) / DAY_MINUTES,
  documents: Math.max(...LEAD_DAYS),
  receipts: WARRANTY_REMINDER_DAYS,
};

const getHourContext = lruMemoize((hourIndex: number, timeZone: string, defaultReminderTime: LocalTime) =>
  createReminderContext(toZonedTime(hourIndex * HOUR_MS, timeZone), defaultReminderTime),
);

/** A lower bound of a task's next reminder that is valid all hour, so that not every plan evaluates every repeat rule. */
const getEarliestTime = weakMapMemoize(
  (hourContext: ReminderContext, task: Task): LocalDateTime =>
    takeValues(iterateTaskReminders(task, hourContext), 1)[0]?.localTime ?? NEVER,
);

/** Returns the `maxCount` records that remind soonest, in that order. Comparing strings rejects most others. */
export function findNearestRecords(
  data: AppData,
  now: ZonedTime,
  maxCount: number,
): Cursor<RecordReminder>[] {
  const { defaultReminderTime } = data.settings;
  const context = createReminderContext(now, defaultReminderTime);
  const hourContext = getHourContext(
    Math.floor(Date.parse(now.instant) / HOUR_MS),
    now.timeZone,
    defaultReminderTime,
  );
  const yesterday = addDays(getDate(now.local), -1);

  const cursors: Cursor<RecordReminder>[] = [];
  // Once `cursors` is full, a record must remind before `cutoff` to enter it.
  let cutoff: LocalDateTime = NEVER;
  // A deadline on or after the limit of its collection cannot remind before `cutoff`.
  const deadlineLimits = { tasks: NEVER, documents: NEVER, receipts: NEVER };

  const addRecord = (source: ReminderSource): void => {
    insertCursor(cursors, iterateRecordReminders(source, context));
    cursors.splice(maxCount);
    cutoff = cursors[maxCount - 1]?.head.localTime ?? NEVER;
    if (cutoff !== NEVER) {
      const limit = addDays(getDate(cutoff), MAX_LEAD_DAYS[source.collection] + 1);
      deadlineLimits[source.collection] = isStorableDate(limit) ? limit : NEVER;
    }
  };
  const isInRange = (deadline: LocalDate | undefined, limit: LocalDate): boolean =>
    deadline !== undefined && deadline >= yesterday && deadline < limit;

  for (const record of data.tasks) {
    if (record.status === "open") {
      const dueAt = getEffectiveDueAt(record);
      const isOverdueRepeat = record.repeat !== "none" && dueAt < yesterday;
      const isCandidate = isOverdueRepeat || record.snoozedUntil || isInRange(dueAt, deadlineLimits.tasks);
      if (isCandidate && getEarliestTime(hourContext, record) < cutoff) {
        addRecord({ collection: "tasks", record });
      }
    }
  }
  for (const record of data.documents) {
    if (isInRange(record.expiresOn, deadlineLimits.documents)) {
      addRecord({ collection: "documents", record });
    }
  }
  for (const record of data.receipts) {
    if (record.remindBeforeWarrantyEnds && isInRange(record.warrantyUntil, deadlineLimits.receipts)) {
      addRecord({ collection: "receipts", record });
    }
  }
  return cursors;
}
