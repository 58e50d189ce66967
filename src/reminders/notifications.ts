import { weakMapMemoize } from "@reduxjs/toolkit";

import { getDate, getTime, type LocalDate, type LocalDateTime } from "../domain/dates";
import type { Settings } from "../domain/settings";
import { capitalizeText } from "../domain/text";
import type { I18n } from "../i18n/createI18n";
import type { NotificationAction, NotificationPayload } from "../services/notifier";
import type { NotificationData } from "./notificationData";
import { createNotificationId, OPEN_APP_NOTIFICATION_ID, TEST_NOTIFICATION_ID } from "./notificationIds";
import type { ExpiryRecordReminder, RecordReminder, TaskRecordReminder } from "./recordReminders";
import { PLAN_CACHE_SIZE } from "./reminder";

export interface PlannedNotification {
  id: string;
  /** Epoch milliseconds. */
  fireAt: number;
  payload: NotificationPayload;
  actions: readonly NotificationAction[];
}

type NotificationText = Pick<NotificationPayload, "title" | "body">;

const formatOccurrence = weakMapMemoize(
  (i18n: I18n, dateTime: LocalDateTime, isAllDay: boolean): string => {
    const date = i18n.formatDate(getDate(dateTime), "weekdayDayMonth");
    return isAllDay
      ? date
      : i18n.t("reminders.notification.dayAndTime", { date, time: i18n.formatTime(getTime(dateTime)) });
  },
  { maxSize: PLAN_CACHE_SIZE },
);
const formatExpiryDate = weakMapMemoize(
  (i18n: I18n, date: LocalDate): string => i18n.formatDate(date, "dayMonthYear"),
  { maxSize: PLAN_CACHE_SIZE },
);

/** The text is fixed when it is scheduled and may be read days after it fires, so it always names the date. */
export function createNotification(
  reminder: RecordReminder,
  settings: Settings,
  i18n: I18n,
): PlannedNotification {
  const id = createNotificationId(reminder, settings);
  const fireAt = reminder.getFireAt();
  const recordId = reminder.record.id;
  if (reminder.collection === "tasks") {
    const data: NotificationData = { collection: "tasks", recordId, dueAt: reminder.dueAt };
    return {
      id,
      fireAt,
      payload: { ...getTaskText(reminder, i18n), data },
      actions: getTaskActions(reminder),
    };
  }
  const data: NotificationData = { collection: reminder.collection, recordId };
  return { id, fireAt, payload: { ...getExpiryText(reminder, settings, i18n), data }, actions: [] };
}

export function createOpenAppNotification(fireAt: number, { t }: I18n): PlannedNotification {
  const text = {
    title: t("reminders.notification.openAppTitle"),
    body: t("reminders.notification.openAppBody"),
  };
  return { id: OPEN_APP_NOTIFICATION_ID, fireAt, payload: { ...text, data: {} }, actions: [] };
}

export function createTestNotification(fireAt: number, { t }: I18n): PlannedNotification {
  const text = { title: t("reminders.notification.testTitle"), body: t("reminders.notification.testBody") };
  return { id: TEST_NOTIFICATION_ID, fireAt, payload: { ...text, data: {} }, actions: [] };
}

function getTaskText({ kind, deadline, record }: TaskRecordReminder, i18n: I18n): NotificationText {
  const { t } = i18n;
  const { title } = record;
  const isMedicine = record.category === "medicine";
  const when = formatOccurrence(i18n, deadline, record.allDay);
  switch (kind) {
    case "due":
      return { title, body: capitalizeText(when) };
    case "early":
      return {
        title: t("reminders.notification.earlyTitle", { title }),
        body: isMedicine ? t("reminders.notification.earlyMedicine", { when }) : capitalizeText(when),
      };
    case "again":
    case "snooze":
      return {
        title,
        body: t(isMedicine ? "reminders.notification.againMedicine" : "reminders.notification.again", {
          when,
        }),
      };
  }
}

/** Done on an early reminder would record a dose before its time, or skip the occurrences that precede its own. */
function getTaskActions({ kind, dueAt, record }: TaskRecordReminder): readonly NotificationAction[] {
  const isInformational = kind === "early" && (record.category === "medicine" || dueAt !== record.dueAt);
  return isInformational ? [] : ["done", "snooze"];
}

function getExpiryText(reminder: ExpiryRecordReminder, settings: Settings, i18n: I18n): NotificationText {
  const { t } = i18n;
  const date = formatExpiryDate(i18n, reminder.deadline);
  if (reminder.collection === "receipts") {
    return { title: reminder.record.shop, body: t("reminders.notification.warranty", { date }) };
  }
  return settings.lockDocuments
    ? { title: t("reminders.notification.lockedTitle"), body: t("reminders.notification.lockedBody") }
    : { title: reminder.record.title, body: t(`reminders.notification.${reminder.kind}`, { date }) };
}
