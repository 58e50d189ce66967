import fc from "fast-check";

import { buildData, buildDocument, buildReceipt, buildTask } from "../../test/builders";
import { addMinutes, getDate, MINUTE_MS } from "../domain/dates";
import { LEAD_DAYS } from "../domain/documents/document";
import { EARLY_REMINDER_MINUTES, REPEATS } from "../domain/tasks/task";
import { toTimestamp, toZonedTime } from "../domain/timeZones";
import { createI18n } from "../i18n/createI18n";
import { takeValues } from "./iterators";
import { createNotificationId, filterApplicableIds, OPEN_APP_NOTIFICATION_ID } from "./notificationIds";
import { planNotifications } from "./plan";
import { iterateRecordReminders } from "./recordReminders";
import { createReminderContext } from "./reminder";

const i18n = createI18n("en", { languageCodes: ["en"], firstWeekday: 1 });

const createOptionalArbitrary = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

function createScenarios(start, timeZone) {
  const timestamp = toTimestamp(start, timeZone);
  const createDateTimeArbitrary = (maxDays) =>
    fc
      .oneof(fc.integer({ min: -8, max: 8 }), fc.integer({ min: -20 * 48, max: maxDays * 48 }))
      .map((halfHourCount) => addMinutes(start, 30 * halfHourCount));
  const tasks = fc.record({
    dueAt: createDateTimeArbitrary(40),
    allDay: fc.boolean(),
    category: fc.constantFrom("medicine", "bill"),
    repeat: fc.oneof(fc.constant("none"), fc.constantFrom(...REPEATS)),
    repeatUntil: createOptionalArbitrary(createDateTimeArbitrary(40).map(getDate)),
    status: fc.constantFrom("open", "open", "done"),
    earlyReminderMinutes: createOptionalArbitrary(fc.constantFrom(...EARLY_REMINDER_MINUTES)),
    remindAgain: fc.boolean(),
    snoozedUntil: createOptionalArbitrary(
      fc
        .integer({ min: -30, max: 15 })
        .map((minutes) => new Date(timestamp + minutes * MINUTE_MS).toISOString()),
    ),
  });
  const dates = createOptionalArbitrary(createDateTimeArbitrary(150).map(getDate));
  const documents = fc.record({
    expiresOn: dates,
    leadDays: fc.constantFrom(...LEAD_DAYS),
    remindOnExpiry: fc.boolean(),
  });
  const receipts = fc.record({ warrantyUntil: dates, remindBeforeWarrantyEnds: fc.boolean() });
  const createListArbitrary = (arbitrary, build, maxLength) =>
    fc.array(arbitrary.map(build), { maxLength, size: "max" });
  return fc.record({
    data: fc
      .record({
        tasks: createListArbitrary(tasks, buildTask, 25),
        documents: createListArbitrary(documents, buildDocument, 10),
        receipts: createListArbitrary(receipts, buildReceipt, 10),
      })
      .map(buildData),
    now: fc.constant(toZonedTime(timestamp, timeZone)),
    limit: fc.integer({ min: 4, max: 40 }),
  });
}

const scenariosWithoutClockChange = createScenarios("2027-01-13T12:40", "Asia/Tokyo");
const scenarios = fc.oneof(
  scenariosWithoutClockChange,
  createScenarios("2027-03-28T03:00", "Europe/Berlin"),
  createScenarios("2027-11-07T01:30", "America/New_York"),
);

const createPlan = ({ data, now, limit }) => planNotifications(data, now, limit, i18n);
const isOpenApp = ({ id }) => id === OPEN_APP_NOTIFICATION_ID;
const compareFireAt = (first, second) => first.fireAt - second.fireAt;

/** Lists the reminders of every record, without the plan's shortcuts. */
function listRemindersByRecord({ data, now, limit }) {
  const context = createReminderContext(now, data.settings.defaultReminderTime);
  return ["tasks", "documents", "receipts"].flatMap((collection) =>
    data[collection].map((record) =>
      takeValues(iterateRecordReminders({ collection, record }, context), limit + 1).map((reminder) => ({
        id: createNotificationId(reminder, data.settings),
        fireAt: reminder.getFireAt(),
      })),
    ),
  );
}

test("a plan is within the limit, in the future, and has no identifier twice", () => {
  fc.assert(
    fc.property(scenarios, (scenario) => {
      const notifications = createPlan(scenario);

      expect(notifications.length).toBeLessThanOrEqual(scenario.limit);
      expect(notifications.filter(({ fireAt }) => fireAt <= Date.parse(scenario.now.instant))).toEqual([]);
      expect(new Set(notifications.map(({ id }) => id)).size).toBe(notifications.length);
    }),
  );
});

test("no reminder is left out before the request to open the app", () => {
  fc.assert(
    fc.property(scenariosWithoutClockChange, (scenario) => {
      const notifications = createPlan(scenario);
      const plannedIds = new Set(notifications.map(({ id }) => id));

      const omitted = listRemindersByRecord(scenario)
        .flat()
        .filter(({ id }) => !plannedIds.has(id));

      expect(notifications.find(isOpenApp)?.fireAt).toBe(omitted.sort(compareFireAt)[0]?.fireAt);
    }),
  );
});

test("the nearest records, up to half of the limit, each have a slot", () => {
  fc.assert(
    fc.property(scenariosWithoutClockChange, (scenario) => {
      const plannedIds = new Set(createPlan(scenario).map(({ id }) => id));
      const firstReminders = listRemindersByRecord(scenario).flatMap((reminders) => reminders.slice(0, 1));
      const getNearestTimes = (reminders) =>
        reminders
          .sort(compareFireAt)
          .slice(0, Math.floor(scenario.limit / 2))
          .map(({ fireAt }) => fireAt);

      expect(getNearestTimes(firstReminders.filter(({ id }) => plannedIds.has(id)))).toEqual(
        getNearestTimes(firstReminders),
      );
    }),
  );
});

test("a planned notification still applies when it fires, so it is not dismissed", () => {
  fc.assert(
    fc.property(scenarios, (scenario) => {
      const ids = createPlan(scenario)
        .filter((notification) => !isOpenApp(notification))
        .map(({ id }) => id);

      expect(filterApplicableIds(ids, scenario.data, scenario.now.timeZone).map(({ id }) => id)).toEqual(ids);
    }),
  );
});
