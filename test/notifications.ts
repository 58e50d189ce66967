import type { AppData } from "../src/domain/appData";
import type { LocalDateTime } from "../src/domain/dates";
import { toLocalDateTime } from "../src/domain/timeZones";
import { createI18n } from "../src/i18n/createI18n";
import { planNotifications } from "../src/reminders/plan";
import { readClock } from "../src/store/core/deviceState";
import type { FakeServices } from "./fakes/createFakeServices";
import type { FakeNotifier } from "./fakes/FakeNotifier";

/** Returns the wall-clock times of the pending notifications, earliest first. */
export function listPendingTimes({ notifier, clock }: FakeServices): LocalDateTime[] {
  return notifier.getPending().map(({ fireAt }) => toLocalDateTime(fireAt, clock.getTimeZone()));
}

/** Moves the clock without telling the app, and returns the notifications that the phone shows on the way. */
export function deliverUntil({ notifier, clock }: FakeServices, now: LocalDateTime) {
  clock.setLocalTime(now);
  return notifier.deliverDue();
}

/** Asserts that exactly the plan of `data` is pending. Deliver the due notifications and let the app react first. */
export function expectNotificationsToMatch(services: FakeServices, data: AppData): void {
  const { notifier, clock } = services;
  const i18n = createI18n(data.settings.language, services.getDeviceLocale());
  const plan = planNotifications(data, readClock(clock), notifier.maxPendingCount, i18n);
  const indexById = (notifications: { id: string }[]) =>
    Object.fromEntries(notifications.map((notification) => [notification.id, notification]));

  expect(indexById(notifier.getPending())).toEqual(indexById(plan));
}

/** Returns the names of the calls that changed the pending requests, oldest first. */
export function listWrites(notifier: FakeNotifier): string[] {
  return notifier.calls
    .map(({ method }) => method)
    .filter((method) => ["schedule", "cancel", "cancelAll"].includes(method));
}
