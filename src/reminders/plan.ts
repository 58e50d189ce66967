import type { AppData } from "../domain/appData";
import type { ZonedTime } from "../domain/timeZones";
import type { I18n } from "../i18n/createI18n";
import { mergeByTime, takeValues } from "./iterators";
import { findNearestRecords } from "./nearestRecords";
import { createNotification, createOpenAppNotification, type PlannedNotification } from "./notifications";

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
  // A record that is not among the nearest `limit + 1` has neither a chosen nor the first omitted reminder.
  const cursors = findNearestRecords(data, now, limit + 1);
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
