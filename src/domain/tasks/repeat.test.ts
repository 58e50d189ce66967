import fc from "fast-check";
import { RRule } from "rrule";

import { buildTask } from "../../../test/builders";
import { addDays, fromUtcTimestamp, getDayOfMonth, getWeekday, toUtcTimestamp } from "../dates";
import { findOccurrenceAfter, getLastDueAtBefore, getNextDueAt } from "./repeat";

const FREQUENCIES = {
  daily: RRule.DAILY,
  weekly: RRule.WEEKLY,
  monthly: RRule.MONTHLY,
  yearly: RRule.YEARLY,
};

const toDate = (dateTime) => new Date(toUtcTimestamp(dateTime));
const toDateTime = (date) => (date ? fromUtcTimestamp(date.getTime()) : undefined);

const timeArbitrary = fc.constantFrom("00:00", "07:59", "08:00", "08:01", "23:59");
const scenarioArbitrary = fc
  .record({
    repeat: fc.constantFrom("daily", "weekly", "monthly", "yearly"),
    repeatInterval: fc.integer({ min: 1, max: 5 }),
    date: fc.integer({ min: 0, max: 1500 }).map((dayCount) => addDays("2027-01-01", dayCount)),
    time: timeArbitrary,
    otherWeekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
    lengthInDays: fc.option(fc.integer({ min: 0, max: 900 }), { nil: undefined }),
    elapsedDays: fc.integer({ min: 0, max: 800 }),
    timeNow: timeArbitrary,
  })
  .map(({ repeat, repeatInterval, date, time, otherWeekdays, lengthInDays, elapsedDays, timeNow }) => ({
    task: buildTask({
      repeat,
      repeatInterval,
      dueAt: `${date}T${time}`,
      repeatWeekdays: repeat === "weekly" ? [...new Set([getWeekday(date), ...otherWeekdays])] : undefined,
      repeatUntil: lengthInDays === undefined ? undefined : addDays(date, lengthInDays),
    }),
    now: `${addDays(date, elapsedDays)}T${timeNow}`,
  }));

function createRRule(task) {
  const day = getDayOfMonth(task.dueAt);
  const isByMonthDay = task.repeat === "monthly" || task.repeat === "yearly";
  return new RRule({
    freq: FREQUENCIES[task.repeat],
    interval: task.repeatInterval,
    dtstart: toDate(task.dueAt),
    until: task.repeatUntil ? toDate(`${task.repeatUntil}T23:59`) : null,
    byweekday: task.repeatWeekdays?.map((weekday) => weekday - 1),
    // The earlier of the anchor day and the month's last day.
    ...(isByMonthDay && { bymonthday: [day, -1], bysetpos: 1 }),
    ...(task.repeat === "yearly" && { bymonth: Number(task.dueAt.slice(5, 7)) }),
  });
}

test("the next occurrence is the one that rrule gives", () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ task, now }) => {
      const after = now > task.dueAt ? now : task.dueAt;

      expect(getNextDueAt(task, now)).toBe(toDateTime(createRRule(task).after(toDate(after))));
    }),
    { numRuns: 400 },
  );
});

test("the last occurrence before a date is the one that rrule gives", () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ task, now }) => {
      const date = now.slice(0, 10);

      expect(getLastDueAtBefore(task, date)).toBe(
        toDateTime(createRRule(task).before(toDate(date))) ?? task.dueAt,
      );
    }),
    { numRuns: 400 },
  );
});

test.each([
  ["monthly", "2027-01-31T09:00", 31, "2027-02-28T09:00"],
  ["monthly", "2027-02-28T09:00", 31, "2027-03-31T09:00"],
  ["monthly", "2028-01-30T09:00", 30, "2028-02-29T09:00"],
  ["yearly", "2028-02-29T09:00", 29, "2029-02-28T09:00"],
  ["yearly", "2031-02-28T09:00", 29, "2032-02-29T09:00"],
])("%s from %s with anchorDay %d is followed by %s", (repeat, dueAt, anchorDay, expected) => {
  expect(getNextDueAt(buildTask({ repeat, dueAt, anchorDay }))).toBe(expected);
});

test("an all-day task continues on a later date, whatever time it stores", () => {
  const task = buildTask({ repeat: "daily", allDay: true, dueAt: "2027-01-05T09:00" });

  expect(getNextDueAt(task, "2027-01-13T07:00")).toBe("2027-01-14T09:00");
});

test("a rule ends where its next year cannot be stored", () => {
  const task = buildTask({ repeat: "yearly", repeatInterval: 999, dueAt: "9500-01-05T09:00" });

  expect(getNextDueAt(task)).toBeUndefined();
});

test("a moved occurrence is scheduled at its new time, and the next one keeps its own", () => {
  const task = buildTask({ repeat: "weekly", dueAt: "2027-01-11T18:00", movedTo: "2027-01-13T13:00" });

  expect([
    findOccurrenceAfter(task, "2027-01-13T12:00", "09:00"),
    findOccurrenceAfter(task, "2027-01-13T13:00", "09:00"),
  ]).toEqual([
    { dueAt: "2027-01-11T18:00", scheduledAt: "2027-01-13T13:00" },
    { dueAt: "2027-01-18T18:00", scheduledAt: "2027-01-18T18:00" },
  ]);
});

test("an ignored all-day task is still scheduled today before the reminder time", () => {
  const task = buildTask({ repeat: "daily", allDay: true, dueAt: "2027-01-05T00:00" });

  expect(findOccurrenceAfter(task, "2027-01-13T08:00", "09:00")).toEqual({
    dueAt: "2027-01-13T00:00",
    scheduledAt: "2027-01-13T09:00",
  });
});

test("no occurrence follows the last day of the year 9999", () => {
  expect(getNextDueAt(buildTask({ repeat: "daily" }), "9999-12-31T12:00")).toBeUndefined();
});
